import { globSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { linkedPackages } from './linkedPackages';
import { read, ROOT } from './project';

const manifestOf = (build: string) => read('android/app/src', build, 'AndroidManifest.xml');

function permissions(manifest: string, kind: 'asked' | 'removed'): string[] {
  return [...manifest.matchAll(/<uses-permission[^>]*android:name="([^"]+)"[^>]*>/g)]
    .filter(([tag]) => tag.includes('tools:node="remove"') === (kind === 'removed'))
    .map(([, name]) => name);
}

describe('Android', () => {
  it('removes from a release every permission that the app or a library asks for', () => {
    const libraries = globSync(
      ['react-native', ...linkedPackages('android')].map(
        (name) =>
          `node_modules/${name}/{android,ReactAndroid}/**/{main,release}/AndroidManifest*.xml`,
      ),
      { cwd: ROOT },
    ).map((path) => read(path));
    const asked = [manifestOf('main'), manifestOf('release'), ...libraries].flatMap((manifest) =>
      permissions(manifest, 'asked'),
    );

    expect(new Set(asked)).toEqual(new Set(permissions(manifestOf('release'), 'removed')));
  });

  it.each(['debug', 'debugOptimized'])('lets a %s build reach Metro', (build) => {
    expect(permissions(manifestOf(build), 'asked')).toContain('android.permission.INTERNET');
  });

  it('turns backup off', () => {
    expect(manifestOf('main')).toContain('android:allowBackup="false"');
    expect(manifestOf('main')).toContain(
      'android:dataExtractionRules="@xml/data_extraction_rules"',
    );
  });

  it.each(['cloud-backup', 'device-transfer'])('keeps all files out of %s', (route) => {
    const rules = read('android/app/src/main/res/xml/data_extraction_rules.xml');
    const section = rules.match(new RegExp(`<${route}>(.*)</${route}>`, 's'))?.[1];

    for (const domain of ['root', 'file', 'database', 'sharedpref', 'external']) {
      expect(section).toContain(`<exclude domain="${domain}" path="."/>`);
    }
  });
});

describe('iOS', () => {
  it.each([
    ['expo-sqlite', /documentDirectory\?\.appendingPathComponent\("(\w+)"/],
    ['react-native-mmkv', /documentsPath\.appendingPathComponent\("(\w+)"/],
  ])('excludes the folder of %s from backup', (library, folderInDocuments) => {
    const sources = globSync(`node_modules/${library}/ios/**/*.swift`, { cwd: ROOT });
    const folder = sources
      .map((path) => read(path))
      .join('')
      .match(folderInDocuments)?.[1];
    const excluded = read('ios/QuarterTurn/AppDelegate.swift').match(
      /for name in (\[.*?\]).*documentsDirectory.*isExcludedFromBackup = true.*setResourceValues/s,
    )?.[1];

    expect(JSON.parse(excluded ?? '[]')).toContain(folder);
  });
});
