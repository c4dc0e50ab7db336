import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, radius, space, TARGET } from '@/shared/theme/tokens';
import { layout } from './layout';
import { Tap } from './Tap';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface Props {
  text: string;
  danger?: boolean;
  actions?: { title: string; onPress: () => void }[];
}

/** Taps on its words go through to the screen, so it never blocks the next edit. */
export function Toast({ text, danger, actions }: Props): ReactElement {
  useAnnouncement(text);
  return (
    <View role="alert" style={[styles.toast, danger && styles.danger]}>
      <View style={[layout.fill, layout.untouchable, styles.words]}>
        <Text preset="caption" colour={colours.white}>
          {text}
        </Text>
      </View>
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
    pointerEvents: 'box-none',
    margin: space.s,
    borderRadius: radius.control,
    backgroundColor: colours.ink,
  },
  danger: { backgroundColor: colours.danger },
  words: { padding: space.m },
  action: { ...layout.centre, minHeight: TARGET, paddingHorizontal: space.m },
});
