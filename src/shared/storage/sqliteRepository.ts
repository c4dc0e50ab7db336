import type { Band } from '../weaving/types';
import type { WeaveSession } from '../weaving/weaveTypes';
import { readBand, writeBand } from './bandRows';
import { connectionQueue } from './connectionQueue';
import type { Database } from './database';
import type { BandSummary, Repository } from './repository';
import { readSession, writeSession } from './sessionRows';
import { readSettings, writeSettings, type KeyValues } from './settings';

export async function openSqliteRepository(
  connect: () => Promise<Database>,
  values: KeyValues,
): Promise<Repository> {
  const inTurn = connectionQueue(connect);
  // Connects now, so that a database that will not open is known at once.
  await inTurn(async () => undefined);

  // What the database holds, so that a save can skip the parts that an edit left alone.
  const bands = new Map<string, Band>();
  const sessions = new Map<string, WeaveSession>();

  const remembering = <T>(
    known: Map<string, T>,
    id: string,
    task: (database: Database, old?: T) => Promise<T | null>,
  ) =>
    inTurn(async (database) => {
      const old = known.get(id);
      // Forgotten meanwhile: after a failure the next save writes everything.
      known.delete(id);
      const now = await task(database, old);
      if (now) known.set(id, now);
      return now;
    });

  return {
    listBands: () =>
      inTurn(async (database) => {
        // As one JSON value, which crosses from the database's thread faster than a row a band.
        const [{ list }] = await database.getAllAsync<{ list: string }>(
          `SELECT json_group_array(json_object('id', id, 'name', name,
             'updatedAt', bands.updated_at, 'wovenAt', sessions.updated_at)) AS list
           FROM bands LEFT JOIN sessions ON band_id = id`,
          [],
        );
        return JSON.parse(list) as BandSummary[];
      }),
    getBand: (id) => remembering(bands, id, (database) => readBand(database, id)),
    async saveBand(band) {
      await remembering(bands, band.id, async (database, stored) => {
        await database.withTransactionAsync(() => writeBand(database, band, stored));
        return band;
      });
    },
    addBands: (entries) =>
      inTurn((database) =>
        database.withTransactionAsync(async () => {
          for (const { band, weave } of entries) {
            await writeBand(database, band);
            if (weave) await writeSession(database, weave);
          }
        }),
      ),
    deleteBand: (id) =>
      inTurn(async (database) => {
        bands.delete(id);
        sessions.delete(id);
        await database.runAsync('DELETE FROM bands WHERE id = ?', [id]);
      }),
    getSession: (bandId) =>
      remembering(sessions, bandId, (database) => readSession(database, bandId)),
    async saveSession(session) {
      await remembering(sessions, session.bandId, async (database, stored) => {
        await writeSession(database, session, stored);
        return session;
      });
    },
    deleteSession: (bandId) =>
      inTurn(async (database) => {
        sessions.delete(bandId);
        await database.runAsync('DELETE FROM sessions WHERE band_id = ?', [bandId]);
      }),
    getSettings: () => readSettings(values),
    saveSettings: (settings) => writeSettings(values, settings),
  };
}
