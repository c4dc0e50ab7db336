import { use, useRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colours, radius, space, TARGET } from '@/shared/theme/tokens';
import { Button } from './Button';
import { layout } from './layout';
import { CloseContext } from './Overlay';
import { noteTap, useShieldOnChange } from './secondTap';
import { Text } from './Text';

interface Props {
  title: string;
  /** The sheet's one action. A sheet with this or `onCancel` offers Cancel, and any other Done. */
  action?: ReactNode;
  /** A tap outside then only puts the keyboard away, so typed text is not lost. */
  hasFields?: boolean;
  /** Cancel goes under the action, where the last button of the sheet before was. */
  cancelLast?: boolean;
  onCancel?: () => void;
  children: ReactNode;
}

export function Sheet(props: Props): ReactElement {
  const { title, action, hasFields, cancelLast, onCancel, children } = props;
  const close = use(CloseContext);
  const { top, bottom } = useSafeAreaInsets();
  // A browser ends the long press that opened a sheet with a click on whatever is now under it.
  const touched = useRef(false);
  useShieldOnChange(title);
  const leave = { title: action || onCancel ? 'Cancel' : 'Done', onPress: onCancel ?? close };
  return (
    <>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPressIn={() => (touched.current = true)}
        onPress={(event) => {
          if (!touched.current) return;
          noteTap(event);
          if (hasFields) Keyboard.dismiss();
          else close();
        }}
        style={[layout.fill, { minHeight: top + space.l }]}
      />
      <View style={[layout.phone, styles.sheet, { paddingBottom: bottom }]}>
        <View style={styles.header}>
          <Text role="heading" preset="heading" numberOfLines={2} style={layout.fill}>
            {title}
          </Text>
          {!cancelLast && <Button kind="plain" {...leave} />}
        </View>
        <ScrollView
          style={styles.scroller}
          contentContainerStyle={styles.content}
          keyboardShouldPersistTaps="handled"
          tabIndex={0}
        >
          {children}
        </ScrollView>
        {action && (
          <View style={styles.action}>
            {action}
            {cancelLast && <Button {...leave} />}
          </View>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    backgroundColor: colours.ground,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TARGET + 2 * space.s,
    padding: space.s,
    paddingLeft: space.l,
  },
  scroller: { flexGrow: 0 },
  content: { paddingHorizontal: space.l, paddingBottom: space.l, gap: space.m },
  action: { padding: space.l, paddingTop: space.s, gap: space.m },
});
