const {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  withPlugins,
} = require('expo/config-plugins');

const { Colors, Styles } = AndroidConfig;

function createColorMod(value) {
  return (modConfig) => {
    modConfig.modResults = Colors.assignColorValue(modConfig.modResults, {
      name: 'colorAccent',
      value,
    });
    return modConfig;
  };
}

function addThemeAccent(modConfig) {
  modConfig.modResults = Styles.assignStylesValue(modConfig.modResults, {
    add: true,
    parent: Styles.getAppThemeGroup(),
    name: 'colorAccent',
    value: '@color/colorAccent',
  });
  return modConfig;
}

/** Replaces AppCompat's teal in the date and time dialogs and the text selection handles. */
module.exports = function withAndroidAccentColor(config, { light, dark }) {
  return withPlugins(config, [
    [withAndroidColors, createColorMod(light)],
    [withAndroidColorsNight, createColorMod(dark)],
    [withAndroidStyles, addThemeAccent],
  ]);
};
