import type { Database } from './database';
import { upgradeFormat1Weaves } from './format1Weaves';

/** Entry N takes the format from version N to N + 1. A released entry is never edited. */
const MIGRATIONS = [
  `CREATE TABLE bands (
     id TEXT PRIMARY KEY,
     name TEXT NOT NULL,
     card_count INTEGER NOT NULL,
     pick_count INTEGER NOT NULL,
     palette TEXT NOT NULL,
     warp TEXT NOT NULL,
     created_at TEXT NOT NULL,
     updated_at TEXT NOT NULL
   ) STRICT;
   CREATE TABLE cards (
     band_id TEXT NOT NULL REFERENCES bands ON DELETE CASCADE,
     position INTEGER NOT NULL,
     id TEXT NOT NULL,
     holes TEXT NOT NULL,
     slant TEXT NOT NULL,
     pack_id TEXT NOT NULL,
     PRIMARY KEY (band_id, position)
   ) STRICT, WITHOUT ROWID;
   CREATE TABLE packs (
     band_id TEXT NOT NULL REFERENCES bands ON DELETE CASCADE,
     position INTEGER NOT NULL,
     id TEXT NOT NULL,
     name TEXT NOT NULL,
     display_hex TEXT NOT NULL,
     on_swivels INTEGER NOT NULL,
     PRIMARY KEY (band_id, position)
   ) STRICT, WITHOUT ROWID;
   CREATE TABLE picks (
     band_id TEXT NOT NULL REFERENCES bands ON DELETE CASCADE,
     position INTEGER NOT NULL,
     turns TEXT NOT NULL,
     PRIMARY KEY (band_id, position)
   ) STRICT, WITHOUT ROWID;
   CREATE TABLE sessions (
     band_id TEXT PRIMARY KEY REFERENCES bands ON DELETE CASCADE,
     current_pick INTEGER NOT NULL,
     total_picks INTEGER,
     updated_at TEXT NOT NULL,
     history TEXT NOT NULL
   ) STRICT;`,
  `ALTER TABLE bands ADD reverse_for_me TEXT NOT NULL DEFAULT 'off';
   ALTER TABLE bands ADD threaded_cards INTEGER;
   ALTER TABLE sessions ADD unweaving INTEGER NOT NULL DEFAULT 0;
   ALTER TABLE sessions ADD view TEXT;
   ALTER TABLE sessions ADD last_woven TEXT NOT NULL DEFAULT 'null'`,
];

export const FORMAT_VERSION = MIGRATIONS.length;
export const UPGRADES = MIGRATIONS.slice(1);

export class NewerFormat extends Error {}

// A number past this is no version that the app will reach, but damage.
const LAST_LIKELY_VERSION = 1000;

export function refuseNewerFormat(found: number): void {
  if (found > FORMAT_VERSION && found <= LAST_LIKELY_VERSION) {
    throw new NewerFormat(`Storage format ${found} is newer than ${FORMAT_VERSION}`);
  }
}

/** 0 for a database with nothing in it yet. Only reads. */
export async function formatOf(database: Database): Promise<number> {
  const [{ user_version: found }] = await database.getAllAsync<{ user_version: number }>(
    'PRAGMA user_version',
    [],
  );
  refuseNewerFormat(found);
  if (found < 0 || found > FORMAT_VERSION) throw new Error(`Version ${found} is malformed`);
  return found;
}

/** `fill` writes a new database's first rows, in the transaction that makes its tables. */
export async function prepareDatabase(
  database: Database,
  fill?: () => Promise<void>,
): Promise<void> {
  // Checked first, because even the journal mode would be a write to a file we do not understand.
  const found = await formatOf(database);
  await database.execAsync(
    'PRAGMA foreign_keys = ON; PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL',
  );
  if (found === FORMAT_VERSION) return;
  await database.withTransactionAsync(async () => {
    await database.execAsync(MIGRATIONS.slice(found).join(';'));
    // After the tables, since it reads and writes them as today's code does.
    if (found === 1) await upgradeFormat1Weaves(database);
    await fill?.();
    await database.execAsync(`PRAGMA user_version = ${FORMAT_VERSION}`);
  });
}
