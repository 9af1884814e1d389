import { createFormatters } from './formatters';
import { i18n } from './i18n';

/** "Apr 19 – Apr 25" for ascending `days`, in the current language. */
export function formatDateRange(days: { date: string }[]): string {
  const { formatDate } = createFormatters(i18n.language);
  return i18n.t('activity.dateRange', {
    first: formatDate(days[0].date, 'monthDay'),
    last: formatDate(days[days.length - 1].date, 'monthDay'),
  });
}
