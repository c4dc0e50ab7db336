import { keepFailure, keptAs } from '../failures/failureLog';
import { rescuedWords } from '../words/rescueWords';
import { writeBand } from './bandRows';
import { checkFile, isDamage } from './damage';
import { DATABASE_NAME, type Database, type DatabaseFiles, type OpenInMemory } from './database';
import { refuseNewerFile } from './mendedCopies';
import { prepareDatabase } from './migrations';
import { salvage, type Salvage, type Tallies } from './salvage';
import { writeSession } from './sessionRows';
import type { KeyValues } from './settings';

export interface Device {
  connect(): Promise<Database>;
  openInMemory: OpenInMemory;
  files: DatabaseFiles;
  values: KeyValues;
}

/** Holds what the weaver has yet to be told of a rescue. */
export const RESCUE_NOTE = 'rescueNote';

/** A rescue would lose bands, so the weaver chooses. Until then nothing is written. */
export class DamagedFile extends Error {
  constructor(
    readonly tallies: Tallies,
    readonly bytes: Uint8Array,
    readonly choices: { rescue(): Promise<void>; startAfresh(): Promise<void> },
  ) {
    super('The database is damaged');
  }
}

const keptName = (number: number): string => `damaged-${number}.db`;

async function lastKeptNumber(files: DatabaseFiles): Promise<number> {
  const numbers = (await files.names()).map((name) => /^damaged-(\d+)\.db/.exec(name)?.[1] ?? 0);
  return Math.max(0, ...numbers.map(Number));
}

export async function readLastKept(files: DatabaseFiles): Promise<Uint8Array> {
  return files.read(keptName(await lastKeptNumber(files)));
}

/** One transaction, so a database is either still empty or holds the whole rescue. */
async function fill(database: Database, found: Salvage | null, values: KeyValues): Promise<void> {
  values.set(RESCUE_NOTE, found ? rescuedWords(found.tallies) : '');
  await prepareDatabase(database, async () => {
    for (const band of found?.bands ?? []) await writeBand(database, band);
    for (const session of found?.sessions ?? []) await writeSession(database, session);
  });
}

async function closingOnFailure<T>(database: Database, task: () => Promise<T>): Promise<T> {
  try {
    return await task();
  } catch (error) {
    await database.closeAsync().catch(keptAs('Closing the database'));
    throw error;
  }
}

/** Readies a sound database. Damage is looked for first, since a write could spread it. */
async function isSound(database: Database, device: Device): Promise<boolean> {
  const { files, openInMemory, values } = device;
  try {
    const isNew = (await checkFile(database)) === 0;
    // An empty database beside one kept aside is a rescue that was cut short.
    if (isNew && (await lastKeptNumber(files)) > 0) {
      await fill(database, await salvage(await readLastKept(files), openInMemory), values);
    } else {
      await prepareDatabase(database);
    }
    return true;
  } catch (error) {
    if (!isDamage(error)) throw error;
    keepFailure('Checking the database', error);
    return false;
  }
}

async function replace(damaged: Database, found: Salvage | null, device: Device): Promise<void> {
  const { connect, files, values } = device;
  await closingOnFailure(damaged, async () =>
    files.setAside(damaged, keptName((await lastKeptNumber(files)) + 1)),
  );
  const fresh = await connect();
  await closingOnFailure(fresh, () => fill(fresh, found, values));
  await fresh.closeAsync();
}

/** The app's first connection. Damage that costs no band is put right here; other damage is thrown. */
export async function connectSound(device: Device): Promise<Database> {
  const database = await device.connect();
  if (await closingOnFailure(database, () => isSound(database, device))) return database;

  // It stays open until it is set aside: closing would write the log into the damaged file.
  const { bytes, found } = await closingOnFailure(database, async () => {
    const bytes = await device.files.read(DATABASE_NAME);
    refuseNewerFile(bytes);
    return { bytes, found: await salvage(bytes, device.openInMemory) };
  });
  // A second choice would set the new database aside, so only the first counts.
  let chosen: Promise<void> | undefined;
  const rescue = () => (chosen ??= replace(database, found, device));
  const { whole, lost, allCounted } = found.tallies.bands;
  if (whole === 0 || lost.length > 0 || !allCounted) {
    const startAfresh = () => (chosen ??= replace(database, null, device));
    throw new DamagedFile(found.tallies, bytes, { rescue, startAfresh });
  }
  await rescue();
  return device.connect();
}
