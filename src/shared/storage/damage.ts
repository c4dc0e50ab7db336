import { readBand } from './bandRows';
import type { Database } from './database';
import { FORMAT_VERSION, formatOf } from './migrations';
import { readSession } from './sessionRows';

// SQLite's own words, since a browser passes on no error code.
const DAMAGE =
  /malformed|not a database|unsupported file format|no such (table|column)|duplicate column/;

const CHECK = 'PRAGMA integrity_check(1)';

/** As against a full disk, a lock or a newer format. */
export const isDamage = (error: unknown): boolean => DAMAGE.test(String(error));

async function checkPages(database: Database): Promise<void> {
  const [{ integrity_check: verdict }] = await database
    .getAllAsync<{ integrity_check: string }>(CHECK, [])
    .catch(async (error: unknown) => {
      await database.execAsync(CHECK);
      throw error;
    });
  if (verdict !== 'ok') throw new Error(`The database is malformed: ${verdict}`);
}

/** A lost version or a misspelt column passes SQLite's own check. */
async function checkSchema(database: Database, format: number): Promise<void> {
  if (format === 0) {
    const tables = await database.getAllAsync('SELECT name FROM sqlite_schema', []);
    if (tables.length > 0) throw new Error('The database is malformed: it has no version');
    return;
  }
  for (const read of format === FORMAT_VERSION ? [readBand, readSession] : [readBand]) {
    // Any other failure is told where a band is read.
    await read(database, '').catch((error: unknown) => {
      if (isDamage(error)) throw error;
    });
  }
}

/** Throws if the file is damaged, and else gives its format. Only reads. */
export async function checkFile(database: Database): Promise<number> {
  // In a browser only `execAsync` gives SQLite's words: a query fails with "Error finalizing".
  await database.execAsync('PRAGMA user_version');
  const format = await formatOf(database);
  await checkPages(database);
  await checkSchema(database, format);
  return format;
}
