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
import { DamagedFile } from '@/shared/storage/rescue';
import { openStore, type AppStore } from '@/shared/store/store';
import { colours } from '@/shared/theme/tokens';
import { CannotOpen, ScreenFailed } from './Failures';
import { Navigator } from './Navigator';
import { WithNotices } from './Notices';
import { Damaged, RescueReport } from './Rescue';

type Opening = { store: AppStore } | { damage: DamagedFile } | { error: unknown };

// Android can remake the activity, and with it every component, while this module lives on.
// So must the store, which may hold a save that awaits Retry, and a damaged file, which is open.
let latest: Promise<Opening> | undefined;

function openAfter(step: Promise<void>): Promise<Opening> {
  latest = step
    .then(openRepository)
    .then(openStore)
    .then(
      (store) => ({ store }),
      (error: unknown) => {
        if (error instanceof DamagedFile) return { damage: error };
        keepFailure('Opening', error);
        latest = undefined;
        return { error };
      },
    );
  return latest;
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
  const [opening, setOpening] = useState<Opening | null>(null);
  const waiting = opening === null;
  useEffect(() => {
    if (waiting) void (latest ?? openAfter(Promise.resolve())).then(setOpening);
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
            {ready && 'damage' in opening && (
              <Damaged
                damage={opening.damage}
                onChoose={(choice) => void openAfter(choice()).then(setOpening)}
              />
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
                  <RescueReport />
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
