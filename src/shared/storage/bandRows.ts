import { parseBand } from '../input/parseBand';
import { picksPerRepeat } from '../weaving/turns';
import type { Band } from '../weaving/types';
import type { Database } from './database';

type Cell = string | number;

/** The app keeps a string a pack; the table keeps a row a pick. */
function transposed(lines: string[]): string[] {
  return Array.from(lines[0] ?? '', (_, at) => lines.map((line) => line[at]).join(''));
}

/** Makes a table's rows for one band equal these. SQLite leaves the unchanged ones unwritten. */
async function syncRows(
  database: Database,
  table: string,
  bandId: string,
  columns: string[],
  rows: Cell[][],
): Promise<void> {
  const stored = `(${columns.join()})`;
  const fresh = `(${columns.map((column) => `excluded.${column}`).join()})`;
  await database.runAsync(
    `INSERT INTO ${table} (band_id, position, ${columns.join()})
     SELECT ?, key, ${columns.map((_, at) => `value ->> ${at}`).join()} FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET ${stored} = ${fresh} WHERE ${stored} IS NOT ${fresh}`,
    [bandId, JSON.stringify(rows)],
  );
  await database.runAsync(`DELETE FROM ${table} WHERE band_id = ? AND position >= ?`, [
    bandId,
    rows.length,
  ]);
}

/** Call inside a transaction. `stored` is the band as the database is known to hold it. */
export async function writeBand(database: Database, band: Band, stored?: Band): Promise<void> {
  const { palette, cards, packs } = band.design;
  // INSERT OR REPLACE would delete the old row, and the cascade would take the weave with it.
  await database.runAsync(
    `INSERT INTO bands VALUES (?1, ?2, ?3, ?4, ?5, ?6, ?7, ?8, ?9, ?10)
     ON CONFLICT DO UPDATE SET
       name = ?2, card_count = ?3, pick_count = ?4, palette = ?5, warp = ?6, updated_at = ?8,
       reverse_for_me = ?9, threaded_cards = ?10`,
    [
      band.id,
      band.name,
      cards.length,
      picksPerRepeat(band.design),
      JSON.stringify(palette),
      JSON.stringify(band.warp),
      band.createdAt,
      band.updatedAt,
      band.design.reverseForMe,
      band.threadedCards ?? null,
    ],
  );
  if (cards !== stored?.design.cards) {
    const rows = cards.map((card) => [card.id, card.holes.join(), card.slant, card.packId]);
    await syncRows(database, 'cards', band.id, ['id', 'holes', 'slant', 'pack_id'], rows);
  }
  if (packs !== stored?.design.packs) {
    const rows = packs.map((pack) => [pack.id, pack.name, pack.displayHex, Number(pack.onSwivels)]);
    await syncRows(database, 'packs', band.id, ['id', 'name', 'display_hex', 'on_swivels'], rows);
    const picks = transposed(packs.map((pack) => pack.turns)).map((turns) => [turns]);
    await syncRows(database, 'picks', band.id, ['turns'], picks);
  }
}

const childRows = (table: string, row: string): string =>
  `(SELECT json_group_array(${row} ORDER BY position) FROM ${table} WHERE band_id = ?1) AS ${table}`;

// One query, as each is several round trips to the database's thread.
const SELECT_BAND = `SELECT *,
  ${childRows('cards', 'json_array(id, holes, slant, pack_id)')},
  ${childRows('packs', 'json_array(id, name, display_hex, on_swivels)')},
  ${childRows('picks', 'turns')}
  FROM bands WHERE id = ?1`;

/** Throws if the rows are not a whole band. */
export async function readBand(database: Database, id: string): Promise<Band | null> {
  const [row] = await database.getAllAsync<Record<string, string>>(SELECT_BAND, [id]);
  if (!row) return null;
  const cards: string[][] = JSON.parse(row.cards);
  const packs: Cell[][] = JSON.parse(row.packs);
  const turns = transposed(JSON.parse(row.picks));
  const whole =
    cards.length === Number(row.card_count) &&
    turns.length === packs.length &&
    turns.every((letters) => letters.length === Number(row.pick_count));
  if (!whole) throw new Error(`Band ${id} has rows missing`);
  return parseBand({
    id,
    name: row.name,
    design: {
      palette: JSON.parse(row.palette),
      cards: cards.map(([id, holes, slant, packId]) => ({
        id,
        holes: holes.split(','),
        slant,
        packId,
      })),
      packs: packs.map(([id, name, displayHex, onSwivels], at) => ({
        id,
        name,
        displayHex,
        onSwivels: onSwivels === 1,
        turns: turns[at],
      })),
      reverseForMe: row.reverse_for_me,
    },
    warp: JSON.parse(row.warp),
    threadedCards: row.threaded_cards ?? undefined,
    createdAt: row.created_at,
    updatedAt: row.updated_at,
  });
}
