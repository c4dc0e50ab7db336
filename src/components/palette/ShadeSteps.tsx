import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SHADE_STEPS, steppedShade } from '@/shared/drawing/shades';
import { colours, radius, space, TARGET } from '@/shared/theme/tokens';
import { layout } from '../ui/layout';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { YarnDot } from './Swatch';

interface Props {
  hex: string;
  onSelect: (hex: string) => void;
}

/** The shade, and under it the six that are one step away. */
export function ShadeSteps({ hex, onSelect }: Props): ReactElement {
  return (
    <View style={styles.shades}>
      <View
        role="img"
        accessible
        aria-label={`Shade ${hex}`}
        style={[styles.shade, { backgroundColor: hex }]}
      />
      <View style={styles.steps}>
        {Object.entries(SHADE_STEPS).map(([name, step]) => {
          const next = steppedShade(hex, step);
          return (
            <Tap
              key={name}
              disabled={next === hex}
              onPress={() => onSelect(next)}
              style={styles.step}
            >
              <YarnDot hex={next} />
              <Text preset="small">{name}</Text>
            </Tap>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  shades: { gap: space.s },
  shade: { height: 32, borderWidth: 1, borderColor: colours.outline, borderRadius: radius.cell },
  steps: { flexDirection: 'row', flexWrap: 'wrap' },
  step: { ...layout.centre, flexGrow: 1, minWidth: TARGET },
});
