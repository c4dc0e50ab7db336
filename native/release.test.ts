import { globSync } from 'node:fs';
import { expect, it } from 'vitest';
import { read, ROOT } from './project';

it('signs an Android release with the release key', () => {
  const release = read('android/app/build.gradle').match(/buildTypes \{.*?release \{(.*?)\}/s)?.[1];

  expect(release?.match(/signingConfigs\.\w+/g)).toEqual(['signingConfigs.release']);
});

it('has the text without which Save Image crashes on iOS', () => {
  expect(read('ios/QuarterTurn/Info.plist')).toMatch(
    /<key>NSPhotoLibraryAddUsageDescription<\/key>\s*<string>\w/,
  );
});

it('launches without the template artwork', () => {
  expect(globSync('android/app/src/**/splashscreen_logo*', { cwd: ROOT })).toEqual([]);
  expect(read('android/app/src/main/res/values/styles.xml')).not.toContain('splashscreen_logo');
  expect(read('ios/QuarterTurn/SplashScreen.storyboard')).not.toMatch(/<image|systemColor/);
});

it('keeps card 1 on its own side in a right-to-left language', () => {
  expect(read('android/app/src/main/AndroidManifest.xml')).toContain('android:supportsRtl="false"');
  // iOS mirrors an app only in a language that the app says it has.
  const project = read('ios/QuarterTurn.xcodeproj/project.pbxproj');
  expect(project.match(/knownRegions = \((.*?)\)/s)?.[1].match(/[\w-]+/g)).toEqual(['en', 'Base']);
  expect(read('ios/QuarterTurn/Info.plist')).not.toContain('CFBundleLocalizations');
});
