import { CodeGenerator, type ConfigPlugin, withAppDelegate } from 'expo/config-plugins';

const SWIFT_SOURCE = `    var databaseDirectory = URL.documentsDirectory.appendingPathComponent("SQLite")
    var databaseResourceValues = URLResourceValues()
    databaseResourceValues.isExcludedFromBackup = true
    do {
      try FileManager.default.createDirectory(at: databaseDirectory, withIntermediateDirectories: true)
      try databaseDirectory.setResourceValues(databaseResourceValues)
    } catch {
      NSLog("The SQLite directory is not excluded from backups: %@", error.localizedDescription)
    }
`;

/**
 * The iOS counterpart of `android.allowBackup: false`. expo-sqlite writes to Documents/SQLite, which
 * iCloud copies: a restore would send an outdated outbox again.
 */
const withoutDatabaseBackup: ConfigPlugin = (config) =>
  withAppDelegate(config, (delegateConfig) => {
    delegateConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'orderlane-database-backup',
      src: delegateConfig.modResults.contents,
      newSrc: SWIFT_SOURCE,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return delegateConfig;
  });

export default withoutDatabaseBackup;
