import { getIosPushNotificationServiceEnvironmentAsync } from 'expo-application';
import { Platform } from 'react-native';

import { i18n } from '@/packages/lib/i18n';

import { pushService } from './expo-push-service';

jest.mock('expo-application', () => ({ getIosPushNotificationServiceEnvironmentAsync: jest.fn() }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));

const notifications = jest.requireMock('expo-notifications');

afterEach(() => jest.restoreAllMocks());

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('reads the status %j as %s', async (status, expected) => {
  notifications.getPermissionsAsync.mockResolvedValue(status);

  expect(await pushService.getPermission()).toBe(expected);
});

it.each([
  ['development', true],
  ['production', false],
] as const)('registers a %s APNs token with isSandbox %s', async (environment, isSandbox) => {
  notifications.getDevicePushTokenAsync.mockResolvedValue({ type: 'ios', data: 'a1b2' });
  jest.mocked(getIosPushNotificationServiceEnvironmentAsync).mockResolvedValue(environment);

  expect(await pushService.register()).toEqual({ token: 'a1b2', platform: 'ios', isSandbox });
});

it("names Android's channels in the user's language", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  notifications.getDevicePushTokenAsync.mockResolvedValue({ type: 'android', data: 'c3d4' });
  await i18n.changeLanguage('ko');

  await pushService.register();

  expect(notifications.setNotificationChannelAsync.mock.calls).toMatchObject([
    ['agents', { name: '에이전트 대기' }],
    ['teams', { name: '칭찬과 콕 찌르기' }],
  ]);
});

it('invalidates the token and removes the shown alerts on unregister', async () => {
  await pushService.unregister();

  expect(notifications.unregisterForNotificationsAsync).toHaveBeenCalledTimes(1);
  expect(notifications.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
});

it('reports the tap that launched the app only once', () => {
  const data = { kind: 'waiting', sessionId: 'session-1' };
  notifications.getLastNotificationResponse.mockReturnValue({
    notification: { request: { content: { data } } },
  });
  notifications.clearLastNotificationResponse.mockImplementation(() =>
    notifications.getLastNotificationResponse.mockReturnValue(null),
  );
  const listener = jest.fn();

  pushService.addOpenListener(listener);
  pushService.addOpenListener(listener);

  expect(listener.mock.calls).toEqual([[data]]);
});
