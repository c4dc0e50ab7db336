import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import { range } from '../src/shared/weaving/lists';
import { randomBand } from './bands';
import { databaseOf } from './browserDatabase';
import { weaveAt } from './weaves';

export const PAGE = 4096;

/** 40 bands, "Band 1" to "Band 40", of which the first six are on pick 12. */
export async function library() {
  const bands = range(1, 40).map((number) => ({
    ...randomBand(number, { cards: 12, packs: 3, picks: 16 }, `band${number}`),
    name: `Band ${number}`,
  }));
  const sessions = bands.slice(0, 6).map((band) => weaveAt(band, 12));
  return { bands, sessions, bytes: await databaseOf({ bands, sessions }) };
}

/** Runs `task` on a file of these bytes. */
function withFile(bytes, task) {
  const folder = mkdtempSync(path.join(tmpdir(), 'quarter-turn-'));
  const file = path.join(folder, 'bands.db');
  writeFileSync(file, bytes);
  const sqlite = new DatabaseSync(file);
  try {
    return task(sqlite, file);
  } finally {
    sqlite.close();
    rmSync(folder, { recursive: true });
  }
}

/** The bands and weaves that release 1.0.0 wrote, four times over, in a file laid out as a phone's. */
export function format1Library() {
  const sqlite = new DatabaseSync(':memory:');
  const released = new DatabaseSync('testing/formats/1-weaves.db', { readOnly: true });
  const tables = released.prepare("SELECT name, sql FROM sqlite_schema WHERE type = 'table'").all();
  sqlite.exec(`${tables.map(({ sql }) => sql).join(';')}; PRAGMA user_version = 1`);
  for (const copy of 'abcd') {
    for (const { name } of tables) {
      for (const row of released.prepare(`SELECT * FROM ${name}`).all()) {
        const [id, ...rest] = Object.values(row);
        sqlite
          .prepare(`INSERT INTO ${name} VALUES (?${',?'.repeat(rest.length)})`)
          .run(id + copy, ...rest);
      }
    }
  }
  released.close();
  return Buffer.from(sqlite.serialize());
}

/** The page numbers of a table or index, its root first. */
export function pagesOf(bytes, table) {
  return withFile(bytes, (sqlite) =>
    sqlite
      .prepare('SELECT pageno FROM dbstat WHERE name = ? ORDER BY path')
      .all(table)
      .map(({ pageno }) => pageno),
  );
}

export const zeroed = (bytes, page) => Buffer.from(bytes).fill(0, (page - 1) * PAGE, page * PAGE);
export const lastPageZeroed = (bytes, table) => zeroed(bytes, pagesOf(bytes, table).at(-1));
export const rootZeroed = (bytes, table) => zeroed(bytes, pagesOf(bytes, table)[0]);
export const tableZeroed = (bytes, table) => pagesOf(bytes, table).reduce(zeroed, bytes);
export const cutShort = (bytes, pages = 1) => bytes.subarray(0, -pages * PAGE);
export const headerDestroyed = (bytes) => Buffer.from(bytes).fill('x', 0, 100);
export const NO_DATABASE = Buffer.alloc(8192, 'not a database');

/** The file and its write-ahead log as a kill leaves them, with `sql` in the log alone. */
export function killedAfter(bytes, sql) {
  return withFile(bytes, (sqlite, file) => {
    sqlite.exec(`PRAGMA journal_mode = WAL; ${sql}`);
    return { file: readFileSync(file), log: readFileSync(`${file}-wal`) };
  });
}
