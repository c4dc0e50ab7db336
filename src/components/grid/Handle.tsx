import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, radius, TARGET } from '@/shared/theme/tokens';
import { layout } from '../ui/layout';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';

const MOVES = [
  { name: 'earlier', label: 'Move earlier' },
  { name: 'later', label: 'Move later' },
];

interface Props {
  noun: string;
  index: number;
  place: number;
  horizontal: boolean;
  selected: boolean;
  added: boolean;
  onSelect: (index: number) => void;
  onMove: (from: number, to: number) => void;
}

export function handleName(noun: string, index: number, added: boolean, selected: boolean): string {
  return `Select ${noun} ${index + 1}${added ? ', added' : ''}${selected ? ', selected' : ''}`;
}

/** The number of a card or a pick: tap to select it, hold to drag it. */
export const Handle = memo(function Handle(props: Props): ReactElement {
  const { noun, index, place, horizontal, selected, added, onSelect, onMove } = props;
  const ink = selected ? colours.paper : colours.quiet;
  return (
    <Tap
      aria-label={handleName(noun, index, added, selected)}
      accessibilityActions={MOVES}
      onAccessibilityAction={({ nativeEvent: { actionName } }) => {
        if (actionName === 'earlier') onMove(index, index - 1);
        if (actionName === 'later') onMove(index, index + 1);
      }}
      onPress={() => onSelect(index)}
      style={[styles.handle, { [horizontal ? 'left' : 'top']: place * TARGET }]}
    >
      <View style={[styles.number, added && styles.added, selected && styles.selected]}>
        <Text preset="tag" colour={ink}>
          {added ? `+${index + 1}` : index + 1}
        </Text>
      </View>
    </Tap>
  );
});

const styles = StyleSheet.create({
  handle: { ...layout.centre, position: 'absolute', width: TARGET, height: TARGET },
  number: { ...layout.centre, width: 38, height: 28, borderRadius: radius.cell },
  added: { backgroundColor: colours.cautionWash },
  selected: { backgroundColor: colours.ink },
});
