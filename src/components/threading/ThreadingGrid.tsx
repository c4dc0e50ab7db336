import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { inkOn } from '@/shared/drawing/shades';
import { colours, TARGET } from '@/shared/theme/tokens';
import { flipSlant, paintHole, paintHoles } from '@/shared/weaving/cardEdits';
import { runBetween } from '@/shared/weaving/runs';
import { HOLES } from '@/shared/weaving/stitches';
import type { Design, Slant } from '@/shared/weaving/types';
import { packLabels } from '@/shared/words/packLabels';
import { yarnInHole, type Yarn } from '@/shared/words/yarns';
import { Grid } from '../grid/Grid';
import type { Stroke } from '../grid/useStroke';
import { layout, useScreen } from '../ui/layout';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import type { Focus } from '../ui/useScrollWindow';
import { useStableCallback } from '../ui/useStableCallback';
import { PackTag } from './PackTag';

const ROWS = [...HOLES, 'Slant', 'Pack'];
const SLANT_ROW = HOLES.length;

/** With the row of card numbers. */
export const THREADING_GRID_HEIGHT = (ROWS.length + 1) * TARGET;

interface CellProps {
  cardIndex: number;
  row: number;
  onPress: (cardIndex: number, row: number) => void;
}

const HoleCell = memo(function HoleCell(
  props: CellProps & Pick<Yarn, 'hex' | 'mark' | 'title' | 'empty'>,
) {
  const { cardIndex, row, hex, mark, title, empty, onPress } = props;
  return (
    <Tap
      aria-label={`Card ${cardIndex + 1} hole ${HOLES[row]}, ${title.toLowerCase()}`}
      onPress={() => onPress(cardIndex, row)}
      style={[styles.cell, styles.hole]}
    >
      <View style={styles.art}>
        <Svg aria-hidden width={36} height={36}>
          <Circle
            cx={18}
            cy={18}
            r={17}
            fill={hex}
            stroke={colours.outline}
            strokeDasharray={empty ? '3 4' : undefined}
          />
        </Svg>
      </View>
      <Text preset={empty ? 'large' : 'tag'} colour={inkOn(hex)}>
        {mark}
      </Text>
    </Tap>
  );
});

const SlantCell = memo(function SlantCell(props: CellProps & { slant: Slant }) {
  const { cardIndex, row, slant, onPress } = props;
  return (
    <Tap
      aria-label={`Card ${cardIndex + 1} slant, ${slant}`}
      onPress={() => onPress(cardIndex, row)}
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
  const { cardIndex, row, name, label, hex, onPress } = props;
  return (
    <Tap
      aria-label={`Card ${cardIndex + 1} pack, ${name}`}
      onPress={() => onPress(cardIndex, row)}
      style={styles.cell}
    >
      <PackTag label={label} hex={hex} />
    </Tap>
  );
});

/** A stroke keeps to the kind of cell that it began on. */
function stroked(design: Design, { from, to }: Stroke, colourId: string): Design {
  if (from.row > SLANT_ROW) return design;
  if (from.row === SLANT_ROW) return flipSlant(design, from.column, to.column);
  return paintHoles(
    design,
    runBetween(from.column, to.column),
    runBetween(from.row, to.row),
    colourId,
  );
}

interface Props {
  design: Design;
  /** The colour that a tap or a stroke paints. */
  colourId: string;
  selected: Focus;
  onSelect: (cardIndex: number) => void;
  onMove: (from: number, to: number) => void;
  onEdit: (edit: (design: Design) => Design) => void;
  onPack: () => void;
}

export function ThreadingGrid(props: Props): ReactElement {
  const { colourId, selected, onSelect, onMove, onEdit, onPack } = props;
  // Shown under the finger, and no edit until it lifts.
  const [stroke, setStroke] = useState<Stroke | null>(null);
  const design = stroke ? stroked(props.design, stroke, colourId) : props.design;

  const onPress = useStableCallback((cardIndex: number, row: number) => {
    onSelect(cardIndex);
    if (row < SLANT_ROW) onEdit((old) => paintHole(old, cardIndex, row, colourId));
    else if (row === SLANT_ROW) onEdit((old) => flipSlant(old, cardIndex));
    else onPack();
  });
  const onCommit = (ended: Stroke): void => {
    const { from, to } = ended;
    // A slow tap is still a tap.
    if (from.row === to.row && from.column === to.column) onPress(from.column, from.row);
    else onEdit((old) => stroked(old, ended, colourId));
  };

  const labels = packLabels(design.packs);
  const renderCell = (row: number, cardIndex: number): ReactElement => {
    const { slant, packId } = design.cards[cardIndex];
    const cell = { cardIndex, row, onPress };
    if (row === SLANT_ROW) return <SlantCell {...cell} slant={slant} />;
    if (row > SLANT_ROW) {
      const packIndex = design.packs.findIndex(({ id }) => id === packId);
      const { name, displayHex } = design.packs[packIndex];
      return <PackCell {...cell} name={name} label={labels[packIndex]} hex={displayHex} />;
    }
    const { hex, mark, title, empty } = yarnInHole(design.palette, design.cards[cardIndex], row);
    return <HoleCell {...cell} hex={hex} mark={mark} title={title} empty={empty} />;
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
      strokes={{ onChange: setStroke, onCommit }}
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
