import type { WeaveSession } from '../weaving/weaveTypes';
import type { Database } from './database';
import { parseSession, storedSession } from './storedSession';

/** `stored` is the session as the database is known to hold it. */
export async function writeSession(
  database: Database,
  session: WeaveSession,
  stored?: WeaveSession,
): Promise<void> {
  const { bandId, currentPick, totalPicks, updatedAt, unweaving, view, history, lastWoven } =
    session;
  const place = [bandId, currentPick, totalPicks, updatedAt, Number(unweaving), view];
  const setPlace =
    'current_pick = ?2, total_picks = ?3, updated_at = ?4, unweaving = ?5, view = ?6';
  // Next and Back leave the rest alone, so they cost the same however long it has grown.
  if (history === stored?.history && lastWoven === stored.lastWoven) {
    await database.runAsync(`UPDATE sessions SET ${setPlace} WHERE band_id = ?1`, place);
    return;
  }
  const whole = storedSession(session);
  await database.runAsync(
    `INSERT INTO sessions
       (band_id, current_pick, total_picks, updated_at, unweaving, view, history, last_woven)
     VALUES (?1, ?2, ?3, ?4, ?5, ?6, ?7, ?8)
     ON CONFLICT DO UPDATE SET ${setPlace}, history = ?7, last_woven = ?8`,
    [...place, JSON.stringify(whole.history), JSON.stringify(whole.lastWoven)],
  );
}

/** Throws if the row is not a whole weave. */
export async function readSession(database: Database, id: string): Promise<WeaveSession | null> {
  const [row] = await database.getAllAsync<Record<string, string>>(
    `SELECT band_id AS bandId, current_pick AS currentPick, total_picks AS totalPicks, unweaving,
       view, updated_at AS updatedAt, history, last_woven AS lastWoven
     FROM sessions WHERE band_id = ?`,
    [id],
  );
  if (!row) return null;
  return parseSession({
    ...row,
    unweaving: Boolean(row.unweaving),
    history: JSON.parse(row.history),
    lastWoven: JSON.parse(row.lastWoven),
  });
}
