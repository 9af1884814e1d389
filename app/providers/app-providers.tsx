import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashView } from '@/packages/components/crash-view';
import { ToastOverlay, ToastProvider } from '@/packages/components/toast';
import { FONT_ASSETS } from '@/packages/lib/fonts';
import { i18n } from '@/packages/lib/i18n';
import { ReducedMotionProvider } from '@/packages/lib/reduced-motion';
import { ServicesContext, type Services } from '@/packages/platform/services';

import { AuthProvider } from './auth-provider';
import { QueryProvider } from './query-provider';
import { useQueryManagers } from './use-query-managers';

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

export function AppProviders({ services, children }: AppProvidersProps): ReactNode {
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...Ionicons.font });
  const [hasCrashed, setHasCrashed] = useState(false);
  useQueryManagers(services.connectivity);

  function handleCrash(): void {
    setHasCrashed(true);
    SplashScreen.hide();
  }

  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <SafeAreaProvider>
          <StatusBar style="auto" />
          <ReducedMotionProvider>
            <ErrorBoundary FallbackComponent={CrashView} onError={handleCrash}>
              <ToastProvider>
                <AuthProvider>
                  <QueryProvider hasCrashed={hasCrashed}>
                    {(areFontsLoaded || fontError) && children}
                    <ToastOverlay />
                  </QueryProvider>
                </AuthProvider>
              </ToastProvider>
            </ErrorBoundary>
          </ReducedMotionProvider>
        </SafeAreaProvider>
      </I18nextProvider>
    </ServicesContext>
  );
}
