import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { type ReactElement, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastHost } from '@/components/common/ToastHost';
import { useAppFonts } from '@/hooks/useAppFonts';
import { usePreferencesStore } from '@/hooks/usePreferencesStore';
import { useTheme } from '@/hooks/useTheme';
import { type AppServices } from '@/services/appServices';

import { RootNavigator } from './navigation/RootNavigator';
import { RootErrorBoundary } from './RootErrorBoundary';
import { ServicesProvider } from './ServicesProvider';

// The splash stays until the first frame can be drawn in the right font and theme.
void SplashScreen.preventAutoHideAsync();

// At the first launch, Android can read the root's direction before expo-localization forces RTL.
const ROOT_STYLE = { flex: 1, direction: 'rtl' } as const;

export function Root({ services }: { services: AppServices }): ReactElement | null {
  const areFontsReady = useAppFonts();
  const arePreferencesReady = usePreferencesStore((state) => state.isHydrated);
  const isReady = areFontsReady && arePreferencesReady;
  const { colors } = useTheme();

  useEffect(() => {
    void SystemUI.setBackgroundColorAsync(colors.background);
  }, [colors.background]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView style={ROOT_STYLE}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        {/* Every screen has a navy header, in both themes. */}
        <StatusBar style="light" />
        <ServicesProvider services={services}>
          <RootErrorBoundary>
            <RootNavigator />
          </RootErrorBoundary>
        </ServicesProvider>
        <ToastHost />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** Binds `services` to the root, since registerRootComponent passes no props. */
export function createRoot(services: AppServices): () => ReactElement {
  return function App() {
    return <Root services={services} />;
  };
}
