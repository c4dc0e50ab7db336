import { openDatabaseAsync } from 'expo-sqlite';
import { createMMKV } from 'react-native-mmkv';
import type { Repository } from '../storage/repository';
import { openSqliteRepository } from '../storage/sqliteRepository';

export async function openRepository(): Promise<Repository> {
  // Without the option, expo-sqlite would hand back a failed connection that could not close.
  const connect = () => openDatabaseAsync('bands.db', { useNewConnection: true });
  return openSqliteRepository(connect, createMMKV({ id: 'settings' }));
}
