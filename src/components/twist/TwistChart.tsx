import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { twistPlot } from '@/shared/drawing/twistChart';
import { colours, space } from '@/shared/theme/tokens';
import { range } from '@/shared/weaving/lists';
import { runningTurns } from '@/shared/weaving/turns';
import { QUARTERS_PER_TURN, type PackTwist } from '@/shared/weaving/twist';
import type { Pack } from '@/shared/weaving/types';
import { fullTurns } from '@/shared/words/counts';
import { useScreen } from '../ui/layout';
import { Text } from '../ui/Text';

const HEIGHT = 150;
const AXIS_WIDTH = 30;
const MOST_REPEAT_LINES = 24;
const LABEL_HEIGHT = 15;

interface Props {
  pack: Pack;
  twist: PackTwist;
  limit: number;
}

export function TwistChart({ pack, twist, limit }: Props): ReactElement {
  const width = useScreen().width - 2 * space.l - AXIS_WIDTH;
  const plot = twistPlot(pack, twist, limit, { width, height: HEIGHT });
  const { x, y, repeats, lastPick } = plot;
  const { picks, countAt } = runningTurns(pack);
  const edge = limit * QUARTERS_PER_TURN;
  const across = (quarters: number): string => `M0 ${y(quarters)}H${width}`;
  const repeatEnds = range(1, repeats <= MOST_REPEAT_LINES ? repeats - 1 : 1);
  const over = pack.onSwivels ? null : twist.firstPickOver;
  const roomForZero = y(0) - y(edge) >= LABEL_HEIGHT;
  const levels = roomForZero ? [edge, 0, -edge] : [twist.net < 0 ? -edge : edge];

  return (
    <View
      role="img"
      accessible
      aria-label={`Chart of twist against pick over ${repeats} repeats, with the limit at ${limit} turns`}
      style={styles.chart}
    >
      <Svg aria-hidden width={width} height={HEIGHT}>
        <Rect width={width} height={HEIGHT} fill={colours.dangerWash} />
        <Rect y={y(edge)} width={width} height={y(-edge) - y(edge)} fill={colours.paper} />
        <Path
          d={across(0) + repeatEnds.map((repeat) => `M${x(repeat * picks)} 0V${HEIGHT}`).join('')}
          stroke={colours.line}
        />
        <Path d={across(edge) + across(-edge)} stroke={colours.danger} strokeDasharray="5 4" />
        <Path d={plot.later} stroke={pack.displayHex} strokeWidth={1.5} {...LINE} />
        <Path d={plot.first} stroke={pack.displayHex} strokeWidth={3.5} {...LINE} />
        {over !== null && (
          <Circle
            cx={x(over)}
            cy={y(countAt(over))}
            r={5}
            fill={colours.danger}
            stroke={colours.paper}
            strokeWidth={1.5}
          />
        )}
      </Svg>
      {levels.map((level) => (
        <Text
          key={level}
          preset="small"
          colour={level === 0 ? colours.quiet : colours.danger}
          style={[styles.level, { top: y(level) - LABEL_HEIGHT / 2 }]}
        >
          {fullTurns(level)}
        </Text>
      ))}
      <View style={styles.legend}>
        <Text preset="small" colour={colours.quiet}>
          Thick line: the first repeat
        </Text>
        <Text preset="small" colour={colours.quiet}>
          pick {lastPick}
        </Text>
      </View>
    </View>
  );
}

const LINE = { fill: 'none', strokeLinejoin: 'round', strokeLinecap: 'round' } as const;

const styles = StyleSheet.create({
  chart: { paddingLeft: AXIS_WIDTH, gap: space.xs },
  level: { position: 'absolute', left: 0, width: AXIS_WIDTH - 6, textAlign: 'right' },
  legend: { flexDirection: 'row', justifyContent: 'space-between' },
});
