import * as v from 'valibot';
import type { WeaveSession } from '../weaving/types';
import type { Database } from './database';
import { historySchema } from './schemas';

interface SessionRow extends Omit<WeaveSession, 'history'> {
  history: string;
}

/** `stored` is the session as the database is known to hold it. */
export async function writeSession(
  database: Database,
  { bandId, currentPick, totalPicks, updatedAt, history }: WeaveSession,
  stored?: WeaveSession,
): Promise<void> {
  const place = [bandId, currentPick, totalPicks, updatedAt];
  const setPlace = 'current_pick = ?2, total_picks = ?3, updated_at = ?4';
  // Next and Back leave the history alone, so they cost the same however long it has grown.
  if (history === stored?.history) {
    await database.runAsync(`UPDATE sessions SET ${setPlace} WHERE band_id = ?1`, place);
    return;
  }
  await database.runAsync(
    `INSERT INTO sessions VALUES (?1, ?2, ?3, ?4, ?5)
     ON CONFLICT DO UPDATE SET ${setPlace}, history = ?5`,
    [...place, JSON.stringify(history)],
  );
}

export async function readSession(database: Database, id: string): Promise<WeaveSession | null> {
  const [row] = await database.getAllAsync<SessionRow>(
    `SELECT band_id AS bandId, current_pick AS currentPick, total_picks AS totalPicks,
       updated_at AS updatedAt, history FROM sessions WHERE band_id = ?`,
    [id],
  );
  return row ? { ...row, history: v.parse(historySchema, JSON.parse(row.history)) } : null;
}
