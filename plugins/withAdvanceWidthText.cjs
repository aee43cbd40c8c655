const { AndroidConfig, withAndroidStyles } = require('expo/config-plugins');

// Android 15 wraps text by its glyph bounds, while React Native measures advance widths. A label
// with overhanging glyphs, as Kannada has, can then lose its last word.
function disableBoundsForWidth(config) {
  const modResults = AndroidConfig.Styles.assignStylesValue(config.modResults, {
    add: true,
    parent: AndroidConfig.Styles.getAppThemeGroup(),
    name: 'android:useBoundsForWidth',
    value: 'false',
    targetApi: '35',
  });
  return { ...config, modResults };
}

module.exports = function withAdvanceWidthText(config) {
  return withAndroidStyles(config, disableBoundsForWidth);
};
