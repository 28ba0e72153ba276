const { AndroidConfig, withAndroidStyles } = require('expo/config-plugins');

/**
 * Replaces AppCompat's default teal in text selections and the time picker dialog.
 *
 * @type {import('expo/config-plugins').ConfigPlugin<{ color: string }>}
 */
module.exports = function withAccentColor(config, { color }) {
  return withAndroidStyles(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: 'colorAccent',
      value: color,
    });
    return modConfig;
  });
};
