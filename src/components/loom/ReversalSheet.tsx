import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, space } from '@/shared/theme/tokens';
import type { MotifEffect } from '@/shared/weaving/reversalEffect';
import type { Cloth } from '@/shared/weaving/stitches';
import type { Turn } from '@/shared/weaving/types';
import type { Reversal } from '@/shared/weaving/weaveTypes';
import { TURN_WORDS } from '@/shared/words/counts';
import { EFFECT_WORDS } from '@/shared/words/loomTwistWords';
import { rowHeightOf } from '../band/Strip';
import { TurnedBand } from '../band/TurnedBand';
import { Button } from '../ui/Button';
import { layout, useScreen } from '../ui/layout';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

const MOST_ROWS = 48;

interface Props {
  packName: string;
  reversal: Reversal;
  /** The arrow on the reversal's first pick. */
  turn: Turn;
  effect: MotifEffect;
  twist: string;
  asItIs: Cloth;
  reversed: Cloth;
  onApply: () => void;
  onCancel: () => void;
}

/** The coming picks, with and without the reversal. */
export function ReversalSheet(props: Props): ReactElement {
  const { packName, reversal, turn, effect, twist, asItIs, reversed } = props;
  const from = reversal.pick;
  const flips = reversal.kind === 'flip';
  const arrow = TURN_WORDS[turn].toLowerCase();
  const { width, height } = useScreen();
  const cell = Math.min(10, (width / 2 - space.l - space.m) / asItIs.cards.length);
  const rows = Math.min(MOST_ROWS, Math.floor((height * 0.38) / rowHeightOf(cell)));
  const newest = from + Math.ceil(rows * 0.6);
  return (
    <Sheet
      title={`${flips ? 'Flip' : 'Reverse'} ${packName}`}
      onCancel={props.onCancel}
      action={<Button kind="primary" title="Apply" onPress={props.onApply} />}
    >
      <View>
        <Text preset="strong" colour={effect === 'breaks' ? colours.caution : colours.ink}>
          {EFFECT_WORDS[effect]}
        </Text>
        <Text preset="note">
          {flips
            ? `Before pick ${from}, swing each card about its upright axis, so that it leans the other way. Its arrow stays ${arrow}.`
            : `From pick ${from} on, each of its turns is opposite. Pick ${from} becomes ${arrow}.`}{' '}
          {twist}
        </Text>
      </View>
      <View style={styles.pair}>
        {Object.entries({ 'As it is': asItIs, Reversed: reversed }).map(([title, cloth]) => (
          <View key={title} style={styles.band}>
            <Text preset="label">{title}</Text>
            <TurnedBand
              cloth={cloth}
              newest={newest}
              newestPick="top"
              rows={rows}
              cell={cell}
              name={`Coming picks, ${title.toLowerCase()}`}
              pointAt={from}
            />
          </View>
        ))}
      </View>
      <Text preset="caption" colour={colours.quiet} style={layout.centredText}>
        Picks go up. The pointer is at pick {from}.
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row' },
  band: { flex: 1, alignItems: 'center', gap: space.xs },
});
