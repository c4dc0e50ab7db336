import {
  copyFile,
  exists,
  moveFile,
  readdir,
  readFile,
  stat,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { defaultDatabaseDirectory, openDatabaseAsync } from 'expo-sqlite';
import { keptAs } from '../failures/failureLog';
import { base64ToBytes } from '../files/base64';
import { DATABASE_NAME, type DatabaseFiles } from '../storage/database';

const SCRATCH = 'scratch.db';

// Everything stays in SQLite's own folder, which is kept out of backups.
const pathOf = (name: string): string => `${defaultDatabaseDirectory}/${name}`;
const logOf = (name: string): string => pathOf(`${name}-wal`);

async function hasLog(name: string): Promise<boolean> {
  return (await exists(logOf(name))) && (await stat(logOf(name))).size > 0;
}

async function bytesOf(name: string): Promise<Uint8Array> {
  return base64ToBytes(await readFile(pathOf(name), 'base64'));
}

async function removeScratch(): Promise<void> {
  for (const name of await readdir(defaultDatabaseDirectory)) {
    if (name.startsWith(SCRATCH)) await unlink(pathOf(name));
  }
}

/** Has SQLite lay the log over a copy of the file. */
async function bytesWithLog(name: string): Promise<Uint8Array> {
  await removeScratch();
  await copyFile(pathOf(name), pathOf(SCRATCH));
  await copyFile(logOf(name), logOf(SCRATCH));
  const copy = await openDatabaseAsync(SCRATCH, { useNewConnection: true });
  const bytes = await copy
    .execAsync('PRAGMA writable_schema = ON; PRAGMA page_count')
    .then(() => copy.serializeAsync(), keptAs('Reading the log'))
    .finally(() => copy.closeAsync());
  // With its header destroyed it gives no pages, but closing has written the log into it.
  return bytes ?? bytesOf(SCRATCH);
}

export const databaseFiles: DatabaseFiles = {
  names: () => readdir(defaultDatabaseDirectory),
  read: async (name) =>
    (await hasLog(name)) ? bytesWithLog(name).finally(removeScratch) : bytesOf(name),
  async setAside(damaged, name) {
    // The log first: SQLite deletes one that it finds without its database.
    if (await hasLog(DATABASE_NAME)) await copyFile(logOf(DATABASE_NAME), logOf(name));
    await moveFile(pathOf(DATABASE_NAME), pathOf(name));
    // SQLite writes nothing on closing a file that has moved.
    await damaged.closeAsync();
  },
};
