import type { Band, Settings } from '../weaving/types';
import type { WeaveSession } from '../weaving/weaveTypes';

export interface Entry {
  band: Band;
  weave?: WeaveSession;
}

/** What a backup could not read, and so does not hold. */
export interface Gap {
  name: string;
  part: 'band' | 'weave';
}

/** What a file gives, whatever its format. Every band in it has passed the validator. */
export interface Contents {
  kind: 'band' | 'backup' | 'draft';
  entries: Entry[];
  settings?: Settings;
  /** A sentence for each thing that did not come through as the file has it. */
  cautions: string[];
}
