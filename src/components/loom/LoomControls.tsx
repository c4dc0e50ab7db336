import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, radius, space } from '@/shared/theme/tokens';
import { Button } from '../ui/Button';
import { layout } from '../ui/layout';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';

interface Props {
  atFirst: boolean;
  atLast: boolean;
  onNext: () => void;
  onBack: () => void;
  onJump: () => void;
}

/** Finish is never where Next was: one tap too many must not end the weave. */
export function LoomControls({ atFirst, atLast, onNext, onBack, onJump }: Props): ReactElement {
  return (
    <View style={styles.controls}>
      <View style={layout.row}>
        <Button icon="back" title="Back" disabled={atFirst} onPress={onBack} style={layout.fill} />
        <Button title="Jump to pick" onPress={onJump} style={layout.fill} />
      </View>
      <Tap disabled={atLast} onPress={onNext} style={styles.next}>
        <Text preset="large" colour={colours.paper}>
          Next
        </Text>
      </Tap>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: space.m, paddingVertical: space.s, gap: space.s },
  next: {
    ...layout.centre,
    height: 62,
    borderRadius: radius.control,
    backgroundColor: colours.ink,
  },
});
