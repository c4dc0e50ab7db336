import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { read, ROOT, runTool, tempFolder } from './project';

const INPUTS = ['app.json', 'package.json', '.gitignore', 'assets', 'native/plugins'];

// A Git hook sets GIT_DIR and the like, which would point the temporary folder at this repository.
const env = Object.fromEntries(
  Object.entries(process.env).filter(([name]) => !name.startsWith('GIT_')),
);
const git = (cwd: string, ...args: string[]) =>
  execFileSync('git', args, { cwd, env, encoding: 'utf8', stdio: 'pipe' });

/** Each file that Git would keep: text as it is, for a readable diff, and pictures as a hash. */
function nativeFiles(root: string): Record<string, string> {
  const paths = git(
    root,
    'ls-files',
    '-z',
    '--cached',
    '--others',
    '--exclude-standard',
    'android',
    'ios',
  );
  return Object.fromEntries(
    paths
      .split('\0')
      .filter(Boolean)
      .map((path) => {
        const bytes = readFileSync(join(root, path));
        return [
          path,
          bytes.includes(0) ? createHash('sha256').update(bytes).digest('hex') : bytes.toString(),
        ];
      }),
  );
}

it('has the android/ and ios/ that a fresh prebuild writes', () => {
  const fresh = tempFolder();
  for (const input of INPUTS) cpSync(join(ROOT, input), join(fresh, input), { recursive: true });
  symlinkSync(join(ROOT, 'node_modules'), join(fresh, 'node_modules'), 'junction');

  runTool('expo/bin/cli', ['prebuild', '--no-install'], fresh);
  git(fresh, 'init');

  expect(nativeFiles(ROOT)).toEqual(nativeFiles(fresh));
  expect(read(fresh, 'package.json')).toBe(read('package.json'));
});
