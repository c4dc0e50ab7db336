import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BandList } from '@/components/band/BandList';
import { Button, IconButton } from '@/components/ui/Button';
import { layout } from '@/components/ui/layout';
import { Message } from '@/components/ui/Message';
import { Overlay } from '@/components/ui/Overlay';
import { Screen } from '@/components/ui/Screen';
import type { Draft } from '@/shared/examples/drafting';
import { createBand, createFromExample } from '@/shared/store/bandActions';
import { selectBandIds } from '@/shared/store/selectors';
import { space } from '@/shared/theme/tokens';
import { useStack } from '../navigation';
import { useAppDispatch, useSelectorInFront } from '../storeHooks';
import { BandMenu } from './BandMenu';
import { BandRow } from './BandRow';
import { ExampleSheet } from './ExampleSheet';
import { NewBandSheet } from './NewBandSheet';
import { OpeningNote, useOpening } from './Opening';

export function BandsScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const stack = useStack();
  const bandIds = useSelectorInFront(selectBandIds);
  const [sheet, setSheet] = useState<'new' | 'examples' | null>(null);
  const [menuFor, setMenuFor] = useState<string | null>(null);
  const opening = useOpening();
  const opener = { onPress: opening.start, disabled: opening.working };
  const close = (): void => setSheet(null);
  const edit = (bandId: string): void => {
    close();
    stack.navigate('Editor', { bandId });
  };
  const editExample = (example: Draft, name?: string): void =>
    edit(dispatch(createFromExample(example, name)));
  const newBand = (
    <Button kind="primary" icon="plus" title="New band" onPress={() => setSheet('new')} />
  );

  const actions = (
    <View style={layout.row}>
      <IconButton icon="folder" name="Open a file" {...opener} />
      {newBand}
    </View>
  );

  return (
    <Screen title="Bands" actions={bandIds.length > 0 && actions}>
      <OpeningNote opening={opening} />
      {bandIds.length > 0 ? (
        <BandList
          bandIds={bandIds}
          renderBand={(id) => <BandRow bandId={id} onMenu={setMenuFor} />}
        />
      ) : (
        <Message
          icon="band"
          title="No bands yet"
          text="Design a tablet-woven band, then weave it pick by pick."
        >
          <View style={styles.waysIn}>
            {newBand}
            <Button title="Start from an example" onPress={() => setSheet('examples')} />
            <Button title="Open a file" {...opener} />
          </View>
        </Message>
      )}
      {sheet && (
        <Overlay onClose={close}>
          {sheet === 'new' ? (
            <NewBandSheet
              onCreate={(name, cards, hexes) => edit(dispatch(createBand(name, cards, hexes)))}
              onExample={editExample}
            />
          ) : (
            <ExampleSheet onChoose={editExample} onCancel={close} />
          )}
        </Overlay>
      )}
      {menuFor !== null && <BandMenu bandId={menuFor} onClose={() => setMenuFor(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ waysIn: { gap: space.s, marginTop: space.s } });
