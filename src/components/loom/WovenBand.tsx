import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, space, TARGET } from '@/shared/theme/tokens';
import { clamp } from '@/shared/weaving/lists';
import type { Cloth } from '@/shared/weaving/stitches';
import type { Settings } from '@/shared/weaving/types';
import { counted } from '@/shared/words/counts';
import { cellFilling, rowHeightOf } from '../band/Strip';
import { TurnedBand } from '../band/TurnedBand';
import { Icon } from '../ui/Icon';
import { layout, useHeight, useScreen } from '../ui/layout';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';

const FELL_HEIGHT = 18;
const PICKS_WANTED = 60;

export const AS_I_SEE_IT = 'Show the band as I see it';

interface Props {
  cloth: Cloth;
  pick: number;
  newestPick: Settings['newestPick'];
  onTurn?: () => void;
  /** Fills the room that the band has not grown into. */
  children?: ReactNode;
}

export function WovenBand({ cloth, pick, newestPick, onTurn, children }: Props): ReactElement {
  const screen = useScreen();
  const [height, onLayout] = useHeight(screen.height / 6);
  const cards = cloth.cards.length;
  // From the window and not this box, so that a note above does not rescale the band.
  const wanted = clamp(cellFilling(screen.height, PICKS_WANTED), 8, 16);
  const cell = Math.min(wanted, (screen.width - 2 * (space.m + TARGET)) / cards);
  const row = rowHeightOf(cell);
  const rows = Math.floor((height - FELL_HEIGHT - 2) / row);
  const asSeen = newestPick === 'top';
  const edges = asSeen ? [1, cards] : [cards, 1];
  return (
    <View onLayout={onLayout} style={[styles.stage, asSeen && styles.asSeen]}>
      {children}
      <View style={[styles.band, asSeen && styles.asSeen, rows < 1 && styles.noRoom]}>
        <View>
          <TurnedBand
            cloth={cloth}
            newest={pick}
            newestPick={newestPick}
            rows={Math.max(1, rows)}
            cell={cell}
            name={`Woven band, ${counted(pick, 'row')}`}
            pointAt={pick}
          />
          <View style={[styles.current, { height: row + 4, [newestPick]: -2 }]} />
        </View>
        <View accessible style={[styles.fell, { width: Math.max(cards * cell, 120) }]}>
          {edges.map((number) => (
            <Text key={number} preset="small" colour={colours.quiet}>
              Card {number}
            </Text>
          ))}
        </View>
      </View>
      {onTurn && height >= TARGET && !children && (
        <Tap
          role="switch"
          aria-label={AS_I_SEE_IT}
          aria-checked={asSeen}
          onPress={onTurn}
          style={styles.turn}
        >
          <Icon name="turnRound" colour={colours.quiet} />
        </Tap>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  band: { alignItems: 'center', paddingVertical: 1 },
  asSeen: { flexDirection: 'column-reverse' },
  noRoom: { opacity: 0 },
  current: {
    ...layout.untouchable,
    position: 'absolute',
    left: -2,
    right: -2,
    borderWidth: 2,
    borderColor: colours.ink,
  },
  fell: { ...layout.row, height: FELL_HEIGHT, justifyContent: 'space-between' },
  turn: {
    ...layout.centre,
    position: 'absolute',
    right: 0,
    bottom: 0,
    width: TARGET,
    height: TARGET,
  },
});
