const { AndroidConfig, withAndroidColorsNight, withAndroidStyles, withPlugins } = require('expo/config-plugins');

// The dark theme's `info` color. The brand color is too dark for a dark dialog.
const NIGHT_PRIMARY_COLOR = '#6AAEFF';

function withNightPrimaryColor(config) {
  return withAndroidColorsNight(config, (colorsConfig) => {
    AndroidConfig.Colors.assignColorValue(colorsConfig.modResults, {
      name: 'colorPrimary',
      value: NIGHT_PRIMARY_COLOR,
    });
    return colorsConfig;
  });
}

function withPrimaryColorAsAccent(config) {
  return withAndroidStyles(config, (stylesConfig) => {
    AndroidConfig.Styles.assignStylesValue(stylesConfig.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: 'colorAccent',
      value: '@color/colorPrimary',
    });
    return stylesConfig;
  });
}

/** Colors the date dialog, the text cursor and the selection handles, which are teal by default. */
module.exports = (config) => withPlugins(config, [withNightPrimaryColor, withPrimaryColorAsAccent]);
