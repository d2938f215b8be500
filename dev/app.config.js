const releaseConfig = require('../app.config');

// The dev entry runs in Expo Go or a browser, where native build settings have no effect.
const { android, ios, locales, plugins, ...sharedConfig } = releaseConfig;

module.exports = {
  ...sharedConfig,
  platforms: ['ios', 'android', 'web'],
  icon: '../assets/icon.png',
  web: { favicon: require.resolve('./favicon.png') },
};
