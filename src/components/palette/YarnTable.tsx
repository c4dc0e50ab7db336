import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, space } from '@/shared/theme/tokens';
import type { Units } from '@/shared/weaving/types';
import type { WarpSlip } from '@/shared/weaving/warp';
import { colourName, counted } from '@/shared/words/counts';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';
import { YarnDot } from './Swatch';

export function YarnTable({ slip, units }: { slip: WarpSlip; units: Units }): ReactElement {
  return (
    <View style={layout.panel}>
      <View accessible style={styles.row}>
        <Text preset="label" style={layout.fill}>
          Length per thread
        </Text>
        <Text preset="heading">{`${slip.threadLength} ${units}`}</Text>
      </View>
      {slip.colours.map(({ colour, number, threads, total }) => (
        <View key={colour.id} accessible style={[styles.row, styles.ruled]}>
          <YarnDot hex={colour.hex} />
          <View style={layout.fill}>
            <Text preset="label">{colourName(colour, number)}</Text>
            <Text preset="caption" colour={colours.quiet}>
              {counted(threads, 'thread')}
            </Text>
          </View>
          <Text preset="label">{`${total.toFixed(1)} ${units === 'cm' ? 'm' : 'yd'}`}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...layout.row, gap: space.m, padding: space.m },
  ruled: { borderTopWidth: 1, borderColor: colours.line },
});
