import type { MemoryDatabase } from './database';

/** Each table's key, and what tells its rows from those of the others. */
const TABLES: Record<string, [key: string, shape: string]> = {
  bands: ['id', "typeof(name) = 'text' AND typeof(card_count) = 'integer'"],
  cards: ['band_id, position', "slant IN ('S', 'Z')"],
  packs: ['band_id, position', "display_hex LIKE '#%'"],
  picks: ['band_id, position', "turns NOT GLOB '*[^FB]*'"],
  sessions: ['band_id', "typeof(current_pick) = 'integer' AND typeof(history) = 'text'"],
};

/**
 * A table that has lost its root page still has its rows, in pages that nothing points to. SQLite's
 * check lists those, and each is read as if it were the root. The rows go into a temporary table of
 * the same name. Free pages hold deleted rows, so nothing is taken unless their list is whole.
 */
export async function adoptStrayPages(database: MemoryDatabase): Promise<void> {
  // The first row alone, since the check goes on to fail on the damaged table.
  const first = await database.getFirstAsync<{ integrity_check: string }>(
    'PRAGMA main.integrity_check(1000000)',
  );
  const report = first?.integrity_check ?? '';
  if (/freelist/i.test(report)) return;
  const strays = [...report.matchAll(/Page (\d+): never used/g)].map(([, page]) => page);
  const roots = await database.getAllAsync<{ name: string; rootpage: number }>(
    'SELECT name, rootpage FROM main.sqlite_schema',
    [],
  );
  for (const [table, [key, shape]] of Object.entries(TABLES)) {
    const root = roots.find(({ name }) => name === table)?.rootpage;
    if (!report.includes(`Tree ${root} page ${root}:`)) continue;
    await database.execAsync(
      `CREATE TEMP TABLE IF NOT EXISTS ${table} AS SELECT * FROM main.${table} WHERE false;
       CREATE UNIQUE INDEX temp.${table}_key ON ${table} (${key})`,
    );
    for (const page of [root, ...strays]) {
      await database
        .execAsync(
          `PRAGMA writable_schema = ON;
           UPDATE main.sqlite_schema SET rootpage = ${page} WHERE name = '${table}';
           PRAGMA writable_schema = RESET;
           INSERT OR IGNORE INTO temp.${table} SELECT * FROM main.${table} NOT INDEXED WHERE ${shape}`,
        )
        // A page of another kind, or of none.
        .catch(() => null);
    }
  }
}
