import type { ReactElement } from 'react';
import { View } from 'react-native';
import { YARN_PRESETS } from '@/shared/weaving/colours';
import { layout } from '../ui/layout';
import { Swatch } from './Swatch';

interface Props {
  selected?: string;
  onSelect: (hex: string) => void;
}

export function YarnPresets({ selected, onSelect }: Props): ReactElement {
  return (
    <View role="radiogroup" aria-label="Presets" style={layout.wrap}>
      {YARN_PRESETS.map(({ hex, name }) => (
        <Swatch
          key={hex}
          hex={hex}
          name={name}
          selected={hex === selected}
          onPress={() => onSelect(hex)}
        />
      ))}
    </View>
  );
}
