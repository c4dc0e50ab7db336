import { openDatabaseAsync } from 'expo-sqlite';
import { createMMKV } from 'react-native-mmkv';
import type { Repository } from '../storage/repository';
import { openSqliteRepository } from '../storage/sqliteRepository';

export async function openRepository(): Promise<Repository> {
  const database = await openDatabaseAsync('bands.db');
  try {
    return await openSqliteRepository(database, createMMKV({ id: 'settings' }));
  } catch (error) {
    // So that Retry starts from a fresh connection.
    await database.closeAsync();
    throw error;
  }
}
