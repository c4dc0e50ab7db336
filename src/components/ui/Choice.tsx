import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, radius, space, TARGET } from '@/shared/theme/tokens';
import { Icon } from './Icon';
import { layout } from './layout';
import { Tap } from './Tap';
import { Text } from './Text';

interface Props {
  role: 'radio' | 'switch';
  title: string;
  detail?: string;
  /** A line of its own under the detail. */
  note?: { text: string; colour: string };
  checked: boolean;
  onPress: () => void;
}

/** A row that is one of several, or simply on or off. */
export function Choice({ role, title, detail, note, checked, onPress }: Props): ReactElement {
  return (
    <Tap
      role={role}
      aria-label={title}
      aria-checked={checked}
      accessibilityHint={note ? `${detail} ${note.text}` : detail}
      onPress={onPress}
      style={styles.choice}
    >
      <View style={[styles.box, role === 'radio' && styles.round, checked && styles.checked]}>
        {checked && <Icon name="check" size={16} colour={colours.paper} weight={3} />}
      </View>
      <View style={styles.words}>
        <Text preset="label">{title}</Text>
        {detail !== undefined && (
          <Text preset="note" colour={colours.quiet}>
            {detail}
          </Text>
        )}
        {note && (
          <Text preset="note" colour={note.colour}>
            {note.text}
          </Text>
        )}
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create({
  choice: { ...layout.row, gap: space.m, minHeight: TARGET },
  words: { flexShrink: 1 },
  box: {
    ...layout.centre,
    width: 24,
    height: 24,
    borderRadius: radius.cell,
    borderWidth: 1.5,
    borderColor: colours.outline,
    backgroundColor: colours.paper,
  },
  round: { borderRadius: 12 },
  checked: { backgroundColor: colours.ink, borderColor: colours.ink },
});
