import { memo, type ReactElement } from 'react';
import { BandCard } from '@/components/band/BandCard';
import { BandList } from '@/components/band/BandList';
import { Button } from '@/components/ui/Button';
import { Message } from '@/components/ui/Message';
import { Screen } from '@/components/ui/Screen';
import { loadBand } from '@/shared/store/bandActions';
import { selectWeaveIds } from '@/shared/store/selectors';
import { placeOnBand, totalPicksOf } from '@/shared/weaving/session';
import { pickOfTotal } from '@/shared/words/loomWords';
import { useStack } from '../navigation';
import { useAppDispatch, useListedBand, useSelectorInFront } from '../storeHooks';
import { useOpenLoom } from './useOpenLoom';

const WeaveRow = memo(function WeaveRow({ bandId }: { bandId: string }) {
  const dispatch = useAppDispatch();
  const openLoom = useOpenLoom(bandId);
  const { name, band, session, unreadable } = useListedBand(bandId);
  if (band && session) {
    const place = pickOfTotal(placeOnBand(session, band), totalPicksOf(band, session));
    return (
      <BandCard
        design={band.design}
        title={`Continue ${place}`}
        lines={session.unweaving ? [name, 'Opens in Unweave, where you left it'] : [name]}
        onPress={openLoom}
      />
    );
  }
  return (
    <BandCard
      title={name}
      lines={unreadable ? ['This weave could not be read. Tap to try again.'] : []}
      onPress={() => dispatch(loadBand(bandId))}
    />
  );
});

export function WeavesScreen(): ReactElement {
  const stack = useStack();
  const bandIds = useSelectorInFront(selectWeaveIds);
  return (
    <Screen title="Weave">
      {bandIds.length > 0 ? (
        <BandList bandIds={bandIds} renderBand={(id) => <WeaveRow bandId={id} />} />
      ) : (
        <Message
          icon="card"
          title="Nothing on the loom"
          text="Open a band and start weaving from its Preview. Your place is kept here."
        >
          <Button
            kind="primary"
            title="Start from a band"
            onPress={() => stack.navigate('Tabs', { screen: 'Bands' })}
          />
        </Message>
      )}
    </Screen>
  );
}
