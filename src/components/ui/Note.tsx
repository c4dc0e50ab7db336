import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colours, radius, space } from '@/shared/theme/tokens';
import { IconButton } from './Button';
import { layout } from './layout';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface Props {
  headline: string;
  detail?: string;
  caution?: boolean;
  /** As tall as its words need, where the screen has room to give. */
  tall?: boolean;
  onDismiss: () => void;
  /** Buttons. They stay in view when the words have to scroll. */
  children?: ReactNode;
}

/** Says what has just happened, and stays until it is dismissed or out of date. */
export function Note(props: Props): ReactElement {
  const { headline, detail, caution, tall, onDismiss, children } = props;
  useAnnouncement(`${headline} ${detail ?? ''}`);
  return (
    <View style={[styles.note, caution && styles.caution]}>
      <View style={[styles.top, !tall && styles.short]}>
        <ScrollView tabIndex={0} style={layout.fill} contentContainerStyle={styles.words}>
          <View role="status">
            <Text preset="cell">{headline}</Text>
            {!!detail && <Text preset="caption">{detail}</Text>}
          </View>
        </ScrollView>
        {!detail && children}
        <IconButton icon="close" name="Dismiss" onPress={onDismiss} />
      </View>
      {!!detail && children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexShrink: 1, backgroundColor: colours.sunken, borderRadius: radius.control },
  caution: { backgroundColor: colours.cautionWash },
  top: { flexDirection: 'row', flexShrink: 1, minHeight: 44 },
  short: { maxHeight: 96 },
  words: { flexGrow: 1, justifyContent: 'center', paddingLeft: space.m, paddingVertical: 6 },
  actions: { ...layout.row, paddingHorizontal: space.s, paddingBottom: space.s },
});
