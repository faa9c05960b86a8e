const appConfig = require('@workout/app/app.config.js');

module.exports = {
  ...appConfig,
  plugins: [['expo-router', { root: '../../app/src/routes', sitemap: false }]],
  experiments: { ...appConfig.experiments, baseUrl: '' },
};
