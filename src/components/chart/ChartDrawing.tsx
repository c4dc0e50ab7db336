import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { creaseOf } from '@/shared/drawing/shades';
import { CHART_CELL, chartPaths, type ChartColumn } from '@/shared/drawing/turnChart';
import { colours, radius } from '@/shared/theme/tokens';
import type { Block } from '@/shared/weaving/runs';
import { picksPerRepeat } from '@/shared/weaving/turns';
import type { Design } from '@/shared/weaving/types';
import { layout } from '../ui/layout';

interface Props {
  design: Design;
  columns: ChartColumn[];
  shown: Block;
  outlined: Block | null;
  size: number;
}

/** The part of the chart that is near the view, in its place among all the cells. */
export function ChartDrawing({ design, columns, shown, outlined, size }: Props): ReactElement {
  const { back, rules, over, stitchesByColour } = chartPaths(design, columns, shown);
  const boxOf = ({ cards, picks }: Block): ViewStyle & { width: number; height: number } => ({
    left: cards.first * size,
    top: (picksPerRepeat(design) - 1 - picks.last) * size,
    width: (cards.last - cards.first + 1) * size,
    height: (picks.last - picks.first + 1) * size,
  });
  const box = boxOf(shown);
  const point = CHART_CELL / size;
  return (
    <>
      <View style={[styles.drawing, box]}>
        <Svg
          aria-hidden
          width="100%"
          height="100%"
          viewBox={`0 0 ${box.width * point} ${box.height * point}`}
        >
          <Path d={back} fill={colours.backTurn} />
          <Path d={rules} stroke={colours.outline} strokeOpacity={0.35} strokeWidth={point} />
          {design.palette.map(({ id, hex }) => (
            <Path
              key={id}
              d={stitchesByColour[id] ?? ''}
              fill={hex}
              stroke={creaseOf(hex)}
              strokeWidth={point}
              strokeLinejoin="bevel"
            />
          ))}
          <Path d={over} fill={colours.danger} />
        </Svg>
      </View>
      {outlined && <View style={[styles.outline, boxOf(outlined)]} />}
    </>
  );
}

const styles = StyleSheet.create({
  drawing: { ...layout.untouchable, position: 'absolute', backgroundColor: colours.paper },
  outline: {
    ...layout.untouchable,
    position: 'absolute',
    borderWidth: 2,
    borderColor: colours.ink,
    borderRadius: radius.cell,
  },
});
