import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { colours, space } from '@/shared/theme/tokens';
import { IconButton } from './Button';
import { layout } from './layout';
import { Text } from './Text';

interface Props {
  /** Words, or a heading of the screen's own. */
  title: string | ReactElement;
  /** Absent on a tab, where the tab bar also keeps the home bar clear. */
  onBack?: () => void;
  actions?: ReactNode;
  children: ReactNode;
}

export function Screen({ title, onBack, actions, children }: Props): ReactElement {
  return (
    <SafeAreaView edges={onBack ? ['top', 'bottom'] : ['top']} style={styles.screen}>
      <View style={onBack ? styles.header : [styles.header, styles.tabHeader]}>
        {onBack && <IconButton icon="back" name="Go back" onPress={onBack} />}
        {typeof title !== 'string' ? (
          title
        ) : (
          <Text
            role="heading"
            preset={onBack ? 'heading' : 'title'}
            numberOfLines={1}
            style={layout.fill}
          >
            {title}
          </Text>
        )}
        {actions}
      </View>
      {children}
    </SafeAreaView>
  );
}

/** A screen of fields, which stay clear of the keyboard. */
export function FormScreen({ children, ...screen }: Props): ReactElement {
  return (
    // Outermost, because it measures itself against its parent and takes that for the window.
    <KeyboardAvoidingView behavior="padding" style={layout.fill}>
      <Screen {...screen}>
        <ScrollView contentContainerStyle={layout.page} keyboardShouldPersistTaps="handled">
          {children}
        </ScrollView>
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colours.ground },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 48,
    paddingHorizontal: space.xs,
  },
  tabHeader: { minHeight: 64, paddingHorizontal: space.l },
});
