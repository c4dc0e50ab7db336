import type { Entry } from '../files/contents';
import type { Band, Settings } from '../weaving/types';
import type { WeaveSession } from '../weaving/weaveTypes';

/** Enough to order the lists. A row reads its whole band when it comes into view. */
export interface BandSummary {
  id: string;
  name: string;
  updatedAt: string;
  /** When its weave last moved, or null if it has none. */
  wovenAt: string | null;
}

export interface Repository {
  listBands(): Promise<BandSummary[]>;
  getBand(id: string): Promise<Band | null>;
  saveBand(band: Band): Promise<void>;
  /** New bands with their weaves: all of them or, after a failure or a kill, none. */
  addBands(entries: Entry[]): Promise<void>;
  /** Takes the band's weave with it. */
  deleteBand(id: string): Promise<void>;
  getSession(bandId: string): Promise<WeaveSession | null>;
  saveSession(session: WeaveSession): Promise<void>;
  deleteSession(bandId: string): Promise<void>;
  getSettings(): Settings;
  saveSettings(settings: Settings): void;
}
