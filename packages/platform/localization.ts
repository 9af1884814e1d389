import { getCalendars, getLocales } from 'expo-localization';

import { localeValues, type Locale } from '@/packages/api/types';

export interface LocalizationService {
  /** The first of the phone's preferred languages that the app supports. */
  getLocale(): Locale;
  getTimeZone(): string;
}

function isLocale(languageCode: string | null): languageCode is Locale {
  return localeValues.some((locale) => locale === languageCode);
}

export const localization: LocalizationService = {
  getLocale: () =>
    getLocales()
      .map((locale) => locale.languageCode)
      .find(isLocale) ?? 'en',
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
};
