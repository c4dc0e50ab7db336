import { useState, type ReactElement } from 'react';
import { BandList } from '@/components/band/BandList';
import { Button } from '@/components/ui/Button';
import { Message } from '@/components/ui/Message';
import { Overlay } from '@/components/ui/Overlay';
import { Screen } from '@/components/ui/Screen';
import { createBand } from '@/shared/store/bandActions';
import { selectBandIds } from '@/shared/store/selectors';
import { useStack } from '../navigation';
import { useAppDispatch, useSelectorInFront } from '../storeHooks';
import { BandMenu } from './BandMenu';
import { BandRow } from './BandRow';
import { NewBandSheet } from './NewBandSheet';

export function BandsScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const stack = useStack();
  const bandIds = useSelectorInFront(selectBandIds);
  const [creating, setCreating] = useState(false);
  const [menuFor, setMenuFor] = useState<string | null>(null);
  const newBand = (
    <Button kind="primary" icon="plus" title="New band" onPress={() => setCreating(true)} />
  );

  return (
    <Screen title="Bands" actions={bandIds.length > 0 && newBand}>
      {bandIds.length > 0 ? (
        <BandList
          bandIds={bandIds}
          renderBand={(id) => <BandRow bandId={id} onMenu={setMenuFor} />}
        />
      ) : (
        <Message
          icon="band"
          title="No bands yet"
          text="Thread the cards, write the turning, then weave it pick by pick."
        >
          {newBand}
        </Message>
      )}
      {creating && (
        <Overlay onClose={() => setCreating(false)}>
          <NewBandSheet
            onCreate={(name, cards, hexes) => {
              setCreating(false);
              stack.navigate('Editor', { bandId: dispatch(createBand(name, cards, hexes)) });
            }}
          />
        </Overlay>
      )}
      {menuFor !== null && <BandMenu bandId={menuFor} onClose={() => setMenuFor(null)} />}
    </Screen>
  );
}
