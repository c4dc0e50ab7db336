import type { ReactElement } from 'react';
import type { WeaveSession } from '@/shared/weaving/weaveTypes';
import { KeepAwake } from '../KeepAwake';
import type { ScreenProps } from '../navigation';
import { useAppSelector } from '../storeHooks';
import { Unweaving } from './Unweaving';
import { useLoom } from './useLoom';
import { Weaving } from './Weaving';

function OnTheLoom({ stored }: { stored: WeaveSession }): ReactElement {
  const atLoom = useLoom(stored);
  return (
    <>
      <KeepAwake />
      {stored.unweaving && atLoom.ahead.pick > 1 ? (
        <Unweaving {...atLoom} />
      ) : (
        <Weaving {...atLoom} />
      )}
    </>
  );
}

export function LoomScreen({ route }: ScreenProps<'Loom'>): ReactElement | null {
  const stored = useAppSelector((state) => state.library.sessions[route.params.bandId]);
  // Finish ends the session while this screen is still sliding away.
  return stored ? <OnTheLoom stored={stored} /> : null;
}
