import { useIsFocused } from '@react-navigation/native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import pLimit from 'p-limit';
import { useEffect } from 'react';

const TAG = 'in front';
const inTurn = pLimit(1);
// Counted, because one screen may take the tag before the screen that it covers lets go.
let holders = 0;

function changeHolders(by: 1 | -1): void {
  holders += by;
  // A refusal only lets the screen sleep, as it does in every other app.
  const ignore = (): void => {};
  void inTurn(async () => {
    // Android keeps a tag that was released with no activity, and then never sets the flag again.
    await deactivateKeepAwake(TAG).catch(ignore);
    if (holders > 0) await activateKeepAwakeAsync(TAG).catch(ignore);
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
