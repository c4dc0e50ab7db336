import { join } from 'node:path';
import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
  XML,
} from 'expo/config-plugins';

// Named one by one: `removeAll` would also drop the private permission that AndroidX declares
// for its own broadcast receivers.
const FROM_LIBRARIES = ['INTERNET', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'];
const METRO_BUILDS = ['debug', 'debugOptimized'];

const RELEASE_MANIFEST = {
  manifest: {
    $: {
      'xmlns:android': 'http://schemas.android.com/apk/res/android',
      'xmlns:tools': 'http://schemas.android.com/tools',
    },
    'uses-permission': FROM_LIBRARIES.map((name) => ({
      $: { 'android:name': `android.permission.${name}`, 'tools:node': 'remove' },
    })),
  },
};

/** Leaves a release build with no Android permission, and debug builds able to reach Metro. */
const withNoPermissions: ConfigPlugin = (config) => {
  config = withAndroidManifest(config, (mod) => {
    delete mod.modResults.manifest['uses-permission'];
    return mod;
  });
  return withDangerousMod(config, [
    'android',
    async (mod) => {
      const manifestOf = (build: string) =>
        join(mod.modRequest.platformProjectRoot, 'app/src', build, 'AndroidManifest.xml');

      await XML.writeXMLAsync({ path: manifestOf('release'), xml: RELEASE_MANIFEST });
      for (const path of METRO_BUILDS.map(manifestOf)) {
        const xml = await AndroidConfig.Manifest.readAndroidManifestAsync(path);
        AndroidConfig.Permissions.ensurePermission(xml, 'android.permission.INTERNET');
        await XML.writeXMLAsync({ path, xml });
      }
      return mod;
    },
  ]);
};

export default withNoPermissions;
