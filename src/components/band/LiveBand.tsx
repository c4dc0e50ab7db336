import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/shared/theme/tokens';
import { clamp } from '@/shared/weaving/lists';
import type { Cloth } from '@/shared/weaving/stitches';
import { layout, useHeight, useScreen } from '../ui/layout';
import { cellFilling, rowHeightOf, Strip } from './Strip';
import { Tick } from './Tick';

const PICKS_WANTED = 14;
const HEIGHT = { least: 32, most: 168 };

interface Props {
  cloth: Cloth;
  width: number;
  height: number;
  /** A pick to point at and keep in view. */
  pick?: number;
}

/** As much of the band as fits a box, so that an edit shows at once and costs the same at any size. */
export function LiveBand({ cloth, width, height, pick }: Props): ReactElement {
  const widest = (width - 2 * space.m) / cloth.cards.length;
  const cell = Math.min(widest, clamp(cellFilling(height, PICKS_WANTED), 6, 10));
  const row = rowHeightOf(cell);
  const rows = Math.max(1, Math.floor(height / row));
  // Moves half a box at a time, so that the picture holds still while nearby turns are flipped.
  const step = Math.ceil(rows / 2);
  const first = 1 + Math.max(0, Math.floor(((pick ?? 1) - 1 - rows / 4) / step)) * step;
  const last = first + rows - 1;
  return (
    <View style={[layout.centre, { width, height }]}>
      <View role="img" accessible aria-label={`Live drawing, picks ${first} to ${last}`}>
        <Strip cloth={cloth} first={first} last={last} continues cell={cell} />
        {pick !== undefined && <Tick y={(last - pick + 0.5) * row} />}
      </View>
    </View>
  );
}

/** Takes the height that its neighbours leave, and gives way when that is too little to draw in. */
export function LiveBandInSpareRoom({ cloth }: { cloth: Cloth }): ReactElement {
  const { width } = useScreen();
  const [room, onLayout] = useHeight(0);
  return (
    <View onLayout={onLayout} style={styles.room}>
      {room >= HEIGHT.least && (
        <LiveBand cloth={cloth} width={width} height={Math.min(room, HEIGHT.most)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
});
