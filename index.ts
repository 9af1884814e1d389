import './global.css';

import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { App } from '@/app/app';
import { loadStoreBilling } from '@/modules/store-billing';
import { loadWatchConnectivity } from '@/modules/watch-connectivity';
import { renderSummaryWidget } from '@/packages/features/widgets/android/summary-widget';
import { refreshWidgets } from '@/packages/features/widgets/refresh-widgets';
import { parseApiUrl } from '@/packages/platform/api-url';
import { createBaseServices } from '@/packages/platform/base-services';
import { StoreBilling } from '@/packages/platform/billing/store-billing';
import { pushService } from '@/packages/platform/push/expo-push-service';
import type { Services } from '@/packages/platform/services';
import { registerAndroidWidget } from '@/packages/platform/widgets/android-widget-service';
import { createAppleWidgetService } from '@/packages/platform/widgets/apple-widget-service';
import { registerBackgroundRefresh } from '@/packages/platform/widgets/background-refresh';

const platform = Platform.OS === 'ios' ? 'ios' : 'android';
const baseServices = createBaseServices(parseApiUrl(process.env.EXPO_PUBLIC_API_URL));

const services: Services = {
  ...baseServices,
  push: pushService,
  billing: new StoreBilling(loadStoreBilling(), platform),
  widgets:
    platform === 'ios'
      ? createAppleWidgetService(loadWatchConnectivity())
      : registerAndroidWidget(baseServices.cacheStorage, (summary, size) =>
          renderSummaryWidget(summary, size, baseServices.localization.getLocale()),
        ),
};

// RootNavigator hides it once the fonts, the sign-in and the cache have loaded.
void SplashScreen.preventAutoHideAsync();
void registerBackgroundRefresh(() => refreshWidgets(services));
registerRootComponent(() => createElement(App, { services }));
