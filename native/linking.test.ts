import { existsSync, globSync } from 'node:fs';
import { basename, join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { linkedPackages } from './linkedPackages';
import { DEPENDENCIES, read, ROOT, runTool, tempFolder } from './project';

const LIBRARIES = DEPENDENCIES.filter((name) => name !== 'react-native');

const hasNativeCode = (name: string) =>
  ['android', 'ios', 'apple'].some((folder) =>
    existsSync(join(ROOT, 'node_modules', name, folder)),
  );

describe.each(['android', 'ios'] as const)('%s', (platform) => {
  it('links every dependency that has native code', () => {
    const native = LIBRARIES.filter(hasNativeCode);

    expect(native).toEqual(expect.arrayContaining(['expo-sqlite', 'react-native-svg']));
    const linked = linkedPackages(platform);
    expect(native.filter((name) => !linked.includes(name))).toEqual([]);
  });

  it('generates code for every library that declares a spec', () => {
    const specs: string[] = LIBRARIES.flatMap(
      (name) => JSON.parse(read('node_modules', name, 'package.json')).codegenConfig?.name ?? [],
    );
    const output = tempFolder();

    runTool('react-native/scripts/generate-codegen-artifacts.js', [
      ...['--path', ROOT, '--targetPlatform', platform],
      ...['--outputPath', output, '--forceOutputPath'],
    ]);

    expect(specs).toContain('RNShareSpec');
    const written = globSync('**', { cwd: output }).map((path) => basename(path, '.h'));
    expect(specs.filter((spec) => !written.includes(spec))).toEqual([]);
  });
});
