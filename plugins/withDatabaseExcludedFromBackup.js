const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

const EXCLUDE_FROM_BACKUP_SWIFT = `    do {
      var databaseDirectory = URL.documentsDirectory.appendingPathComponent("SQLite", isDirectory: true)
      try FileManager.default.createDirectory(at: databaseDirectory, withIntermediateDirectories: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try databaseDirectory.setResourceValues(resourceValues)
    } catch {
      NSLog("Failed to set isExcludedFromBackup on Documents/SQLite: %@", error.localizedDescription)
    }`;

/** Keeps expo-sqlite's directory, `Documents/SQLite`, out of the iOS device backup. */
module.exports = function withDatabaseExcludedFromBackup(config) {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'exclude-database-from-backup',
      src: modConfig.modResults.contents,
      newSrc: EXCLUDE_FROM_BACKUP_SWIFT,
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      comment: '//',
    }).contents;
    return modConfig;
  });
};
