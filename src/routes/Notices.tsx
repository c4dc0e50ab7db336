import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '@/components/ui/layout';
import { NoticesContext } from '@/components/ui/Overlay';
import { Toast } from '@/components/ui/Toast';
import { acceptUndo, toastHidden } from '@/shared/store/noticesSlice';
import { retrySaving } from '@/shared/store/store';
import { useAppDispatch, useAppSelector } from './storeHooks';

const TOAST_MS = 6000;
// Clear of the header and the segments, which hold Go back and Undo.
const TOAST_TOP = 96;

/** Takes its own room at the top: it stays until the write succeeds, so it must cover nothing. */
function SaveFailure(): ReactElement | null {
  const dispatch = useAppDispatch();
  const failed = useAppSelector((state) => state.notices.saveFailed);
  const { top } = useSafeAreaInsets();
  if (!failed) return null;
  return (
    <View style={[layout.phone, { paddingTop: top }]}>
      <Toast
        danger
        text="Could not save. Your changes are kept while the app is open."
        action={{ title: 'Retry', onPress: () => dispatch(retrySaving()) }}
      />
    </View>
  );
}

function PassingToast(): ReactElement | null {
  const dispatch = useAppDispatch();
  const toast = useAppSelector((state) => state.notices.toast);
  const { top } = useSafeAreaInsets();
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => dispatch(toastHidden()), TOAST_MS);
    return () => clearTimeout(timer);
  }, [toast, dispatch]);
  if (!toast) return null;
  const { text, undo } = toast;
  return (
    <View style={[layout.phone, styles.passing, { top: top + TOAST_TOP }]}>
      <Toast
        text={text}
        action={undo && { title: 'Undo', onPress: () => dispatch(acceptUndo()) }}
      />
    </View>
  );
}

const NOTICES = (
  <>
    <SaveFailure />
    <PassingToast />
  </>
);

export function WithNotices({ children }: { children: ReactNode }): ReactElement {
  const [overlays, setOverlays] = useState(0);
  const [context] = useState(() => ({
    notices: NOTICES,
    cover() {
      setOverlays((count) => count + 1);
      return () => setOverlays((count) => count - 1);
    },
  }));
  return (
    <NoticesContext value={context}>
      {overlays === 0 && NOTICES}
      {/* Measured afresh, so that screens under the save failure do not pad for the status bar twice. */}
      <SafeAreaProvider>{children}</SafeAreaProvider>
    </NoticesContext>
  );
}

const styles = StyleSheet.create({
  passing: { position: 'absolute', zIndex: 1, pointerEvents: 'box-none' },
});
