import { Literata_600SemiBold } from '@expo-google-fonts/literata/600SemiBold';
import { NotoSans_400Regular } from '@expo-google-fonts/noto-sans/400Regular';
import { NotoSans_600SemiBold } from '@expo-google-fonts/noto-sans/600SemiBold';
import { useFonts } from 'expo-font';
import { useEffect, useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StatusBar, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { layout } from '@/components/ui/layout';
import { TapGuard } from '@/components/ui/TapGuard';
import { keepFailure, keptAs } from '@/shared/failures/failureLog';
import { openRepository } from '@/shared/platform/openRepository';
import { openStore, type AppStore } from '@/shared/store/store';
import { colours } from '@/shared/theme/tokens';
import { CannotOpen, ScreenFailed } from './Failures';
import { Navigator } from './Navigator';
import { WithNotices } from './Notices';

type Opening = { store: AppStore } | { error: unknown } | null;

// Android can remake the activity, and with it every component, while this module lives on.
// The store must live on too, since it may hold a save that awaits Retry.
let appStore: Promise<AppStore> | undefined;

function openStoreOnce(): Promise<AppStore> {
  appStore ??= openRepository()
    .then(openStore)
    .catch((error: unknown) => {
      keepFailure('Opening', error);
      appStore = undefined;
      throw error;
    });
  return appStore;
}

export function App(): ReactElement {
  const [fontsLoaded, fontError] = useFonts({
    NotoSans_400Regular,
    NotoSans_600SemiBold,
    Literata_600SemiBold,
  });
  useEffect(() => {
    if (fontError) keepFailure('Loading the fonts', fontError);
  }, [fontError]);
  const [opening, setOpening] = useState<Opening>(null);
  const waiting = opening === null;
  useEffect(() => {
    if (!waiting) return;
    openStoreOnce().then(
      (store) => setOpening({ store }),
      (error: unknown) => setOpening({ error }),
    );
  }, [waiting]);

  const ready = opening && (fontsLoaded || fontError);
  return (
    <GestureHandlerRootView style={styles.window}>
      <StatusBar barStyle="dark-content" />
      <TapGuard>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <View style={[layout.phone, styles.app]}>
            {ready && 'error' in opening && (
              <CannotOpen error={opening.error} onRetry={() => setOpening(null)} />
            )}
            {ready && 'store' in opening && (
              <Provider store={opening.store}>
                <WithNotices>
                  <ErrorBoundary
                    FallbackComponent={ScreenFailed}
                    onError={keptAs('Drawing a screen')}
                  >
                    <Navigator />
                  </ErrorBoundary>
                </WithNotices>
              </Provider>
            )}
          </View>
        </SafeAreaProvider>
      </TapGuard>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, backgroundColor: colours.sunken },
  app: { flex: 1, backgroundColor: colours.ground },
});
