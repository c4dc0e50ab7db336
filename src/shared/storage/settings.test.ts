import { expect, it } from 'vitest';
import { DEFAULT_SETTINGS, readSettings } from './settings';

const good = {
  twistLimit: 20,
  units: 'in',
  defaultTakeUp: 0,
  newestPick: 'top',
  previewLength: 'woven',
  previewFace: 'back',
  previewZoom: -2,
};

it.each([
  ...['abc', '', 1, 21, 4.5, Infinity].map((bad) => ['twistLimit', bad]),
  ...['abc', -1, 50.5].map((bad) => ['defaultTakeUp', bad]),
  ...['abc', 0.5, 99].map((bad) => ['previewZoom', bad]),
  ['units', 'yards'],
  ['previewLength', 'all'],
  ['previewFace', 'edge'],
])('a stored %s of %j gives way to its default, and the others stay', (key, bad) => {
  const stored = { ...good, [key]: bad };
  const values = { getString: (at) => stored[at], getNumber: (at) => Number(stored[at]) };
  expect(readSettings(values)).toEqual({ ...good, [key]: DEFAULT_SETTINGS[key] });
});
