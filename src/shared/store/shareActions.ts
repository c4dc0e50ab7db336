import pTimeout from 'p-timeout';
import { keepFailure } from '../failures/failureLog';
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
  cancelled: () => boolean,
): Thunk<Promise<void>> {
  return async (dispatch) => {
    try {
      const base64 = await pTimeout(make(), { milliseconds: PATIENCE_MS });
      if (cancelled()) return;
      if (!base64) throw new Error('The file is empty');
      await files.share({ name: fileNameOf(bandName, kind), type: TYPES[kind], base64 });
    } catch (error) {
      keepFailure(`Sharing “${bandName}”`, error);
      if (!cancelled()) dispatch(toastShown({ text: 'Could not create file, try again' }));
    }
  };
}
