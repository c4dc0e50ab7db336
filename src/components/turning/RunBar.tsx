import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, space } from '@/shared/theme/tokens';
import type { Run } from '@/shared/weaving/runs';
import { picksPhrase } from '@/shared/words/pickWords';
import { Button, IconButton } from '../ui/Button';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';
import { useAnnouncement } from '../ui/useAnnouncement';

const RUN_ACTIONS = ['Repeat', 'Mirror', 'Delete'] as const;
export type RunAction = (typeof RUN_ACTIONS)[number];

interface Props {
  run: Run;
  /** One end has been tapped, and the other not yet. */
  open: boolean;
  onAct: (action: RunAction) => void;
  onCancel: () => void;
}

/** Takes the place of the bar for one pick while a run is being selected. */
export function RunBar({ run, open, onAct, onCancel }: Props): ReactElement {
  const next = open ? 'Tap the number at the other end.' : 'Tap two numbers to change.';
  const status = `Selected ${picksPhrase(run)}. ${next}`;
  useAnnouncement(status);
  return (
    <View style={styles.bar}>
      <Text role="status" preset="small" colour={colours.quiet}>
        {status}
      </Text>
      <View style={layout.row}>
        {RUN_ACTIONS.map((action) => (
          <Button
            key={action}
            title={action}
            name={`${action} ${picksPhrase(run, ' to ')}`}
            onPress={() => onAct(action)}
            style={layout.fill}
          />
        ))}
        <IconButton icon="close" name="Stop selecting" onPress={onCancel} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: space.xs, paddingVertical: space.xs, paddingLeft: space.m },
});
