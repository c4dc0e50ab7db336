import { deserializeDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { createMMKV } from 'react-native-mmkv';
import { DATABASE_NAME, type Database } from '../storage/database';
import type { Repository } from '../storage/repository';
import { connectSound, RESCUE_NOTE } from '../storage/rescue';
import { openSqliteRepository } from '../storage/sqliteRepository';
import { databaseFiles } from './databaseFiles';

// Without the option, expo-sqlite would hand back a failed connection that could not close.
const OWN = { useNewConnection: true };

const connect = () => openDatabaseAsync(DATABASE_NAME, OWN);
const openInMemory = (bytes?: Uint8Array) =>
  bytes ? deserializeDatabaseAsync(bytes, OWN) : openDatabaseAsync(':memory:', OWN);
const openValues = () => createMMKV({ id: 'settings' });

export async function openRepository(): Promise<Repository> {
  const values = openValues();
  const unused: Database[] = [
    await connectSound({ connect, openInMemory, files: databaseFiles, values }),
  ];
  return openSqliteRepository(async () => unused.pop() ?? connect(), values);
}

/** Kept until it has been read, so that a kill cannot hide a loss. */
export const rescueNote = {
  read: (): string => openValues().getString(RESCUE_NOTE) ?? '',
  clear: (): void => openValues().set(RESCUE_NOTE, ''),
};
