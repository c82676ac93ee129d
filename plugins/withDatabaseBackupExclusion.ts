import { CodeGenerator, withAppDelegate, type ConfigPlugin } from "expo/config-plugins";

/** The first statement of `application(_:didFinishLaunchingWithOptions:)` in Expo's template. */
const LAUNCH_ANCHOR = /let delegate = ReactNativeDelegate\(\)/;

// The directory is expo-sqlite's default. It does not exist at first launch, and only an existing
// directory can take the flag.
const EXCLUSION_SWIFT = `    do {
      var databaseDirectory = URL.documentsDirectory.appendingPathComponent("SQLite", isDirectory: true)
      try FileManager.default.createDirectory(at: databaseDirectory, withIntermediateDirectories: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try databaseDirectory.setResourceValues(resourceValues)
    } catch {
      NSLog("Failed to exclude Documents/SQLite from backups: %@", error.localizedDescription)
    }`;

/** Keeps the database out of iCloud backups. Prebuild fails if `LAUNCH_ANCHOR` has no match. */
const withDatabaseBackupExclusion: ConfigPlugin = (config) =>
  withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: "database-backup-exclusion",
      src: modConfig.modResults.contents,
      newSrc: EXCLUSION_SWIFT,
      anchor: LAUNCH_ANCHOR,
      offset: 0,
      comment: "//",
    }).contents;
    return modConfig;
  });

export default withDatabaseBackupExclusion;
