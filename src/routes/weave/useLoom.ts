import { useMemo } from 'react';
import { loomOf, type Loom } from '@/shared/weaving/loom';
import type { Ahead } from '@/shared/weaving/loomTwist';
import { placeOf, resumeSession } from '@/shared/weaving/session';
import type { Band, Settings } from '@/shared/weaving/types';
import type { LoomView, WeaveSession } from '@/shared/weaving/weaveTypes';
import { useAppSelector, useBand } from '../storeHooks';

const BY_PACK_UP_TO = 4;

export interface AtLoom {
  band: Band;
  /** As it was last stored, and as it goes on with today's band. */
  stored: WeaveSession;
  session: WeaveSession;
  loom: Loom;
  ahead: Ahead;
  view: LoomView;
  newestPick: Settings['newestPick'];
}

export function useLoom(stored: WeaveSession): AtLoom {
  const band = useBand(stored.bandId);
  const { twistLimit: limitTurns, newestPick } = useAppSelector((state) => state.settings);
  const { design } = band;
  const session = useMemo(
    () => resumeSession(stored, band, limitTurns),
    [stored, band, limitTurns],
  );
  const { history } = session;
  const loom = useMemo(() => loomOf(design, history), [design, history]);
  return {
    band,
    stored,
    session,
    loom,
    ahead: { pick: placeOf(session), lastPick: session.totalPicks ?? Infinity, limitTurns },
    view: session.view ?? (design.packs.length > BY_PACK_UP_TO ? 'card' : 'pack'),
    newestPick,
  };
}
