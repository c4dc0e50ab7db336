import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';
import { FailureList } from '@/components/ui/FailureDetails';
import { layout } from '@/components/ui/layout';
import { NoticesContext } from '@/components/ui/Overlay';
import { Toast } from '@/components/ui/Toast';
import { acceptUndo, toastHidden } from '@/shared/store/noticesSlice';
import { retrySaving } from '@/shared/store/store';
import { space } from '@/shared/theme/tokens';
import { useAppDispatch, useAppSelector } from './storeHooks';

const TOAST_MS = 6000;
// Clear of the header and the segments, which hold Go back and Undo.
const TOAST_TOP = 96;

/** Takes its own room at the top: it stays until the write succeeds, so it must cover nothing. */
function SaveFailure(): ReactElement {
  const dispatch = useAppDispatch();
  const [explained, setExplained] = useState(false);
  const { top } = useSafeAreaInsets();
  return (
    <View style={[layout.phone, { paddingTop: top }]}>
      <Toast
        danger
        text="Could not save. Your changes are kept while the app is open."
        actions={[
          { title: explained ? 'Hide' : 'Details', onPress: () => setExplained(!explained) },
          { title: 'Retry', onPress: () => dispatch(retrySaving()) },
        ]}
      />
      {explained && (
        <View style={styles.details}>
          <FailureList />
        </View>
      )}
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
        actions={undo && [{ title: 'Undo', onPress: () => dispatch(acceptUndo()) }]}
      />
    </View>
  );
}

function Notices(): ReactElement {
  const saveFailed = useAppSelector((state) => state.notices.saveFailed);
  return (
    <>
      {saveFailed && <SaveFailure />}
      <PassingToast />
    </>
  );
}

const NOTICES = <Notices />;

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
  details: { paddingHorizontal: space.s, paddingBottom: space.s },
  passing: { position: 'absolute', zIndex: 1, pointerEvents: 'box-none' },
});
