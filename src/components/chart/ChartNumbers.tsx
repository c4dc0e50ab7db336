import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, TARGET } from '@/shared/theme/tokens';
import { isInRun, type Run } from '@/shared/weaving/runs';
import { handleName } from '../grid/Handle';
import { TapCell } from '../ui/Tap';
import { Text, textStyles } from '../ui/Text';
import type { ScrollWindow } from '../ui/useScrollWindow';

export const HEADER_HEIGHT = 22;
// Below this width two figures crowd their neighbours, so only every fifth card has its number.
const EVERY_NUMBER_FROM = 22;
const LIT_HEIGHT = 28;

export function CardNumbers({ across }: { across: ScrollWindow }): ReactElement[] {
  const { mounted, size } = across;
  return mounted
    .filter((index) => size >= EVERY_NUMBER_FROM || index === 0 || (index + 1) % 5 === 0)
    .map((index) => (
      <Text
        key={index}
        aria-hidden
        preset="tag"
        colour={colours.quiet}
        style={[styles.card, { left: (index + 0.5) * size - TARGET / 2 }]}
      >
        {index + 1}
      </Text>
    ));
}

interface NumberProps {
  pickIndex: number;
  size: number;
  selected: boolean;
  added: boolean;
  onSelect: (pickIndex: number) => void;
}

const PickNumber = memo(function PickNumber(props: NumberProps): ReactElement {
  const { pickIndex, size, selected, added, onSelect } = props;
  // The target fills the row, and a border of the ground's colour trims what is lit.
  const inset = Math.max(0, (size - LIT_HEIGHT) / 2);
  return (
    <TapCell
      name={handleName('pick', pickIndex, added, selected)}
      onPress={() => onSelect(pickIndex)}
      style={[
        textStyles.tag,
        styles.pick,
        added && styles.added,
        selected && styles.selected,
        {
          height: size,
          lineHeight: size - 2 * inset,
          borderTopWidth: inset,
          borderBottomWidth: inset,
        },
      ]}
    >
      {`${added ? '+' : ''}${pickIndex + 1}`}
    </TapCell>
  );
});

interface Props {
  down: ScrollWindow;
  selected: Run;
  addedFrom?: number;
  onSelect: (pickIndex: number) => void;
}

export function PickNumbers({ down, selected, addedFrom, onSelect }: Props): ReactElement {
  const numbers = down.mounted.map((row) => {
    const pickIndex = down.count - 1 - row;
    return (
      <PickNumber
        key={down.keyOf(row)}
        pickIndex={pickIndex}
        size={down.size}
        selected={isInRun(pickIndex, selected)}
        added={pickIndex >= (addedFrom ?? Infinity)}
        onSelect={onSelect}
      />
    );
  });
  return <View style={{ marginTop: down.mounted[0] * down.size }}>{numbers}</View>;
}

const number = { width: TARGET, textAlign: 'center' } as const;

const styles = StyleSheet.create({
  card: { ...number, position: 'absolute', bottom: 2 },
  pick: {
    ...number,
    color: colours.quiet,
    userSelect: 'none',
    borderWidth: 3,
    borderColor: colours.ground,
  },
  added: { backgroundColor: colours.cautionWash },
  selected: { color: colours.paper, backgroundColor: colours.ink },
});
