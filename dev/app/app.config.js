const appConfig = require('@workout/app/app.config.js');

module.exports = {
  ...appConfig,
  // Expo Go applies no native plugins, and the router's `root` must be inside its own project.
  plugins: [['expo-router', { sitemap: false }]],
  experiments: { ...appConfig.experiments, baseUrl: '' },
};
