import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/shared/theme/tokens';
import { Button } from '../ui/Button';
import { layout } from '../ui/layout';
import { Note } from '../ui/Note';

export interface BalanceReport {
  headline: string;
  detail: string;
  /** Index of the first added pick. Absent if the balance was refused. */
  addedFrom?: number;
  othersWorse: boolean;
}

interface Props {
  report: BalanceReport;
  onUndo: () => void;
  onBalanceAll: () => void;
  onDismiss: () => void;
}

export function BalanceNote({ report, onUndo, onBalanceAll, onDismiss }: Props): ReactElement {
  const { headline, detail, addedFrom, othersWorse } = report;
  const refused = addedFrom === undefined;
  return (
    <View style={styles.place}>
      <Note
        headline={headline}
        detail={detail}
        caution={othersWorse || refused}
        onDismiss={onDismiss}
      >
        {!refused && (
          <>
            <Button
              kind={detail ? 'outlined' : 'plain'}
              title="Undo"
              name="Undo Balance"
              onPress={onUndo}
            />
            {othersWorse && (
              <Button
                kind="primary"
                title="Balance all packs instead"
                onPress={onBalanceAll}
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
