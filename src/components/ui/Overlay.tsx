import {
  createContext,
  use,
  useLayoutEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { display } from '@/shared/platform/display';
import { colours } from '@/shared/theme/tokens';
import { TapGuard } from './TapGuard';

/** A native modal covers the whole app, so the app's toasts move into it while it is open. */
export const NoticesContext = createContext({
  notices: null as ReactNode,
  cover: (): (() => void) => () => {},
});

export const CloseContext = createContext((): void => {});

/** False until the modal is on screen: on Android its window cannot raise the keyboard before. */
export const ShownContext = createContext(true);

interface Props {
  onClose: () => void;
  children: ReactNode;
}

/** Holds one sheet at a time. Swap its child to go on: iOS cannot open a modal as another closes. */
export function Overlay({ onClose, children }: Props): ReactElement {
  const { notices, cover } = use(NoticesContext);
  const [shown, setShown] = useState(false);
  useLayoutEffect(() => cover(), [cover]);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={display.nativeAnimations ? 'fade' : 'none'}
      onShow={() => setShown(true)}
      onRequestClose={onClose}
      aria-label="Sheet"
    >
      <TapGuard>
        <SafeAreaProvider>
          <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
            {notices}
            <CloseContext value={onClose}>
              <ShownContext value={shown}>{children}</ShownContext>
            </CloseContext>
          </KeyboardAvoidingView>
        </SafeAreaProvider>
      </TapGuard>
    </Modal>
  );
}

const styles = StyleSheet.create({ scrim: { flex: 1, backgroundColor: colours.scrim } });
