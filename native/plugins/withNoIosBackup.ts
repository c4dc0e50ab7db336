import { CodeGenerator, type ConfigPlugin, withAppDelegate } from 'expo/config-plugins';

const EXCLUDE_FOLDERS = `    // expo-sqlite and react-native-mmkv keep their files here. A folder's flag covers all inside it.
    for name in ["SQLite", "mmkv"] {
      var folder = URL.documentsDirectory.appendingPathComponent(name, isDirectory: true)
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      do {
        try FileManager.default.createDirectory(at: folder, withIntermediateDirectories: true)
        try folder.setResourceValues(values)
      } catch {
        NSLog("Could not exclude %@ from backup: %@", name, error.localizedDescription)
      }
    }`;

/** Flags the data folders at every launch, before JavaScript can write to them. */
const withNoIosBackup: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: EXCLUDE_FOLDERS,
      tag: 'no-backup',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '    //',
    }).contents;
    return mod;
  });

export default withNoIosBackup;
