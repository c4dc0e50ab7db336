import { join } from 'node:path';
import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
  XML,
} from 'expo/config-plugins';

// Excluding `root` does not cover the others: Android walks each domain on its own.
const DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];
const EVERYTHING = { exclude: DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };

/** From Android 12, `allowBackup="false"` no longer stops a transfer to another phone. */
const withNoAndroidBackup: ConfigPlugin = (config) => {
  config = withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return mod;
  });
  return withDangerousMod(config, [
    'android',
    async (mod) => {
      await XML.writeXMLAsync({
        path: join(
          mod.modRequest.platformProjectRoot,
          'app/src/main/res/xml/data_extraction_rules.xml',
        ),
        xml: {
          'data-extraction-rules': { 'cloud-backup': EVERYTHING, 'device-transfer': EVERYTHING },
        },
      });
      return mod;
    },
  ]);
};

export default withNoAndroidBackup;
