import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, fonts, TARGET } from '@/shared/theme/tokens';
import { isRed, type Forecast } from '@/shared/weaving/forecast';
import { clamp } from '@/shared/weaving/lists';
import type { Run } from '@/shared/weaving/runs';
import { runningTurns } from '@/shared/weaving/turns';
import { isOverLimit } from '@/shared/weaving/twist';
import type { Pack, Turn } from '@/shared/weaving/types';
import type { Tone } from '@/shared/words/editorTwist';
import { packLabels } from '@/shared/words/packLabels';
import { turnCellName } from '@/shared/words/pickWords';
import { Grid } from '../grid/Grid';
import { TONE_INKS } from '../twist/tones';
import { layout } from '../ui/layout';
import { TapCell } from '../ui/Tap';
import { Text } from '../ui/Text';
import type { Focus } from '../ui/useScrollWindow';
import { useStableCallback } from '../ui/useStableCallback';

const HEADER_HEIGHT = 32;
// The half column says that there are more to the right.
const COLUMNS_IN_VIEW = 6.5;
// A name heads its column only where it fits whole, as two names cut short can read the same.
const WIDTH_A_LETTER = 9;
// A table this small costs less to keep whole than to window.
const CELLS_ALWAYS_MOUNTED = 48;

interface CellProps {
  pickIndex: number;
  packIndex: number;
  packName: string;
  turn: Turn;
  over: boolean;
  width: number;
  onFlip: (pickIndex: number, packIndex: number) => void;
}

const TurnCell = memo(function TurnCell(props: CellProps) {
  const { pickIndex, packIndex, packName, turn, over, width, onFlip } = props;
  return (
    <TapCell
      name={turnCellName(pickIndex, packName, turn, over)}
      onPress={() => onFlip(pickIndex, packIndex)}
      style={[styles.cell, turn === 'B' && styles.back, over && styles.over, { width }]}
    >
      {over ? `${turn} !` : turn}
    </TapCell>
  );
});

interface HeadProps {
  name: string;
  label: string;
  hex: string;
  /** Absent while the pack stays within the limit. */
  warning?: Tone;
  width: number;
}

const PackHead = memo(function PackHead({ name, label, hex, warning, width }: HeadProps) {
  const shown = `! ${name}`.length * WIDTH_A_LETTER <= width ? name : label;
  return (
    <View style={[styles.head, { width, borderColor: hex }]}>
      <Text preset="tag" colour={warning ? TONE_INKS[warning] : hex} numberOfLines={1}>
        {warning ? `! ${shown}` : shown}
      </Text>
    </View>
  );
});

interface Props {
  packs: Pack[];
  forecast: Forecast;
  width: number;
  pick: Focus;
  /** The picks whose numbers are lit. */
  selected: Run;
  below?: ReactNode;
  column?: Focus;
  addedFrom?: number;
  onSelect: (pickIndex: number) => void;
  onMove: (from: number, to: number) => void;
  onFlip: (pickIndex: number, packIndex: number) => void;
}

export function TurningTable(props: Props): ReactElement {
  const { packs, forecast, width, pick, selected, column, addedFrom, onSelect, onMove } = props;
  const onFlip = useStableCallback(props.onFlip);
  const size = clamp(
    Math.floor((width - TARGET) / Math.min(packs.length, COLUMNS_IN_VIEW)),
    TARGET,
    160,
  );
  const running = packs.map(runningTurns);
  const warningOf = (packIndex: number): Tone | undefined => {
    const pack = forecast.packs[packIndex];
    if (!forecast.passing.includes(pack)) return undefined;
    return isRed(pack) ? 'danger' : 'caution';
  };
  return (
    <Grid
      width={width}
      rows={{
        count: running[0].picks,
        focus: pick,
        atLeast: Math.ceil(CELLS_ALWAYS_MOUNTED / packs.length),
      }}
      columns={{ count: packs.length, size, focus: column }}
      handles={{
        along: 'rows',
        noun: 'pick',
        selected: selected.first,
        through: selected.last,
        addedFrom,
        onSelect,
        onMove,
      }}
      headerHeight={HEADER_HEIGHT}
      below={props.below}
      renderLabel={(at) => (
        <PackHead
          name={packs[at].name}
          label={packLabels(packs)[at]}
          hex={packs[at].displayHex}
          warning={warningOf(at)}
          width={size}
        />
      )}
      renderCell={(pickIndex, at) => (
        <TurnCell
          pickIndex={pickIndex}
          packIndex={at}
          packName={packs[at].name}
          turn={packs[at].turns[pickIndex] as Turn}
          over={
            forecast.packs[at].overAt !== null &&
            isOverLimit(running[at].countAt(pickIndex + 1), forecast.limitTurns)
          }
          width={size}
          onFlip={onFlip}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  cell: {
    height: TARGET,
    fontFamily: fonts.strong,
    fontSize: 17,
    lineHeight: TARGET - 2,
    textAlign: 'center',
    userSelect: 'none',
    color: colours.ink,
    backgroundColor: colours.paper,
    borderWidth: 1,
    borderColor: colours.line,
  },
  back: { backgroundColor: colours.backTurn },
  over: { color: colours.deepDanger, borderColor: colours.danger },
  head: {
    ...layout.centre,
    height: HEADER_HEIGHT - 2,
    paddingHorizontal: 2,
    borderBottomWidth: 3,
  },
});
