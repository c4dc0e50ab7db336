import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, radius, space, TARGET } from '@/shared/theme/tokens';
import { Tap } from './Tap';
import { Text } from './Text';

interface Props<T> {
  options: { value: T; title: string; name?: string; mark?: ReactNode }[];
  selected: T;
  onSelect: (value: T) => void;
  /** Tabs switch a view; radio buttons set a value. */
  role: 'tab' | 'radio';
  small?: boolean;
}

export function Segmented<T>({ options, selected, onSelect, role, small }: Props<T>): ReactElement {
  const state = role === 'tab' ? 'aria-selected' : 'aria-checked';
  return (
    <View role={role === 'tab' ? 'tablist' : 'radiogroup'} style={styles.track}>
      {options.map(({ value, title, name, mark }) => (
        <Tap
          key={title}
          role={role}
          aria-label={name}
          {...{ [state]: value === selected }}
          onPress={() => onSelect(value)}
          style={[styles.segment, value === selected && styles.selected]}
        >
          <Text
            preset={small ? 'tag' : 'cell'}
            colour={value === selected ? colours.ink : colours.quiet}
          >
            {title}
          </Text>
          {mark}
        </Tap>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', backgroundColor: colours.sunken, borderRadius: radius.control },
  segment: {
    flex: 1,
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  selected: { backgroundColor: colours.paper, borderColor: colours.outline },
});
