import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { twistCurve, twistPlot } from '@/shared/drawing/twistChart';
import { colours, space } from '@/shared/theme/tokens';
import type { Forecast } from '@/shared/weaving/forecast';
import { QUARTERS_PER_TURN } from '@/shared/weaving/twist';
import { fullTurns } from '@/shared/words/counts';
import { useScreen } from '../ui/layout';
import { Text } from '../ui/Text';

const HEIGHT = 112;
const AXIS_WIDTH = 30;
const LABEL_HEIGHT = 15;
const LEGENDS = {
  written: 'Thick line: the first repeat',
  planned: 'With Reverse for me',
  swivels: 'The swivels keep it at 0',
};

interface Props {
  forecast: Forecast;
  packIndex: number;
}

export function TwistChart({ forecast, packIndex }: Props): ReactElement {
  const { limitTurns } = forecast;
  const { pack, net } = forecast.packs[packIndex];
  const width = useScreen().width - 2 * space.l - AXIS_WIDTH;
  const curve = twistCurve(forecast, packIndex);
  const { kind, from, to, twistAt, rules, overAt } = curve;
  const { x, y, thick, thin } = twistPlot(curve, limitTurns, { width, height: HEIGHT });
  const edge = limitTurns * QUARTERS_PER_TURN;
  const across = (quarters: number): string => `M0 ${y(quarters)}H${width}`;
  const roomForZero = y(0) - y(edge) >= LABEL_HEIGHT;
  const levels = roomForZero ? [edge, 0, -edge] : [net < 0 ? -edge : edge];

  return (
    <View
      role="img"
      accessible
      aria-label={`Chart of twist against pick, up to pick ${to}, with the limit at ${limitTurns} turns. ${LEGENDS[kind]}`}
      style={styles.chart}
    >
      <Svg aria-hidden width={width} height={HEIGHT}>
        <Rect width={width} height={HEIGHT} fill={colours.dangerWash} />
        <Rect y={y(edge)} width={width} height={y(-edge) - y(edge)} fill={colours.paper} />
        <Path
          d={across(0) + rules.map((pick) => `M${x(pick)} 0V${HEIGHT}`).join('')}
          stroke={colours.line}
        />
        <Path d={across(edge) + across(-edge)} stroke={colours.danger} strokeDasharray="5 4" />
        <Path d={thin} stroke={pack.displayHex} strokeWidth={1.5} {...LINE} />
        <Path d={thick} stroke={pack.displayHex} strokeWidth={3.5} {...LINE} />
        {overAt !== null && (
          <Circle
            cx={x(overAt)}
            cy={y(twistAt(overAt))}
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
          {LEGENDS[kind]}
        </Text>
        <Text preset="small" colour={colours.quiet}>
          picks {from + 1}–{to}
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
