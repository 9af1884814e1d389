import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withStringsXml } from 'expo/config-plugins';
import type { Widget } from 'react-native-android-widget';

import en from './packages/lib/i18n/locales/en/widgets.json';
import ja from './packages/lib/i18n/locales/ja/widgets.json';
import ko from './packages/lib/i18n/locales/ko/widgets.json';

type IntentFilters = NonNullable<ExpoConfig['android']>['intentFilters'];

const APPLICATION_ID = 'app.mossbit';
const BUILD_NUMBER = 1;
/** Satisfies `@bacons/apple-targets`, which warns without a team. Xcode can sign nothing with it. */
const PLACEHOLDER_APPLE_TEAM_ID = 'XXXXXXXXXX';

const apiUrl = process.env.EXPO_PUBLIC_API_URL?.trim();
/** Without a server address only the dev entry point can start, so the build is no release. */
const defaultAppleTeamId = apiUrl ? undefined : PLACEHOLDER_APPLE_TEAM_ID;
/** The host whose invite links open the app. Both systems verify it only over HTTPS. */
const inviteHost = apiUrl?.startsWith('https://') ? new URL(apiUrl).hostname : undefined;

const ANDROID_WIDGET: Widget = {
  name: 'Summary',
  label: '@string/widget_name',
  description: '@string/widget_description',
  previewImage: './assets/images/widget-preview.png',
  minWidth: '130dp',
  minHeight: '130dp',
  targetCellWidth: 4,
  targetCellHeight: 2,
  resizeMode: 'horizontal',
  // The shortest period that Android allows. A redraw selects the current date's entry.
  updatePeriodMillis: 30 * 60_000,
};

function createInviteIntentFilters(host: string): IntentFilters {
  return [
    {
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: ['https', 'http'].map((scheme) => ({ scheme, host, path: '/join' })),
    },
  ];
}

function createWidgetStrings(messages: {
  name: string;
  description: string;
}): Record<string, string> {
  return { widget_name: messages.name, widget_description: messages.description };
}

/** `locales` writes only translations, and Android also requires a default for each string. */
function withDefaultWidgetStrings(expoConfig: ExpoConfig): ExpoConfig {
  return withStringsXml(expoConfig, (modConfig) => {
    const items = Object.entries(createWidgetStrings(en)).map(([name, value]) =>
      AndroidConfig.Resources.buildResourceItem({ name, value }),
    );
    modConfig.modResults = AndroidConfig.Strings.setStringItem(items, modConfig.modResults);
    return modConfig;
  });
}

const config: ExpoConfig = {
  name: 'Mossbit',
  slug: 'mossbit',
  scheme: 'mossbit',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  locales: {
    ko: { android: createWidgetStrings(ko) },
    ja: { android: createWidgetStrings(ja) },
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    icon: { light: './assets/images/icon.png', dark: './assets/images/splash-icon.png' },
    appleTeamId: process.env.APPLE_TEAM_ID || defaultAppleTeamId,
    associatedDomains: inviteHost ? [`applinks:${inviteHost}`] : undefined,
    config: { usesNonExemptEncryption: false },
    entitlements: {
      'com.apple.developer.usernotifications.time-sensitive': true,
      'com.apple.security.application-groups': [`group.${APPLICATION_ID}`],
    },
    privacyManifests: {
      NSPrivacyAccessedAPITypes: [
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
          // The app's own defaults, and those of its app group.
          NSPrivacyAccessedAPITypeReasons: ['CA92.1', '1C8F.1'],
        },
      ],
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/adaptive-icon-monochrome.png',
      backgroundImage: './assets/images/adaptive-icon-background.png',
    },
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    intentFilters: inviteHost ? createInviteIntentFilters(inviteHost) : undefined,
  },
  plugins: [
    'expo-secure-store',
    'expo-background-task',
    '@bacons/apple-targets',
    ['react-native-android-widget', { widgets: [ANDROID_WIDGET] }],
    ['expo-localization', { supportedLocales: ['en', 'ko', 'ja'] }],
    ['expo-notifications', { icon: './assets/images/notification-icon.png', color: '#3AA56B' }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-icon.png',
        imageWidth: 192,
        backgroundColor: '#FFFFFF',
        dark: { backgroundColor: '#0F172A' },
      },
    ],
  ],
};

export default withDefaultWidgetStrings(config);
