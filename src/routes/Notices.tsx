import { useIsFocused } from '@react-navigation/native';
import {
  createContext,
  use,
  useEffect,
  useLayoutEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';
import { FailureList } from '@/components/ui/FailureDetails';
import { layout } from '@/components/ui/layout';
import { NoticesContext } from '@/components/ui/Overlay';
import { shieldRecentTap } from '@/components/ui/secondTap';
import { Toast } from '@/components/ui/Toast';
import { acceptUndo, toastHidden } from '@/shared/store/noticesSlice';
import { retrySaving } from '@/shared/store/store';
import { space } from '@/shared/theme/tokens';
import { useAppDispatch, useAppSelector } from './storeHooks';

const TOAST_MS = 6000;
// Over the title of even the tallest sheet, and clear of its Done.
const IN_SHEET = { top: 0, paddingRight: 76 };

const SheetOpen = createContext(false);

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

function AnySaveFailure(): ReactElement | null {
  return useAppSelector((state) => state.notices.saveFailed) ? <SaveFailure /> : null;
}

interface Placed {
  /** Within the safe area. */
  place: ViewStyle;
}

function PassingToast({ place }: Placed): ReactElement | null {
  const dispatch = useAppDispatch();
  const toast = useAppSelector((state) => state.notices.toast);
  const { top, bottom } = useSafeAreaInsets();
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => dispatch(toastHidden()), TOAST_MS);
    return () => clearTimeout(timer);
  }, [toast, dispatch]);
  // Something has been removed, so its neighbour may now lie under the finger.
  useLayoutEffect(() => {
    if (toast?.undo) shieldRecentTap();
  }, [toast]);
  if (!toast) return null;
  return (
    <View style={[layout.phone, styles.passing, { marginTop: top, marginBottom: bottom }, place]}>
      <Toast
        text={toast.text}
        actions={toast.undo && [{ title: 'Undo', onPress: () => dispatch(acceptUndo()) }]}
        onDismiss={() => dispatch(toastHidden())}
      />
    </View>
  );
}

export function ScreenToast({ place }: Placed): ReactElement | null {
  const inFront = useIsFocused();
  return inFront && !use(SheetOpen) ? <PassingToast place={place} /> : null;
}

export function WithNotices({ children }: { children: ReactNode }): ReactElement {
  const [overlays, setOverlays] = useState(0);
  const [context] = useState(() => ({
    notices: (
      <>
        <AnySaveFailure />
        <PassingToast place={IN_SHEET} />
      </>
    ),
    cover() {
      setOverlays((count) => count + 1);
      return () => setOverlays((count) => count - 1);
    },
  }));
  return (
    <NoticesContext value={context}>
      {overlays === 0 && <AnySaveFailure />}
      {/* Measured afresh, so that screens under the save failure do not pad for the status bar twice. */}
      <SafeAreaProvider>
        <SheetOpen value={overlays > 0}>{children}</SheetOpen>
      </SafeAreaProvider>
    </NoticesContext>
  );
}

const styles = StyleSheet.create({
  details: { paddingHorizontal: space.s, paddingBottom: space.s },
  passing: { position: 'absolute', zIndex: 1, pointerEvents: 'box-none' },
});
