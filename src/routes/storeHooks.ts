import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { loadBand } from '@/shared/store/bandActions';
import type { Dispatch, State } from '@/shared/store/store';
import type { Band } from '@/shared/weaving/types';
import type { WeaveSession } from '@/shared/weaving/weaveTypes';

export const useAppDispatch = useDispatch.withTypes<Dispatch>();
export const useAppSelector = useSelector.withTypes<State>();

/** Covered screens stay mounted. This holds them still, so that a tap redraws only the one in front. */
export function useSelectorInFront<T>(select: (state: State) => T): T {
  const inFront = useIsFocused();
  return useAppSelector(select, inFront ? shallowEqual : () => true);
}

/** For screens that are only opened on a band that has been read. */
export function useBand(bandId: string): Band {
  return useSelectorInFront((state) => state.library.bands[bandId]!);
}

interface ListedBand {
  name: string;
  band?: Band;
  session?: WeaveSession;
  unreadable?: 'band' | 'weave';
}

/** For list rows, which read their band when they come into view. */
export function useListedBand(bandId: string): ListedBand {
  const dispatch = useAppDispatch();
  useEffect(() => {
    void dispatch(loadBand(bandId));
  }, [bandId, dispatch]);
  return useSelectorInFront(({ library }) => ({
    name: library.summaries[bandId]?.name ?? '',
    band: library.bands[bandId],
    session: library.sessions[bandId],
    unreadable: library.unreadable[bandId],
  }));
}
