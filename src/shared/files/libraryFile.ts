import { strToU8 } from 'fflate';
import * as v from 'valibot';
import { parseBand } from '../input/parseBand';
import { readSettings } from '../storage/settings';
import { storedSession } from '../storage/storedSession';
import { attempt, Refusal } from '../weaving/limits';
import type { Band, Settings } from '../weaving/types';
import { gapSentence } from '../words/fileWords';
import { bytesToBase64 } from './base64';
import type { Contents, Entry, Gap } from './contents';
import { MOST_BYTES, refuseFile } from './refusals';
import { weaveOfBand } from './weaveOfBand';

const FORMAT = 'quarter-turn';
const FILE_VERSION = 1;

function fileText(kind: 'band' | 'backup', parts: object): string {
  // The format comes first, so that a file that is cut short is still known as ours.
  const file = { format: FORMAT, version: FILE_VERSION, kind, ...parts };
  return `${JSON.stringify(file, null, '\t')}\n`;
}

export function bandFileText(band: Band): string {
  return fileText('band', { bands: [{ ...band, threadedCards: undefined }] });
}

export function backupText(entries: Entry[], settings: Settings, unreadable: Gap[]): string {
  const bands = entries.map(({ band, weave }) => ({
    ...band,
    weave: weave && storedSession(weave),
  }));
  return fileText('backup', { settings, unreadable, bands });
}

/** As the share path takes it. A file that could not be opened again is not handed over. */
export function inBase64(text: string): string {
  const bytes = strToU8(text);
  if (bytes.length > MOST_BYTES) refuseFile('backupTooLarge');
  return bytesToBase64(bytes);
}

const fileShape = v.object({
  version: v.literal(FILE_VERSION),
  kind: v.picklist(['band', 'backup']),
  settings: v.optional(v.record(v.string(), v.unknown())),
  unreadable: v.optional(
    v.array(v.object({ name: v.string(), part: v.picklist(['band', 'weave']) })),
    [],
  ),
  bands: v.array(v.looseObject({})),
});

function parsedJson(text: string): Record<string, unknown> {
  try {
    return JSON.parse(text);
  } catch {
    if (!text.slice(0, 200).includes(`"${FORMAT}"`)) refuseFile('unknown');
    return refuseFile(text.trimEnd().endsWith('\n}') ? 'damaged' : 'cutShort');
  }
}

function settingsFrom(given: Record<string, unknown>, cautions: string[]): Settings {
  const settings = readSettings({
    getString: (key) => (typeof given[key] === 'string' ? given[key] : undefined),
    getNumber: (key) => (typeof given[key] === 'number' ? given[key] : undefined),
  });
  for (const [key, value] of Object.entries(settings)) {
    if (!(key in given) || given[key] === value) continue;
    cautions.push(`The setting “${key}” is not valid, and gives way to its default.`);
  }
  return settings;
}

// Longer than any name that the validator lets through in plain letters.
const MOST_NAME_UNITS = 80;

function titleOf(name: unknown, index: number): string {
  const named = typeof name === 'string' && name !== '';
  return named ? `“${name.slice(0, MOST_NAME_UNITS)}”` : `Band ${index + 1}`;
}

/** One bad band or weave must not cost a backup all the others, so it is named and left out. */
function entriesFrom(bands: Record<string, unknown>[], cautions: string[]): Entry[] {
  return bands.flatMap((data, index): Entry[] => {
    const band = attempt(() => parseBand(data));
    if (band instanceof Refusal) {
      if (bands.length === 1) throw band;
      cautions.push(`${titleOf(data.name, index)} is left out. ${band.message}`);
      return [];
    }
    if (data.weave === undefined || data.weave === null) return [{ band }];
    const weave = attempt(() => weaveOfBand(data.weave, band));
    if (!(weave instanceof Refusal)) return [{ band, weave }];
    cautions.push(`The weave of “${band.name}” is left out. ${weave.message}`);
    return [{ band }];
  });
}

/** Takes text that begins as a JSON object does. */
export function readLibraryFile(text: string): Contents {
  const json = parsedJson(text);
  if (json.format !== FORMAT) refuseFile(json.source === 'Twisted Threads' ? 'twt' : 'unknown');
  if (typeof json.version === 'number' && json.version > FILE_VERSION) refuseFile('newer');
  const file = v.safeParse(fileShape, json, { abortEarly: true });
  if (!file.success) refuseFile('damaged');

  const { kind, bands, settings, unreadable } = file.output;
  const cautions = unreadable.map(gapSentence);
  const entries = entriesFrom(bands, cautions);
  return { kind, entries, settings: settings && settingsFrom(settings, cautions), cautions };
}
