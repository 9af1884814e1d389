import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.mossbit';

const config: ExpoConfig = {
  name: 'Mossbit',
  slug: 'mossbit',
  scheme: 'mossbit',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/adaptive-icon-monochrome.png',
      backgroundColor: '#A6DCF9',
    },
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
  },
  plugins: [
    'expo-secure-store',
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

export default config;
