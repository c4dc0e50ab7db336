import { useIsFocused } from '@react-navigation/native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import pLimit from 'p-limit';
import { useEffect } from 'react';
import { keptAs } from '@/shared/failures/failureLog';

const TAG = 'in front';
const inTurn = pLimit(1);
// Counted, because one screen may take the tag before the screen that it covers lets go.
let holders = 0;

function changeHolders(by: 1 | -1): void {
  holders += by;
  void inTurn(async () => {
    // Android keeps a tag that was released with no activity, and then never sets the flag again.
    // A browser refuses to release a tag that is not held, which is no failure.
    await deactivateKeepAwake(TAG).catch(() => undefined);
    if (holders > 0) await activateKeepAwakeAsync(TAG).catch(keptAs('Keeping the screen on'));
  });
}

/** Keeps the phone's screen on while the screen that holds this is in front. */
export function KeepAwake(): null {
  const inFront = useIsFocused();
  useEffect(() => {
    if (!inFront) return;
    changeHolders(1);
    return () => changeHolders(-1);
  }, [inFront]);
  return null;
}
