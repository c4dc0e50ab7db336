import { spawnSync } from 'node:child_process';
import { expect, it } from 'vitest';

// Many times what the run takes: it catches a hang, and measures nothing.
const CAP_MS = 120_000 * Number(process.env.SEEDS ?? 1);

it(
  'refuses a mutated file with a sentence, or gives a valid band that the loom can weave',
  () => {
    const script = ['--max-old-space-size=256', '--import', 'tsx', 'testing/fuzzFiles.ts'];
    const run = spawnSync(process.execPath, script, { timeout: CAP_MS, encoding: 'utf8' });
    const last = run.stdout.trim().split('\n').at(-1);
    expect(run.status, `Seed ${last}: ${run.error ?? run.stderr}`).toBe(0);
    for (const count of Object.values(JSON.parse(last))) expect(count).toBeGreaterThan(50);
  },
  2 * CAP_MS,
);
