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
  /** The accessible name, where the title is cut short to fit. */
  name?: string;
  detail?: string;
  /** A line of its own under the detail. */
  note?: { text: string; colour: string };
  /** For choices side by side, so that a title keeps to its own box. */
  tight?: boolean;
  checked: boolean;
  onPress: () => void;
}

/** A row that is one of several, or simply on or off. */
export function Choice(props: Props): ReactElement {
  const { role, title, name = title, detail, note, tight, checked, onPress } = props;
  return (
    <Tap
      role={role}
      aria-label={name}
      aria-checked={checked}
      accessibilityHint={note ? `${detail} ${note.text}` : detail}
      onPress={onPress}
      style={[styles.choice, tight && styles.tight]}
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
  tight: { gap: 6 },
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
