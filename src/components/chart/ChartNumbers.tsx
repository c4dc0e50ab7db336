import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colours, TARGET } from '@/shared/theme/tokens';
import { isInRun, type Run } from '@/shared/weaving/cardTurns';
import { handleName } from '../grid/Handle';
import { Text } from '../ui/Text';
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
  top: number;
  size: number;
  selected: boolean;
  added: boolean;
  onSelect: (pickIndex: number) => void;
}

const PickNumber = memo(function PickNumber(props: NumberProps): ReactElement {
  const { pickIndex, top, size, selected, added, onSelect } = props;
  // The target fills the row, and a border of the ground's colour trims what is lit.
  const inset = Math.max(0, (size - LIT_HEIGHT) / 2);
  return (
    <Text
      role="button"
      aria-label={handleName('pick', pickIndex, added, selected)}
      suppressHighlighting
      onPress={() => onSelect(pickIndex)}
      preset="tag"
      colour={selected ? colours.paper : colours.quiet}
      style={[
        styles.pick,
        added && styles.added,
        selected && styles.selected,
        {
          top,
          height: size,
          lineHeight: size - 2 * inset,
          borderTopWidth: inset,
          borderBottomWidth: inset,
        },
      ]}
      allowFontScaling={false}
    >
      {added ? `+${pickIndex + 1}` : pickIndex + 1}
    </Text>
  );
});

interface Props {
  down: ScrollWindow;
  selected: Run;
  addedFrom?: number;
  onSelect: (pickIndex: number) => void;
}

export function PickNumbers({ down, selected, addedFrom, onSelect }: Props): ReactElement[] {
  return down.mounted.map((row) => {
    const pickIndex = down.count - 1 - row;
    return (
      <PickNumber
        key={down.keyOf(row)}
        pickIndex={pickIndex}
        top={row * down.size}
        size={down.size}
        selected={isInRun(pickIndex, selected)}
        added={pickIndex >= (addedFrom ?? Infinity)}
        onSelect={onSelect}
      />
    );
  });
}

const number = { position: 'absolute', width: TARGET, textAlign: 'center' } as const;

const styles = StyleSheet.create({
  card: { ...number, bottom: 2 },
  pick: { ...number, userSelect: 'none', borderWidth: 3, borderColor: colours.ground },
  added: { backgroundColor: colours.cautionWash },
  selected: { backgroundColor: colours.ink },
});
