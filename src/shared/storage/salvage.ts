import { keptAs } from '../failures/failureLog';
import type { Band } from '../weaving/types';
import type { WeaveSession } from '../weaving/weaveTypes';
import { readBand } from './bandRows';
import type { Database, MemoryDatabase, OpenInMemory } from './database';
import { readFormat1Weave } from './format1Weaves';
import { knowsFreePages, mendedCopies } from './mendedCopies';
import { UPGRADES } from './migrations';
import { readSession } from './sessionRows';
import { adoptStrayPages } from './strayPages';

export interface Tally {
  whole: number;
  /** For each one lost, the name of its band, if that can be read. */
  lost: (string | null)[];
  /** False where every list of them is damaged, so that more may be lost. */
  allCounted: boolean;
}

export interface Tallies {
  bands: Tally;
  weaves: Tally;
}

export interface Salvage {
  bands: Band[];
  sessions: WeaveSession[];
  tallies: Tallies;
}

// Rowids count up from 1, with gaps where bands were deleted and where a page is lost.
const LONGEST_GAP = 300;

const unread = keptAs('Reading the damaged file');

function rowsOf<Row>(database: Database, sql: string): Promise<Row[] | null> {
  return database.getAllAsync<Row>(sql, []).catch(unread);
}

/**
 * Copies the rows that can be read into a temporary table of the same name. That hides the damaged
 * table and its index from the usual readers. Gives every key that either of them still holds.
 */
async function shadow(database: Database, table: string, key: string) {
  await database.execAsync(`CREATE TEMP TABLE ${table} AS SELECT * FROM main.${table} WHERE false`);
  const copy = (where: string) =>
    rowsOf<{ id: string }>(
      database,
      `INSERT INTO temp.${table} SELECT * FROM main.${table} NOT INDEXED WHERE ${where}
       RETURNING ${key} AS id`,
    );
  const indexed = await rowsOf<{ id: string; place: number }>(
    database,
    `SELECT ${key} AS id, rowid AS place FROM main.${table} INDEXED BY sqlite_autoindex_${table}_1`,
  );
  const all = await copy('true');
  const copied = all ?? [];
  if (!all && indexed) {
    for (const { place } of indexed) await copy(`rowid = ${Number(place)}`);
  } else if (!all) {
    for (let place = 1, lastFound = 0; place <= lastFound + LONGEST_GAP; place++) {
      const [row] = (await copy(`rowid = ${place}`)) ?? [];
      if (!row) continue;
      copied.push(row);
      lastFound = place;
    }
  }
  const ids = new Set([...copied, ...(indexed ?? [])].map(({ id }) => id));
  return { ids, allCounted: Boolean(all ?? indexed) };
}

/** Every band has rows in each of these tables, so any that is whole lists them all. */
async function bandIdsElsewhere(database: Database): Promise<string[] | null> {
  for (const table of ['packs', 'cards', 'picks']) {
    const rows = await rowsOf<{ id: string }>(
      database,
      `SELECT DISTINCT band_id AS id FROM ${table}`,
    );
    if (rows) return rows.map(({ id }) => id);
  }
  return null;
}

async function readWeave(database: Database, band: Band): Promise<WeaveSession | null> {
  return (await readFormat1Weave(database, band)) ?? readSession(database, band.id);
}

async function readAll(database: MemoryDatabase, withStrays: boolean): Promise<Salvage> {
  await database.execAsync('PRAGMA temp_store = MEMORY; PRAGMA cell_size_check = ON');
  const listed = await shadow(database, 'bands', 'id');
  const woven = await shadow(database, 'sessions', 'band_id');
  const elsewhere = listed.allCounted ? [] : await bandIdsElsewhere(database);
  if (withStrays) await adoptStrayPages(database).catch(unread);
  // Gives an older format's copies today's columns. It fails where they have them already.
  for (const upgrade of UPGRADES) await database.execAsync(upgrade).catch(() => null);
  const named = await rowsOf<{ id: string; name: unknown }>(database, 'SELECT id, name FROM bands');
  const names = new Map(named?.map(({ id, name }) => [id, typeof name === 'string' ? name : null]));

  const bandIds = new Set([...listed.ids, ...names.keys(), ...(elsewhere ?? [])]);
  const bands = new Map<string, Band>();
  const sessions = new Map<string, WeaveSession>();
  for (const id of bandIds) {
    const band = await readBand(database, id).catch(unread);
    if (!band) continue;
    bands.set(id, band);
    const session = await readWeave(database, band).catch(unread);
    if (session) sessions.set(id, session);
  }

  const tally = (ids: Set<string>, whole: Map<string, unknown>, allCounted: boolean): Tally => ({
    whole: whole.size,
    lost: [...ids].filter((id) => !whole.has(id)).map((id) => names.get(id) ?? null),
    allCounted,
  });
  return {
    bands: [...bands.values()],
    sessions: [...sessions.values()],
    tallies: {
      bands: tally(bandIds, bands, elsewhere !== null),
      weaves: tally(woven.ids, sessions, woven.allCounted),
    },
  };
}

const NONE: Tally = { whole: 0, lost: [], allCounted: false };

/** Every band and weave in a damaged file that passes the usual checks, and a count of the rest. */
export async function salvage(bytes: Uint8Array, open: OpenInMemory): Promise<Salvage> {
  let best: Salvage = { bands: [], sessions: [], tallies: { bands: NONE, weaves: NONE } };
  for (const mend of mendedCopies(bytes, open)) {
    const database = await open(await mend());
    const found = await readAll(database, knowsFreePages(bytes)).catch(unread);
    await database.closeAsync();
    if (found?.bands.length) return found;
    if (found && found.tallies.bands.lost.length > best.tallies.bands.lost.length) best = found;
  }
  return best;
}
