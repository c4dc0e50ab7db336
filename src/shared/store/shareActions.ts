import pTimeout from 'p-timeout';
import { fileNameOf } from '../input/fileName';
import { files } from '../platform/files';
import { toastShown } from './noticesSlice';
import type { Thunk } from './store';

const TYPES = { pdf: 'application/pdf', png: 'image/png' };
const PATIENCE_MS = 30_000;

export type FileKind = keyof typeof TYPES;

/** `make` gives the file in base64. The time limit is on making it, not on choosing where it goes. */
export function shareFile(
  bandName: string,
  kind: FileKind,
  make: () => Promise<string | undefined>,
): Thunk<Promise<void>> {
  return async (dispatch) => {
    try {
      const base64 = await pTimeout(make(), { milliseconds: PATIENCE_MS });
      if (!base64) throw new Error('The file is empty');
      await files.share({ name: fileNameOf(bandName, kind), type: TYPES[kind], base64 });
    } catch {
      dispatch(toastShown({ text: 'Could not create file, try again' }));
    }
  };
}
