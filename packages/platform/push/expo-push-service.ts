import { getIosPushNotificationServiceEnvironmentAsync } from 'expo-application';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type { PushData, PushToken } from '@/packages/api/types';
import { i18n } from '@/packages/lib/i18n';

import type { PushPermission, PushService } from './push-service';

// Without a handler, an alert that arrives while the app is open is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Creates the channels that the server sends to, or renames them in the current language. */
async function saveAndroidChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync('agents', {
    name: i18n.t('alerts.channels.agents'),
    importance: Notifications.AndroidImportance.HIGH,
  });
  await Notifications.setNotificationChannelAsync('teams', {
    name: i18n.t('alerts.channels.teams'),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

function convertPermission(status: Notifications.NotificationPermissionsStatus): PushPermission {
  if (status.granted) return 'granted';
  return status.canAskAgain ? 'undetermined' : 'denied';
}

async function convertToken({ type, data }: Notifications.DevicePushToken): Promise<PushToken> {
  if (type === 'android') return { token: data, platform: 'android' };
  const environment = await getIosPushNotificationServiceEnvironmentAsync();
  return { token: data, platform: 'ios', isSandbox: environment === 'development' };
}

export const pushService: PushService = {
  getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    // Android shows its prompt only once a channel exists.
    await saveAndroidChannels();
    return convertPermission(await Notifications.requestPermissionsAsync());
  },

  openSystemSettings: () => Linking.openSettings(),

  async register() {
    await saveAndroidChannels();
    return convertToken(await Notifications.getDevicePushTokenAsync());
  },

  async unregister() {
    Notifications.clearLastNotificationResponse();
    await Notifications.dismissAllNotificationsAsync();
    await Notifications.unregisterForNotificationsAsync();
  },

  addTokenListener(listener) {
    const subscription = Notifications.addPushTokenListener(async (token) =>
      listener(await convertToken(token)),
    );
    return () => subscription.remove();
  },

  addOpenListener(listener) {
    function reportResponse({ notification }: Notifications.NotificationResponse): void {
      // Otherwise the next listener would receive the same tap as a launching one.
      Notifications.clearLastNotificationResponse();
      const { data } = notification.request.content;
      if (data?.kind) listener(data as PushData);
    }

    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) reportResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(reportResponse);
    return () => subscription.remove();
  },
};
