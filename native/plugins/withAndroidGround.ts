import { readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import {
  AndroidConfig,
  CodeGenerator,
  type ConfigPlugin,
  withAndroidColors,
  withAndroidStyles,
  withDangerousMod,
  withMainApplication,
} from 'expo/config-plugins';

const COLOUR_NAME = 'splashscreen_background';
const THEMES = ['AppTheme', 'Theme.App.SplashScreen'];
const THEME_ITEMS = [
  { name: 'android:windowBackground', value: `@color/${COLOUR_NAME}` },
  { name: 'android:windowLightStatusBar', value: 'true' },
  { name: 'android:forceDarkAllowed', value: 'false', targetApi: '29' },
];
const TEMPLATE_ARTWORK = /splashscreen_logo\.png$|ic_launcher_background\.xml$/;

// React Native colours the navigation bar from the night mode, whatever the theme says.
const STAY_LIGHT = `    androidx.appcompat.app.AppCompatDelegate.setDefaultNightMode(
      androidx.appcompat.app.AppCompatDelegate.MODE_NIGHT_NO
    )`;

/** Paints the launch screen and the window in one light colour, in dark mode too. */
const withAndroidGround: ConfigPlugin<string> = (config, colour) => {
  config = withAndroidColors(config, (mod) => {
    AndroidConfig.Colors.assignColorValue(mod.modResults, { name: COLOUR_NAME, value: colour });
    return mod;
  });
  config = withAndroidStyles(config, (mod) => {
    for (const name of THEMES) {
      for (const item of THEME_ITEMS) {
        AndroidConfig.Styles.assignStylesValue(mod.modResults, {
          add: true,
          parent: { name },
          ...item,
        });
      }
    }
    return mod;
  });
  config = withMainApplication(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: STAY_LIGHT,
      tag: 'stay-light',
      anchor: /super\.onCreate\(\)/,
      offset: 1,
      comment: '    //',
    }).contents;
    return mod;
  });
  return withDangerousMod(config, [
    'android',
    async (mod) => {
      const res = join(mod.modRequest.platformProjectRoot, 'app/src/main/res');
      for (const file of await readdir(res, { recursive: true })) {
        if (TEMPLATE_ARTWORK.test(file)) await rm(join(res, file));
      }
      return mod;
    },
  ]);
};

export default withAndroidGround;
