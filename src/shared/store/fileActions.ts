import { keepFailure } from '../failures/failureLog';
import type { Contents, Entry, Gap } from '../files/contents';
import { backupText } from '../files/libraryFile';
import { newEntries } from '../files/newEntries';
import { checkSize, readFile } from '../files/readFile';
import { copyName, familyOfName } from '../input/copyName';
import type { PickedFile } from '../platform/filePicker';
import { DEFAULT_SETTINGS } from '../storage/settings';
import { Refusal } from '../weaving/limits';
import type { Settings } from '../weaving/types';
import { newWarp } from '../weaving/warp';
import * as words from '../words/fileWords';
import { readStored } from './bandActions';
import { newId } from './ids';
import { bandsAdded, needsReading } from './librarySlice';
import { changeSettings } from './settingsSlice';
import type { Thunk } from './store';

/** What came of opening a file or making a backup, in the weaver's words. */
export interface FileReport {
  headline: string;
  detail: string;
  caution: boolean;
  /** A backup's settings, where they differ from the weaver's and have not been applied. */
  settingsOnOffer?: Settings;
}

/** Bands as they are now: the store's, saved or not, and otherwise the database's. */
function currentEntries(ids: string[]): Thunk<Promise<{ entries: Entry[]; gaps: Gap[] }>> {
  return async (dispatch, getState) => {
    const { library } = getState();
    const entries: Entry[] = [];
    const gaps: Gap[] = [];
    for (const id of ids) {
      const summary = library.summaries[id];
      const stored = needsReading(library, id) ? await dispatch(readStored(summary)) : undefined;
      const band = library.bands[id] ?? stored?.band;
      const weave = library.sessions[id] ?? stored?.session;
      if (band) entries.push({ band, weave });
      if (stored?.unreadable) gaps.push({ name: summary.name, part: band ? 'weave' : 'band' });
    }
    return { entries, gaps };
  };
}

export function makeBackup(): Thunk<Promise<{ text: string; report: FileReport }>> {
  return async (dispatch, getState) => {
    const { library, settings } = getState();
    const { entries, gaps } = await dispatch(currentEntries(Object.keys(library.summaries)));
    const report = {
      headline: `The backup holds ${words.bandsAndWeaves(entries)}, with your settings.`,
      detail: words.cautionsText(gaps.map(words.gapSentence)),
      caution: gaps.length > 0,
    };
    return { text: backupText(entries, settings, gaps), report };
  };
}

/** Each band gets an id of its own, so nothing that is stored can be written over. */
function addNew(contents: Contents, now: string): Thunk<Promise<[Entry[], copies: string[]]>> {
  return async (dispatch, getState, { repository }) => {
    const summaries = Object.values(getState().library.summaries);
    const families = new Set(contents.entries.map(({ band }) => familyOfName(band.name)));
    const kin = summaries.filter(({ name }) => families.has(familyOfName(name)));
    const held = await dispatch(currentEntries(kin.map(({ id }) => id)));

    const heldNames = new Set(kin.map(({ name }) => name));
    const taken = [...heldNames, ...contents.entries.map(({ band }) => band.name)];
    const copies: string[] = [];
    const added = newEntries(contents, held.entries).map(({ band, weave }) => {
      const id = newId();
      const name = heldNames.has(band.name) ? copyName(band.name, taken) : band.name;
      if (name !== band.name) for (const names of [taken, copies]) names.push(name);
      // A single band goes to the top of the list; a backup keeps its order.
      const updatedAt = contents.kind === 'backup' ? band.updatedAt : now;
      return { band: { ...band, id, name, updatedAt }, weave: weave && { ...weave, bandId: id } };
    });
    await repository.addBands(added);
    dispatch(bandsAdded(added));
    return [added, copies];
  };
}

/** In what Settings shows. The switches of Preview and the loom are not worth a question. */
const differ = (one: Settings, other: Settings): boolean =>
  words.settingsPhrase(one) !== words.settingsPhrase(other);

function takeIn(contents: Contents, now: string): Thunk<Promise<FileReport>> {
  return async (dispatch, getState) => {
    const { library, settings: own } = getState();
    const { settings, cautions } = contents;
    const [added, copies] = await dispatch(addNew(contents, now));
    const skipped = contents.entries.length - added.length;

    const untouched = Object.keys(library.summaries).length === 0 && !differ(own, DEFAULT_SETTINGS);
    if (settings && untouched) dispatch(changeSettings(settings));
    const offered = settings && !untouched && differ(settings, own) ? settings : undefined;
    const sentences = [
      words.cautionsText(cautions),
      skipped > 0 && words.skippedSentence(skipped),
      copies.length > 0 && words.copiesSentence(copies),
      settings && untouched && 'The backup’s settings are in use.',
      offered && `The backup has other settings: ${words.settingsPhrase(offered)}.`,
    ];
    return {
      headline: words.addedHeadline(added, skipped),
      detail: sentences.filter(Boolean).join(' '),
      caution: cautions.length > 0,
      settingsOnOffer: offered,
    };
  };
}

/** Adds all that is new in a file, or nothing. */
export function openFile(file: PickedFile): Thunk<Promise<FileReport>> {
  return async (dispatch, getState) => {
    let ifItFails = 'The file could not be read. Download it to the phone and try again.';
    try {
      checkSize(file.size);
      const now = new Date().toISOString();
      const warp = newWarp(getState().settings.defaultTakeUp);
      const newBand = { newId, warp, createdAt: now, updatedAt: now };
      const contents = readFile(await file.bytes(), newBand);
      ifItFails = 'The bands could not be saved. If the phone is full, free some space.';
      return await dispatch(takeIn(contents, now));
    } catch (error) {
      if (!(error instanceof Refusal)) keepFailure('Opening a file', error);
      const detail = error instanceof Refusal ? error.message : ifItFails;
      return { headline: 'Nothing was added.', detail, caution: true };
    }
  };
}
