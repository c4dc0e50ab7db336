import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { inkOn } from '@/shared/drawing/shades';
import { colours, TARGET } from '@/shared/theme/tokens';
import { layout } from '../ui/layout';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';

export function YarnDot({ hex, number }: { hex: string; number?: number }): ReactElement {
  return (
    <View style={[styles.dot, { backgroundColor: hex }]}>
      {number !== undefined && (
        <Text preset="tag" colour={inkOn(hex)}>
          {number}
        </Text>
      )}
    </View>
  );
}

interface Props {
  hex: string;
  name: string;
  number?: number;
  selected: boolean;
  onPress: () => void;
}

export function Swatch({ hex, name, number, selected, onPress }: Props): ReactElement {
  return (
    <Tap
      role="radio"
      aria-label={name}
      aria-checked={selected}
      onPress={onPress}
      style={[styles.swatch, selected && styles.selected]}
    >
      <YarnDot hex={hex} number={number} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  swatch: {
    ...layout.centre,
    width: TARGET,
    height: TARGET,
    borderRadius: TARGET / 2,
    borderWidth: 2.5,
    borderColor: 'transparent',
  },
  selected: { borderColor: colours.ink },
  dot: {
    ...layout.centre,
    width: 34,
    height: 34,
    borderRadius: 17,
    borderWidth: 1,
    borderColor: colours.outline,
  },
});
