const {AndroidConfig, withAndroidManifest} = require('expo/config-plugins');

/**
 * Keeps the English interface left to right on an Android phone that is set to
 * Arabic. iOS does so already, since the app has no right-to-left localization.
 */
module.exports = function withLeftToRightLayout(config) {
  return withAndroidManifest(config, modConfig => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
      modConfig.modResults,
    );
    application.$['android:supportsRtl'] = 'false';
    return modConfig;
  });
};
