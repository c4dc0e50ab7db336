import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { inkOn } from '@/shared/drawing/shades';
import { colours, TARGET } from '@/shared/theme/tokens';
import { HOLES } from '@/shared/weaving/stitches';
import type { Design, Slant } from '@/shared/weaving/types';
import { packLabels } from '@/shared/words/packLabels';
import { Grid } from '../grid/Grid';
import { layout, useScreen } from '../ui/layout';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import type { Focus } from '../ui/useScrollWindow';
import { useStableCallback } from '../ui/useStableCallback';
import { PackTag } from './PackTag';

const ROWS = [...HOLES, 'Slant', 'Pack'];
const SLANT_ROW = HOLES.length;

interface CellProps {
  card: number;
  row: number;
  onPress: (card: number, row: number) => void;
}

const HoleCell = memo(function HoleCell(props: CellProps & { hex: string; number: number }) {
  const { card, row, hex, number, onPress } = props;
  return (
    <Tap
      aria-label={`Card ${card + 1} hole ${HOLES[row]}, colour ${number}`}
      onPress={() => onPress(card, row)}
      style={[styles.cell, styles.hole]}
    >
      <View style={styles.art}>
        <Svg aria-hidden width={36} height={36}>
          <Circle cx={18} cy={18} r={17} fill={hex} stroke={colours.outline} />
        </Svg>
      </View>
      <Text preset="tag" colour={inkOn(hex)}>
        {number}
      </Text>
    </Tap>
  );
});

const SlantCell = memo(function SlantCell(props: CellProps & { slant: Slant }) {
  const { card, row, slant, onPress } = props;
  return (
    <Tap
      aria-label={`Card ${card + 1} slant, ${slant}`}
      onPress={() => onPress(card, row)}
      style={[styles.cell, styles.slant, slant === 'Z' && styles.mirrored]}
    >
      <Text preset="cell">{slant}</Text>
      <Svg aria-hidden width={10} height={18}>
        <Path
          d={slant === 'S' ? 'M2 17L8 1' : 'M2 1L8 17'}
          stroke={colours.quiet}
          strokeWidth={2}
        />
      </Svg>
    </Tap>
  );
});

interface PackCellProps extends CellProps {
  name: string;
  label: string;
  hex: string;
}

const PackCell = memo(function PackCell(props: PackCellProps) {
  const { card, row, name, label, hex, onPress } = props;
  return (
    <Tap
      aria-label={`Card ${card + 1} pack, ${name}`}
      onPress={() => onPress(card, row)}
      style={styles.cell}
    >
      <PackTag label={label} hex={hex} />
    </Tap>
  );
});

interface Props {
  design: Design;
  selected: Focus;
  onSelect: (card: number) => void;
  onMove: (from: number, to: number) => void;
  onHole: (card: number, hole: number) => void;
  onSlant: (card: number) => void;
  onPack: (card: number) => void;
  below: ReactNode;
}

export function ThreadingGrid(props: Props): ReactElement {
  const { design, selected, onSelect, onMove, onHole, onSlant, onPack, below } = props;
  const onPress = useStableCallback((card: number, row: number) => {
    onSelect(card);
    if (row < SLANT_ROW) onHole(card, row);
    else if (row === SLANT_ROW) onSlant(card);
    else onPack(card);
  });

  const labels = packLabels(design.packs);
  const renderCell = (row: number, card: number): ReactElement => {
    const { holes, slant, packId } = design.cards[card];
    const cell = { card, row, onPress };
    if (row === SLANT_ROW) return <SlantCell {...cell} slant={slant} />;
    if (row > SLANT_ROW) {
      const packIndex = design.packs.findIndex(({ id }) => id === packId);
      const { name, displayHex } = design.packs[packIndex];
      return <PackCell {...cell} name={name} label={labels[packIndex]} hex={displayHex} />;
    }
    const index = design.palette.findIndex(({ id }) => id === holes[row]);
    return <HoleCell {...cell} hex={design.palette[index].hex} number={index + 1} />;
  };

  return (
    <Grid
      width={useScreen().width}
      rows={{ count: ROWS.length, atLeast: ROWS.length }}
      columns={{ count: design.cards.length, size: TARGET, focus: selected, atLeast: 24 }}
      handles={{ along: 'columns', noun: 'card', selected: selected.index, onSelect, onMove }}
      headerHeight={TARGET}
      renderLabel={(row) => (
        <View style={styles.cell}>
          <Text preset={row < SLANT_ROW ? 'cell' : 'small'} colour={colours.quiet}>
            {ROWS[row]}
          </Text>
        </View>
      )}
      renderCell={renderCell}
      below={below}
    />
  );
}

const styles = StyleSheet.create({
  cell: { ...layout.centre, width: TARGET, height: TARGET },
  hole: { backgroundColor: colours.paper, borderRightWidth: 1, borderColor: colours.line },
  art: { position: 'absolute' },
  slant: {
    flexDirection: 'row',
    gap: 3,
    backgroundColor: colours.paper,
    borderWidth: 1,
    borderLeftWidth: 0,
    borderColor: colours.line,
  },
  mirrored: { backgroundColor: colours.sunken },
});
