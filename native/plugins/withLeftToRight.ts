import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

/** Android would mirror the card numbers for a right-to-left language, but not the drawn band. */
const withLeftToRight: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:supportsRtl'] = 'false';
    // Or a library that asks for the opposite would stop the manifests from merging.
    const replaced = [application.$['tools:replace'], 'android:supportsRtl'];
    application.$['tools:replace'] = replaced.filter(Boolean).join(',');
    return mod;
  });

export default withLeftToRight;
