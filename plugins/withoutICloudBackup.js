const {CodeGenerator, withAppDelegate} = require('expo/config-plugins');

const EXCLUSION_SOURCE = `    var documentsURL = URL.documentsDirectory
    var backupValues = URLResourceValues()
    backupValues.isExcludedFromBackup = true
    try? documentsURL.setResourceValues(backupValues)`;

/**
 * Excludes the document directory from iCloud backups at each launch, so that
 * the learner's recordings never leave the phone. expo-file-system has no call
 * for this.
 */
module.exports = function withoutICloudBackup(config) {
  return withAppDelegate(config, modConfig => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: EXCLUSION_SOURCE,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      tag: 'exclude-documents-from-backup',
      comment: '    //',
    }).contents;
    return modConfig;
  });
};
