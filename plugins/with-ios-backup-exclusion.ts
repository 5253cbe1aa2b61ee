import { CodeGenerator, withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

const EXCLUSION_SOURCE = `    do {
      var documentDirectory = URL.documentsDirectory
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try documentDirectory.setResourceValues(resourceValues)
    } catch {
      NSLog("Setting isExcludedFromBackup on Documents failed: %@", error.localizedDescription)
    }`;

/**
 * Excludes Documents, which holds the database, preferences, photos and videos, from backup at
 * every launch. `mergeContents` fails the prebuild if the template no longer has the anchor.
 */
const withIosBackupExclusion: ConfigPlugin = config =>
  withAppDelegate(config, modConfig => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: EXCLUSION_SOURCE,
      tag: 'backup-exclusion',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//'
    }).contents;
    return modConfig;
  });

export default withIosBackupExclusion;
