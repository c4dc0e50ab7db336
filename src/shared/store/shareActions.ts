import pTimeout from 'p-timeout';
import { keepFailure } from '../failures/failureLog';
import { fileNameOf } from '../input/fileName';
import { files } from '../platform/files';
import { Refusal } from '../weaving/limits';
import { FILE_NOT_MADE } from '../words/fileWords';
import { toastShown } from './noticesSlice';
import type { Thunk } from './store';

const TYPES = { pdf: 'application/pdf', png: 'image/png', json: 'application/json' };
const PATIENCE_MS = 30_000;

export type FileKind = keyof typeof TYPES;

/** Lets the app draw and answer taps. Throws once the file is no longer wanted. */
export type Pause = () => Promise<void>;

/**
 * `make` gives the file in base64. The time limit is on making it, not on choosing where it goes.
 * Gives whether the weaver chose somewhere for it.
 */
export function shareFile(
  bandName: string,
  kind: FileKind,
  make: (pause: Pause) => Promise<string | undefined>,
  cancelled: () => boolean,
): Thunk<Promise<boolean>> {
  return async (dispatch) => {
    let failed = false;
    const pause: Pause = async () => {
      await new Promise((resume) => setTimeout(resume));
      if (failed || cancelled()) throw new Error('The file is no longer wanted');
    };
    try {
      const base64 = await pTimeout(make(pause), { milliseconds: PATIENCE_MS });
      if (cancelled()) return false;
      if (!base64) throw new Error('The file is empty');
      return await files.share(
        { name: fileNameOf(bandName, kind), type: TYPES[kind], base64 },
        cancelled,
      );
    } catch (error) {
      failed = true;
      if (cancelled()) return false;
      keepFailure(`Sharing “${bandName}”`, error);
      const text = error instanceof Refusal ? error.message : FILE_NOT_MADE;
      dispatch(toastShown({ text }));
      return false;
    }
  };
}
