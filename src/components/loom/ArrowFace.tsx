import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Turn } from '@/shared/weaving/types';
import { cardsPhrase, runsOf, shortPackName, TURN_WORDS } from '@/shared/words/counts';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';

/** How much a tile has room for. What it leaves out is in its name and in the pack's sheet. */
export type Detail = 'roomy' | 'compact' | 'least';

const WORDS_HEIGHTS = { roomy: 74, compact: 18, least: 2 };
const NARROW = 100;
const WIDE = 200;

interface Props {
  name: string;
  turn: Turn;
  changed: boolean;
  cards: number[];
  holes: string;
  ink: string;
  width: number;
  height: number;
  detail: Detail;
}

export const ArrowFace = memo(function ArrowFace(props: Props): ReactElement {
  const { name, turn, changed, cards, holes, ink, width, height, detail } = props;
  const size = Math.min(height - WORDS_HEIGHTS[detail], width * (width < NARROW ? 0.55 : 0.48));
  const arrow = <Icon name={turn === 'F' ? 'up' : 'down'} size={size} colour={ink} weight={3.4} />;

  if (detail === 'roomy') {
    return (
      <>
        <Text preset="tag" colour={ink} numberOfLines={1}>
          {changed ? `${name} · changed` : name}
        </Text>
        <View style={styles.turn}>
          {arrow}
          <View>
            <Text preset={width > WIDE ? 'large' : 'cell'} colour={ink}>
              {TURN_WORDS[turn]}
            </Text>
            <Text preset="small" colour={ink}>
              On top
            </Text>
            <Text preset="large" colour={ink}>
              {holes}
            </Text>
          </View>
        </View>
        <Text preset="small" colour={ink} numberOfLines={2} style={layout.centredText}>
          {cardsPhrase(cards)}
        </Text>
      </>
    );
  }
  return (
    <>
      <View style={styles.turn}>
        {arrow}
        <View style={styles.beside}>
          <Text preset="tag" colour={ink} numberOfLines={1}>
            {shortPackName(name, detail === 'least' ? '' : 'P')}
          </Text>
          {/* A word, never the letter: beside the holes, B would read as hole B. */}
          {width >= NARROW && height > 66 && (
            <Text preset="tag" colour={ink}>
              {TURN_WORDS[turn]}
            </Text>
          )}
          {detail === 'compact' && (
            <Text preset="small" colour={ink} numberOfLines={1}>
              {holes}
            </Text>
          )}
        </View>
      </View>
      {detail === 'compact' && (
        <Text preset="small" colour={ink} numberOfLines={1}>
          {runsOf(cards).replaceAll(' ', width < NARROW ? '' : ' ')}
        </Text>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  turn: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  beside: { flexShrink: 1 },
});
