import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { range } from '@/shared/weaving/lists';
import type { Cloth } from '@/shared/weaving/stitches';
import type { Settings } from '@/shared/weaving/types';
import { rowHeightOf, Strip, stripAt } from './Strip';
import { Tick } from './Tick';

// Short strips, since Next redraws only the newest one.
const PICKS_A_STRIP = 8;

interface Props {
  cloth: Cloth;
  newest: number;
  newestPick: Settings['newestPick'];
  rows: number;
  cell: number;
  name: string;
  pointAt: number;
}

/**
 * The last rows up to a pick. To have the newest at the bottom, the band is turned half round:
 * flipping only the row order would mirror every stitch and wreck the motif.
 */
export function TurnedBand(props: Props): ReactElement {
  const { cloth, newest, newestPick, rows, cell, name, pointAt } = props;
  const turned = newestPick === 'bottom';
  const fromNewest = newest - pointAt + 0.5;
  const row = rowHeightOf(cell);
  const shown = Math.min(rows, newest);
  const stripOf = (pick: number): number => Math.floor((pick - 1) / PICKS_A_STRIP);
  const strips = range(stripOf(newest - shown + 1), stripOf(newest)).reverse();
  return (
    <View>
      <View
        role="img"
        accessible
        aria-label={name}
        style={[
          styles.band,
          turned && styles.turned,
          { width: cloth.cards.length * cell, height: shown * row },
        ]}
      >
        {strips.map((strip) => (
          <Strip key={strip} cloth={cloth} cell={cell} {...stripAt(strip, PICKS_A_STRIP, newest)} />
        ))}
      </View>
      <Tick y={(turned ? shown - fromNewest : fromNewest) * row} />
    </View>
  );
}

const styles = StyleSheet.create({
  band: { overflow: 'hidden' },
  turned: { transform: [{ rotate: '180deg' }] },
});
