import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { i18n } from './i18n';

const DATE_STYLES = {
  full: { weekday: 'long', month: 'long', day: 'numeric' },
  monthDay: { month: 'short', day: 'numeric' },
  yearMonth: { year: 'numeric', month: 'long' },
  yearMonthDay: { year: 'numeric', month: 'long', day: 'numeric' },
  weekday: { weekday: 'long' },
  weekdayNarrow: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

/** Creating a format is slow on Hermes, and a calendar formats dozens of dates. */
const dateFormatCache: Record<string, Intl.DateTimeFormat> = {};

function getDateFormat(language: string, style: DateStyle): Intl.DateTimeFormat {
  const key = `${language}:${style}`;
  dateFormatCache[key] ??= new Intl.DateTimeFormat(language, {
    ...DATE_STYLES[style],
    timeZone: 'UTC',
  });
  return dateFormatCache[key];
}

interface Formatters {
  formatNumber: (value: number) => string;
  /** "3h 26m", "45m" or "2h". */
  formatDuration: (minutes: number) => string;
  /** Formats a `yyyy-mm-dd` date or `yyyy-mm` month, whatever the phone's time zone. */
  formatDate: (date: string, style: DateStyle) => string;
  /** "just now", "5 min ago", "3 h ago" or "2 days ago". */
  formatTimeAgo: (timestamp: string, nowMs: number) => string;
}

export function createFormatters(language: string): Formatters {
  const t = i18n.getFixedT(language);

  return {
    formatNumber: (value) => t('units.number', { value }),

    formatDuration(totalMinutes) {
      const hours = Math.floor(totalMinutes / 60);
      const minutes = totalMinutes % 60;
      if (hours === 0) return t('units.minutes', { minutes });
      if (minutes === 0) return t('units.hours', { hours });
      return t('units.hoursMinutes', { hours, minutes });
    },

    formatDate: (date, style) => getDateFormat(language, style).format(new Date(date)),

    formatTimeAgo(timestamp, nowMs) {
      const minutes = Math.floor((nowMs - Date.parse(timestamp)) / 60_000);
      const hours = Math.floor(minutes / 60);
      if (minutes < 1) return t('units.justNow');
      if (hours < 1) return t('units.minutesAgo', { minutes });
      if (hours < 24) return t('units.hoursAgo', { hours });
      return t('units.daysAgo', { count: Math.floor(hours / 24) });
    },
  };
}

export function useFormatters(): Formatters {
  const { language } = useTranslation().i18n;
  return useMemo(() => createFormatters(language), [language]);
}
