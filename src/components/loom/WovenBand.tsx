import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, space } from '@/shared/theme/tokens';
import { clamp } from '@/shared/weaving/lists';
import type { Cloth } from '@/shared/weaving/stitches';
import { counted } from '@/shared/words/counts';
import { cellFilling, rowHeightOf } from '../band/Strip';
import { TurnedBand } from '../band/TurnedBand';
import { layout, useHeight, useScreen } from '../ui/layout';
import { Text } from '../ui/Text';

const FELL_HEIGHT = 18;
const PICKS_WANTED = 16;

export function WovenBand({ cloth, pick }: { cloth: Cloth; pick: number }): ReactElement {
  const { width, height: screenHeight } = useScreen();
  const [height, onLayout] = useHeight(screenHeight / 6);
  const cards = cloth.cards.length;
  // From the screen's height and not this box's, so that a note above does not rescale the band.
  const wanted = clamp(cellFilling(screenHeight - 530, PICKS_WANTED), 8, 16);
  const cell = Math.min(wanted, (width - 2 * space.l) / cards);
  const row = rowHeightOf(cell);
  const rows = Math.max(1, Math.floor((height - FELL_HEIGHT) / row));
  return (
    <View onLayout={onLayout} style={styles.stage}>
      <View>
        <TurnedBand
          cloth={cloth}
          newest={pick}
          rows={rows}
          cell={cell}
          name={`Woven band, ${counted(pick, 'row')}`}
          pointAt={pick}
        />
        <View style={[styles.current, { height: row + 4 }]} />
      </View>
      <View accessible style={[styles.fell, { width: Math.max(cards * cell + space.l, 120) }]}>
        <Text preset="small" colour={colours.quiet}>
          Card {cards}
        </Text>
        <Text preset="small" colour={colours.quiet}>
          Card 1
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    overflow: 'hidden',
  },
  current: {
    ...layout.untouchable,
    position: 'absolute',
    left: -2,
    right: -2,
    bottom: -2,
    borderWidth: 2,
    borderColor: colours.ink,
  },
  fell: {
    height: FELL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
});
