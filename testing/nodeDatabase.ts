import { DatabaseSync } from 'node:sqlite';
import { openSqliteRepository } from '../src/shared/storage/sqliteRepository';

/** Node's SQLite behind the calls that the app makes to expo-sqlite, each as asynchronous. */
export function nodeDatabase(file = ':memory:') {
  const sqlite = new DatabaseSync(file, { enableForeignKeyConstraints: false });
  const database = {
    sqlite,
    execAsync: async (sql) => sqlite.exec(sql),
    runAsync: async (sql, parameters) => sqlite.prepare(sql).run(...parameters),
    getAllAsync: async (sql, parameters) => sqlite.prepare(sql).all(...parameters),
    getFirstAsync: async (sql) => sqlite.prepare(sql).get() ?? null,
    serializeAsync: async () => sqlite.serialize(),
    // Stays open, or a database in memory would be gone when the repository reconnects.
    closeAsync: async () => {},
    async withTransactionAsync(task) {
      try {
        await database.execAsync('BEGIN');
        await task();
        await database.execAsync('COMMIT');
      } catch (error) {
        await database.execAsync('ROLLBACK');
        throw error;
      }
    },
  };
  return database;
}

/** As expo-sqlite's: it really closes, and it lacks Node's defensive mode. */
export function expoDatabase(file = ':memory:', bytes?) {
  const database = nodeDatabase(file);
  const { sqlite } = database;
  sqlite.enableDefensive(false);
  if (bytes) sqlite.deserialize(bytes);
  database.closeAsync = async () => void (sqlite.isOpen && sqlite.close());
  return database;
}

export function openNodeRepository(database = nodeDatabase()) {
  const values = new Map();
  const get = (key) => values.get(key);
  const set = (key, value) => values.set(key, value);
  return openSqliteRepository(async () => database, { getString: get, getNumber: get, set });
}
