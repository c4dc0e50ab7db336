import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { bandScene, CELL } from '@/shared/drawing/scene';
import type { Cloth } from '@/shared/weaving/stitches';
import { SceneLayers } from './SceneLayers';

/** Long bands are cut into strips, because Android keeps a full-size bitmap for each Svg. */
export function stripAt(index: number, picks: number, end: number): Omit<Props, 'cloth' | 'cell'> {
  const last = Math.min(end, (index + 1) * picks);
  return { first: index * picks + 1, last, continues: last < end };
}

/** In whole points, or quarters for tiny rows, so that strips meet without a seam. */
export function rowHeightOf(cell: number): number {
  const exact = (cell * CELL.height) / CELL.width;
  return exact >= 5 ? Math.floor(exact) : Math.floor(exact * 4) / 4;
}

/** The card width at which so many picks fill a height. */
export function cellFilling(height: number, picks: number): number {
  return (height * CELL.width) / (picks * CELL.height);
}

interface Props {
  cloth: Cloth;
  first: number;
  last: number;
  /** Whether the band goes on after the last pick, so that the next stitches reach in. */
  continues: boolean;
  cell: number;
  creased?: boolean;
}

export const Strip = memo(function Strip(props: Props): ReactElement {
  const { cloth, first, last, continues, cell, creased } = props;
  const scene = bandScene(cloth, first, last, continues ? last + 1 : last);
  return (
    // The view has the size, because on a phone an Svg cuts its own down to whole points.
    <View
      style={{ width: cloth.cards.length * cell, height: (last - first + 1) * rowHeightOf(cell) }}
    >
      <Svg
        aria-hidden
        width="100%"
        height="100%"
        viewBox={`0 0 ${scene.width} ${scene.height}`}
        preserveAspectRatio="none"
      >
        <SceneLayers scene={scene} cell={cell} creased={creased} />
      </Svg>
    </View>
  );
});
