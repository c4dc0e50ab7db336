import { createContext, use, useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { display } from '@/shared/platform/display';
import { colours } from '@/shared/theme/tokens';

/** A native modal covers the whole app, so the app's toasts move into it while it is open. */
export const NoticesContext = createContext({
  notices: null as ReactNode,
  cover: (): (() => void) => () => {},
});

export const CloseContext = createContext((): void => {});

interface Props {
  onClose: () => void;
  children: ReactNode;
}

/** Holds one sheet at a time. Swap its child to go on: iOS cannot open a modal as another closes. */
export function Overlay({ onClose, children }: Props): ReactElement {
  const { notices, cover } = use(NoticesContext);
  useLayoutEffect(() => cover(), [cover]);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={display.nativeAnimations ? 'fade' : 'none'}
      onRequestClose={onClose}
      aria-label="Sheet"
    >
      <SafeAreaProvider>
        <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
          {notices}
          <CloseContext value={onClose}>{children}</CloseContext>
        </KeyboardAvoidingView>
      </SafeAreaProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({ scrim: { flex: 1, backgroundColor: colours.scrim } });
