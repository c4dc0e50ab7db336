import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/shared/theme/tokens';
import { Button } from '../ui/Button';
import { layout } from '../ui/layout';
import { Note } from '../ui/Note';

export interface BalanceReport {
  headline: string;
  detail: string;
  caution: boolean;
  /** What Undo would take back. Absent if nothing was changed. */
  did?: 'Balance' | 'Reverse for me';
  ofOnePack?: boolean;
  /** Index of the first added pick. */
  addedFrom?: number;
  /** A better choice, whose button takes this one back first. */
  instead?: 'Balance all packs' | 'Reverse for me';
}

interface Props {
  report: BalanceReport;
  onUndo: () => void;
  onInstead: () => void;
  onDismiss: () => void;
}

export function BalanceNote({ report, onUndo, onInstead, onDismiss }: Props): ReactElement {
  const { headline, detail, caution, did, instead } = report;
  return (
    <View style={styles.place}>
      <Note headline={headline} detail={detail} caution={caution} onDismiss={onDismiss}>
        {did && (
          <>
            <Button
              kind={detail ? 'outlined' : 'plain'}
              title="Undo"
              name={`Undo ${did}`}
              onPress={onUndo}
            />
            {instead && (
              <Button
                kind="primary"
                title={`${instead} instead`}
                onPress={onInstead}
                style={layout.fill}
              />
            )}
          </>
        )}
      </Note>
    </View>
  );
}

const styles = StyleSheet.create({ place: { paddingHorizontal: space.s, paddingTop: space.xs } });
