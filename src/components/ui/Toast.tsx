import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { colours, radius, space, TARGET } from '@/shared/theme/tokens';
import { layout } from './layout';
import { noteTap } from './secondTap';
import { Tap } from './Tap';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface Props {
  text: string;
  danger?: boolean;
  actions?: { title: string; onPress: () => void }[];
  onDismiss?: () => void;
}

/** A tap on its words puts it away, and never reaches what it hides. */
export function Toast({ text, danger, actions, onDismiss }: Props): ReactElement {
  useAnnouncement(text);
  return (
    <View role="alert" style={[styles.toast, danger && styles.danger]}>
      <Pressable
        tabIndex={-1}
        onPress={(event) => {
          noteTap(event);
          onDismiss?.();
        }}
        style={[layout.fill, styles.words]}
      >
        <Text preset="caption" colour={colours.white}>
          {text}
        </Text>
      </Pressable>
      {actions?.map((action, index) => (
        <Tap key={index} onPress={action.onPress} style={styles.action}>
          <Text preset="label" colour={colours.white}>
            {action.title}
          </Text>
        </Tap>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    ...layout.row,
    gap: 0,
    pointerEvents: 'auto',
    margin: space.s,
    borderRadius: radius.control,
    backgroundColor: colours.ink,
  },
  danger: { backgroundColor: colours.danger },
  words: { padding: space.m },
  action: { ...layout.centre, minHeight: TARGET, paddingHorizontal: space.m },
});
