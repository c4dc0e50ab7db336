import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { bandTurning } from '../../../testing/bands';
import { read } from '../../../testing/libraries';
import { withBorders } from '../../../testing/plannedBands';
import { withPlan } from '../../../testing/randomWeaves';
import { packsShown, weaveAt } from '../../../testing/weaves';
import { DEFAULT_SETTINGS } from '../storage/settings';
import { EMPTY_HOLE } from '../weaving/stitches';
import { backupText, bandFileText, inBase64 } from './libraryFile';

const band = { ...bandTurning('FFB', 'BFF'), name: 'Åse 帯' };
const FILE = bandFileText(band);

it('opens a band file of version 1', () => {
  const { kind, entries } = read(readFileSync('testing/formats/band-1.json'));
  const [{ band, weave }] = entries;
  expect([kind, band.name, band.warp.lengthCm, weave]).toEqual([
    'band',
    'Åse’s 帯',
    90.5,
    undefined,
  ]);
  expect(band.design.cards[2].holes).toEqual(['colour0', EMPTY_HOLE, 'colour2', 'colour3']);
  expect(band.design.packs.map(({ turns }) => turns)).toEqual(['FFFF', 'FFBB']);
  expect(band.design.reverseForMe).toBe('flipping');
});

it('opens a backup of version 1', () => {
  const { entries, settings, cautions } = read(readFileSync('testing/formats/backup-1.json'));
  expect(settings).toMatchObject({ twistLimit: 6, units: 'in', defaultTakeUp: 12.5 });
  expect(cautions).toEqual(['“Lost” could not be read, so it is not in the backup.']);
  const shown = entries.map(({ band, weave }) => [
    band.name,
    weave.currentPick,
    packsShown(band, weave).map(({ turn, twist }) => `${turn} ${twist}`),
  ]);
  expect(shown).toEqual([
    // Eight picks forward, a flip, and four more.
    ['Flipped', 12, ['F 4', 'B 0']],
    // Sixteen forward to the limit, then four back.
    ['Planned', 20, ['B 12']],
  ]);
  expect(entries[0].band.threadedCards).toBe(3);
});

it.each([
  ['a byte-order mark', `\uFEFF${FILE}`],
  ['CRLF', FILE.replaceAll('\n', '\r\n')],
  ['no last newline', FILE.trimEnd()],
  ['its keys sorted', JSON.stringify(Object.fromEntries(Object.entries(JSON.parse(FILE)).sort()))],
  ['a trip through base64', Buffer.from(inBase64(FILE), 'base64')],
])('reads the same band with %s', (_, text) => {
  expect(read(text).entries).toEqual([{ band }]);
});

it.each([
  ['is empty', ' \n'],
  ['something else', 'Dear Åse,'],
  ['something else', '{"bands": []}'],
  ['something else', '{\\rtf1'],
  ['not UTF-8 text', Buffer.from(FILE, 'latin1')],
  ['Twisted Threads file (.twt)', '{"name": "Belt", "source": "Twisted Threads"}'],
  ['GTT file (.gtt)', '<?xml version="1.0"?>\n<TWData><Source>Guntram</Source></TWData>'],
  ['newer version', '{"format": "quarter-turn", "version": 2}'],
  ['is damaged', FILE.replace('"bands":', '"bands"')],
  ['is damaged', FILE.replace('"bands"', '"belts"')],
  ['neither F nor B', FILE.replace('FFB', 'F-B')],
  ['an id that cannot be used', FILE.replaceAll('pack0', 'toString')],
  ['no valid “createdAt”', FILE.replace('.000Z', ' +01')],
  ['over 50 MB', Buffer.alloc(50_000_001)],
])('refuses with “%s”', (cause, contents) => {
  expect(() => read(contents)).toThrow(cause);
});

it('knows a file that is cut short at any byte after its format', () => {
  const bytes = Buffer.from(FILE);
  for (let length = FILE.indexOf(','); length < bytes.length - 1; length++) {
    expect(() => read(bytes.subarray(0, length))).toThrow('cut short');
  }
});

it('writes no file that is too large to open', () => {
  expect(() => inBase64('帯'.repeat(17_000_000))).toThrow('would be over 50 MB');
});

const planned = withPlan(withBorders(band, [0]));
const farRoom = { sign: 1, room: { low: 1_900_000, high: 1_900_032 } };

it.each([
  ['It is damaged', ({ weave }) => (weave.currentPick = 0)],
  ['It is damaged', ({ weave }) => (weave.history.stretches[0].packs.valueOf = null)],
  ['another band', ({ weave }) => (weave.bandId = 'other')],
  ['more changes', ({ weave }) => (weave.history.marks = Array(5001).fill({}))],
  ['or twist', ({ weave }) => (weave.history.stretches[0].plan.borders.pack0 = farRoom)],
  [
    'or twist',
    ({ weave }) => {
      weave.currentPick = 2_000_000;
      weave.history.stretches[0].plan = null;
    },
  ],
])('keeps the band and says why its weave is left out: %s', (cause, damage) => {
  const file = JSON.parse(
    backupText([{ band: planned, weave: weaveAt(planned) }], DEFAULT_SETTINGS, []),
  );
  damage(file.bands[0]);
  const { entries, cautions } = read(JSON.stringify(file));
  expect(entries).toEqual([{ band: planned }]);
  expect(cautions).toEqual([expect.stringContaining(cause)]);
});

it('names a bad band and a bad setting in a backup, and keeps the rest', () => {
  const bad = { ...band, name: 'Bad', warp: null };
  const { entries, settings, cautions } = read(
    backupText([{ band: bad }, { band }], { units: 'in', twistLimit: 99 }, []),
  );
  expect([entries, settings]).toEqual([[{ band }], { ...DEFAULT_SETTINGS, units: 'in' }]);
  expect(cautions).toEqual([
    '“Bad” is left out. The band has no valid “warp”.',
    'The setting “twistLimit” is not valid, and gives way to its default.',
  ]);
});
