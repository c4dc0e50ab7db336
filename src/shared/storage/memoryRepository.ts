import type { Band } from '../weaving/types';
import type { WeaveSession } from '../weaving/weaveTypes';
import type { Repository } from './repository';
import { DEFAULT_SETTINGS } from './settings';

export interface MemoryRepository extends Repository {
  failNextWrite(): void;
}

/** A stand-in for tests of everything above storage. */
export function createMemoryRepository(): MemoryRepository {
  const bands = new Map<string, Band>();
  const sessions = new Map<string, WeaveSession>();
  let settings = DEFAULT_SETTINGS;
  let failing = false;

  const write = (change: () => void): void => {
    if (failing) {
      failing = false;
      throw new Error('The disk is full');
    }
    change();
  };

  return {
    failNextWrite: () => (failing = true),
    listBands: async () =>
      [...bands.values()].map(({ id, name, updatedAt }) => {
        return { id, name, updatedAt, wovenAt: sessions.get(id)?.updatedAt ?? null };
      }),
    getBand: async (id) => bands.get(id) ?? null,
    saveBand: async (band) => write(() => bands.set(band.id, band)),
    addBands: async (entries) =>
      write(() => {
        for (const { band, weave } of entries) {
          bands.set(band.id, band);
          if (weave) sessions.set(band.id, weave);
        }
      }),
    deleteBand: async (id) =>
      write(() => {
        bands.delete(id);
        sessions.delete(id);
      }),
    getSession: async (bandId) => sessions.get(bandId) ?? null,
    saveSession: async (session) =>
      write(() => {
        if (!bands.has(session.bandId)) throw new Error('A weave needs its band');
        sessions.set(session.bandId, session);
      }),
    deleteSession: async (bandId) => write(() => sessions.delete(bandId)),
    getSettings: () => settings,
    saveSettings: (next) => write(() => (settings = next)),
  };
}
