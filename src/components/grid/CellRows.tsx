import { Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ScrollWindow } from '../ui/useScrollWindow';
import { withHeld, type Cell } from './useStroke';

interface Props {
  down: ScrollWindow;
  across: ScrollWindow;
  /** Where a stroke began. Once it has scrolled away, it waits just outside the view. */
  held?: Cell;
  renderCell: (row: number, column: number) => ReactNode;
}

/** The cells near the view. */
export function CellRows({ down, across, held, renderCell }: Props): ReactElement[] {
  const columns = withHeld(across.mounted, held?.column);
  const left = Math.max(columns[0], across.mounted[0] - 1) * across.size;
  return withHeld(down.mounted, held?.row).map((row) => (
    <View key={down.keyOf(row)} style={[styles.row, { top: row * down.size, left }]}>
      {columns.map((column) => (
        <Fragment key={across.keyOf(column)}>{renderCell(row, column)}</Fragment>
      ))}
    </View>
  ));
}

const styles = StyleSheet.create({ row: { position: 'absolute', flexDirection: 'row' } });
