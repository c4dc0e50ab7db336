import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, space } from '@/shared/theme/tokens';
import type { Cloth } from '@/shared/weaving/stitches';
import type { Turn } from '@/shared/weaving/types';
import { TURN_WORDS } from '@/shared/words/counts';
import { rowHeightOf } from '../band/Strip';
import { TurnedBand } from '../band/TurnedBand';
import { Button } from '../ui/Button';
import { layout, useScreen } from '../ui/layout';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

const MOST_ROWS = 48;

interface Props {
  packName: string;
  from: number;
  turn: Turn;
  asItIs: Cloth;
  reversed: Cloth;
  onApply: () => void;
  onCancel: () => void;
}

/** The coming picks, with and without the reversal, the way up that the weave screen has them. */
export function ReversalSheet(props: Props): ReactElement {
  const { packName, from, turn, asItIs, reversed, onApply, onCancel } = props;
  const { width, height } = useScreen();
  const cell = Math.min(10, (width / 2 - space.l - space.m) / asItIs.cards.length);
  const rows = Math.min(MOST_ROWS, Math.floor((height * 0.42) / rowHeightOf(cell)));
  const newest = from + Math.ceil(rows * 0.6);
  return (
    <Sheet
      title={`Reverse ${packName}`}
      onCancel={onCancel}
      action={<Button kind="primary" title="Apply" onPress={onApply} />}
    >
      <Text>
        From pick {from} on, each of its turns is opposite. Pick {from} becomes{' '}
        {TURN_WORDS[turn].toLowerCase()}.
      </Text>
      <View style={styles.pair}>
        {Object.entries({ 'As it is': asItIs, Reversed: reversed }).map(([title, cloth]) => (
          <View key={title} style={styles.band}>
            <Text preset="label">{title}</Text>
            <TurnedBand
              cloth={cloth}
              newest={newest}
              rows={rows}
              cell={cell}
              name={`Coming picks, ${title.toLowerCase()}`}
              pointAt={from}
            />
          </View>
        ))}
      </View>
      <Text preset="caption" colour={colours.quiet} style={layout.centredText}>
        The pointer is at pick {from}; later picks are below it.
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row' },
  band: { flex: 1, alignItems: 'center', gap: space.xs },
});
