import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Turn } from '@/shared/weaving/types';
import { TURN_WORDS } from '@/shared/words/counts';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';

/** How much a tile has room for. What it leaves out is in its name and in the pack's sheet. */
export type Detail = 'roomy' | 'compact' | 'least';

const WORDS_HEIGHTS = { roomy: 74, compact: 22, least: 16 };
const NARROW = 100;
const WIDE = 200;

interface Props {
  name: string;
  turn: Turn;
  /** Such as "changed" or "reversed". */
  note: string;
  cards: string;
  holes: string | null;
  ink: string;
  width: number;
  height: number;
  detail: Detail;
}

export const ArrowFace = memo(function ArrowFace(props: Props): ReactElement {
  const { name, turn, note, cards, holes, ink, width, height, detail } = props;
  const size = Math.min(height - WORDS_HEIGHTS[detail], width * (detail === 'least' ? 0.7 : 0.42));
  const arrow = <Icon name={turn === 'F' ? 'up' : 'down'} size={size} colour={ink} weight={3.4} />;
  const line = (text: string, preset: 'tag' | 'small'): ReactElement => (
    <Text preset={preset} colour={ink} numberOfLines={1} style={layout.centredText}>
      {text}
    </Text>
  );

  if (detail === 'roomy') {
    return (
      <>
        {line(note ? `${name} · ${note}` : name, 'tag')}
        <View style={styles.turn}>
          {arrow}
          <Text preset={width > WIDE ? 'large' : 'cell'} colour={ink}>
            {TURN_WORDS[turn]}
          </Text>
        </View>
        <Text preset="small" colour={ink} numberOfLines={2} style={layout.centredText}>
          {cards}
        </Text>
        {holes !== null && line(`Now: ${holes}`, 'small')}
      </>
    );
  }
  if (detail === 'least') {
    return (
      <>
        {arrow}
        {line(name, 'tag')}
      </>
    );
  }
  return (
    <>
      <View style={styles.turn}>
        {arrow}
        <View style={styles.beside}>
          {line(name, 'tag')}
          {/* A word, never the letter, which would read as hole B. */}
          {width >= NARROW && line(TURN_WORDS[turn], 'tag')}
        </View>
      </View>
      {line(cards, 'small')}
    </>
  );
});

const styles = StyleSheet.create({
  turn: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  beside: { flexShrink: 1 },
});
