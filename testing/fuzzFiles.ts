// Reads mutated files and works the loom on what they give. It is a process of its own, so that
// fuzz.test.ts can cap its time and memory: an endless loop cannot be stopped from within.
import assert from 'node:assert';
import { readFileSync } from 'node:fs';
import { backupText } from '../src/shared/files/libraryFile';
import { parseBand } from '../src/shared/input/parseBand';
import { DEFAULT_SETTINGS } from '../src/shared/storage/settings';
import { parseSession, storedSession } from '../src/shared/storage/storedSession';
import { attempt, Refusal } from '../src/shared/weaving/limits';
import { loomOf, packStatesAt } from '../src/shared/weaving/loom';
import { patternChangeOf } from '../src/shared/weaving/patternChange';
import { placeOf, resumeSession } from '../src/shared/weaving/session';
import { comingReversals, highestOnceSettled, packOutlook } from '../src/shared/weaving/twistAhead';
import { seeded } from './bands';
import { randomEntry, read } from './libraries';
import { seeds } from './randomWeaves';

const DRAFT = readFileSync('testing/tdd/empty-row.tdd');
const NUMBERS = [0, 1, -1, 2, 17, 0.5, 19_000, -19_000, 2_000_000, -2_000_000, 1e300];
const TEXTS = ['', 'toString', '__proto__', 'card0', 'card1', 'pack0', 'pack1', 'F', '\0', 'flip'];
const OTHERS = [null, undefined, true, [], {}, 'x', 3];

function withBytesChanged(original, random) {
  const bytes = [...Buffer.from(original)];
  for (let changes = 1 + random(3); changes > 0; changes--) {
    const from = random(bytes.length);
    const put = [[], [random(256)], bytes.slice(from, from + 1), bytes.slice(from, from + 30)];
    const cut = [0, 1, 1, random(40), Infinity][random(5)];
    bytes.splice(random(bytes.length), cut, ...put[random(put.length)]);
  }
  return Buffer.from(bytes);
}

const placesIn = (value) =>
  typeof value === 'object' && value !== null
    ? Object.keys(value).flatMap((key) => [[value, key], ...placesIn(value[key])])
    : [];

/** Mostly for a value of the same type, and mostly in the weave's history, to get past the shape. */
function withValuesChanged(text, random) {
  const file = JSON.parse(text);
  const anyOf = (items) => items[random(items.length)];
  const places = placesIn((random(3) && file.bands[0].weave?.history) || file);
  for (let changes = 1 + random(2); changes > 0; changes--) {
    const [parent, key] = anyOf(places);
    const alike = { number: NUMBERS, string: TEXTS }[typeof parent[key]];
    if (Array.isArray(parent) && random(4) === 0) parent.push(parent[key]);
    else parent[key] = anyOf(alike && random(8) ? alike : OTHERS);
  }
  return JSON.stringify(file);
}

function workLoom(band, weave) {
  patternChangeOf(weave, band);
  const session = resumeSession(weave, band, 4);
  const loom = loomOf(band.design, session.history);
  highestOnceSettled(loom);
  for (const pick of [1, placeOf(session), placeOf(session) + 1]) {
    const ahead = { pick, lastPick: session.totalPicks ?? Infinity, limitTurns: 4 };
    comingReversals(loom, ahead, 3);
    for (const pack of packStatesAt(loom, ahead)) {
      assert(Number.isInteger(pack.twist));
      packOutlook(pack, ahead);
    }
  }
}

const seen = { refused: 0, draft: 0, backup: 0, weaves: 0 };
for (const seed of seeds(1500)) {
  // The last line printed names the seed of a failure.
  console.log(seed);
  const random = seeded(seed);
  const backup = backupText([randomEntry(seed)], DEFAULT_SETTINGS, []);
  for (const file of [
    withBytesChanged(DRAFT, random),
    withBytesChanged(backup, random),
    withValuesChanged(backup, random),
    withValuesChanged(backup, random),
  ]) {
    const contents = attempt(() => read(file));
    if (contents instanceof Refusal) {
      assert.match(contents.message, /\w.*\.$/s);
      seen.refused++;
      continue;
    }
    seen[contents.kind]++;
    for (const { band, weave } of contents.entries) {
      parseBand(band);
      if (!weave) continue;
      // What is let in must also come back out of storage.
      parseSession(JSON.parse(JSON.stringify(storedSession(weave))));
      workLoom(band, weave);
      seen.weaves++;
    }
  }
}
console.log(JSON.stringify(seen));
