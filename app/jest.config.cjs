function defineProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/native/*.test.tsx'],
    setupFilesAfterEnv: ['<rootDir>/test/native/setup.cjs'],
    transform: {
      '\\.[jt]sx?$': ['babel-jest', createBabelOptions(platform)],
      '\\.mjs$': ['babel-jest', createBabelOptions(platform)],
    },
    // These packages ship untranspiled source or ES modules.
    transformIgnorePatterns: [
      '/node_modules/(?!(@?react-native|@?expo|standard-navigation|@formatjs|intl-messageformat|@shopify|@lucide|p-limit|uuid|yocto-queue))',
    ],
  };
}

function createBabelOptions(platform) {
  return {
    presets: ['babel-preset-expo'],
    plugins: ['@babel/plugin-transform-dynamic-import'],
    caller: { name: 'metro', bundler: 'metro', platform },
  };
}

module.exports = {
  testTimeout: 120_000,
  maxWorkers: 2,
  // The app polls until its process ends.
  forceExit: true,
  projects: [defineProject('ios'), defineProject('android')],
};
