import { memo, type ReactElement } from 'react';
import { Text as NativeText, StyleSheet, View } from 'react-native';
import { colours, fonts, TARGET } from '@/shared/theme/tokens';
import { clamp } from '@/shared/weaving/lists';
import { runningTurns } from '@/shared/weaving/turns';
import { isOverLimit, packTwist } from '@/shared/weaving/twist';
import type { Pack, Turn } from '@/shared/weaving/types';
import { TURN_WORDS } from '@/shared/words/counts';
import { packLabels } from '@/shared/words/packLabels';
import { Grid } from '../grid/Grid';
import { layout } from '../ui/layout';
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
  pick: number;
  column: number;
  packName: string;
  turn: Turn;
  over: boolean;
  width: number;
  onFlip: (pick: number, column: number) => void;
}

/** One bare view, as Balance redraws a screenful of them. The flip itself answers the tap. */
const TurnCell = memo(function TurnCell(props: CellProps) {
  const { pick, column, packName, turn, over, width, onFlip } = props;
  const word = TURN_WORDS[turn].toLowerCase();
  return (
    <NativeText
      role="button"
      aria-label={`Pick ${pick + 1}, ${packName}, ${word}${over ? ', over the limit' : ''}`}
      allowFontScaling={false}
      suppressHighlighting
      onPress={() => onFlip(pick, column)}
      style={[styles.cell, turn === 'B' && styles.back, over && styles.over, { width }]}
    >
      {over ? `${turn} !` : turn}
    </NativeText>
  );
});

interface HeadProps {
  name: string;
  label: string;
  hex: string;
  flagged: boolean;
  width: number;
}

const PackHead = memo(function PackHead({ name, label, hex, flagged, width }: HeadProps) {
  const shown = `! ${name}`.length * WIDTH_A_LETTER <= width ? name : label;
  return (
    <View style={[styles.head, { width, borderColor: hex }]}>
      <Text preset="tag" colour={flagged ? colours.danger : hex} numberOfLines={1}>
        {flagged ? `! ${shown}` : shown}
      </Text>
    </View>
  );
});

interface Props {
  packs: Pack[];
  limit: number;
  width: number;
  selected: Focus;
  column?: Focus;
  addedFrom?: number;
  onSelect: (pick: number) => void;
  onMove: (from: number, to: number) => void;
  onFlip: (pick: number, column: number) => void;
}

export function TurningTable(props: Props): ReactElement {
  const { packs, limit, width, selected, column, addedFrom, onSelect, onMove } = props;
  const onFlip = useStableCallback(props.onFlip);
  const size = clamp(
    Math.floor((width - TARGET) / Math.min(packs.length, COLUMNS_IN_VIEW)),
    TARGET,
    160,
  );
  const running = packs.map(runningTurns);
  return (
    <Grid
      width={width}
      rows={{
        count: running[0].picks,
        focus: selected,
        atLeast: Math.ceil(CELLS_ALWAYS_MOUNTED / packs.length),
      }}
      columns={{ count: packs.length, size, focus: column }}
      handles={{
        along: 'rows',
        noun: 'pick',
        selected: selected.index,
        addedFrom,
        onSelect,
        onMove,
      }}
      headerHeight={HEADER_HEIGHT}
      renderLabel={(at) => (
        <PackHead
          name={packs[at].name}
          label={packLabels(packs)[at]}
          hex={packs[at].displayHex}
          flagged={packTwist(packs[at], limit).state === 'reverse'}
          width={size}
        />
      )}
      renderCell={(pick, at) => (
        <TurnCell
          pick={pick}
          column={at}
          packName={packs[at].name}
          turn={packs[at].turns[pick] as Turn}
          over={!packs[at].onSwivels && isOverLimit(running[at].countAt(pick + 1), limit)}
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
