import './global.css';
import '@/app/i18n/i18n';

import NetInfo from '@react-native-community/netinfo';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from '@/app/components/ErrorBoundary';
import { LanguageEffect } from '@/app/components/profile/LanguageEffect';
import { ToastView } from '@/app/components/ui/ToastView';
import { colors } from '@/app/constants/theme';
import { ServicesContext } from '@/app/context/ServicesContext';
import { SessionProvider } from '@/app/context/SessionContext';
import { SettingsProvider } from '@/app/context/SettingsContext';
import { ToastProvider } from '@/app/context/ToastContext';
import { useAppFonts } from '@/app/hooks/useAppFonts';
import { RootNavigator } from '@/app/navigation/RootNavigator';
import type { Services } from '@/app/services/services';

void SplashScreen.preventAutoHideAsync();
// By default, NetInfo probes a third-party host.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function App({ services }: { services: Services }) {
  const areFontsReady = useAppFonts();

  useEffect(() => {
    if (areFontsReady) SplashScreen.hide();
  }, [areFontsReady]);

  if (!areFontsReady) return null;
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.skyTop }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="light" />
        <ErrorBoundary>
          <ServicesContext value={services}>
            <SettingsProvider>
              <LanguageEffect />
              <ToastProvider>
                <SessionProvider>
                  <RootNavigator />
                </SessionProvider>
                <ToastView />
              </ToastProvider>
            </SettingsProvider>
          </ServicesContext>
        </ErrorBoundary>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
