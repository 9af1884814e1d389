import type { Locale, Summary, SummaryEntry } from '@/packages/api/types';
import { getChartScaleMinutes } from '@/packages/lib/chart-scale';
import { formatHoursMinutes } from '@/packages/lib/format-hours-minutes';
import { createFormatters } from '@/packages/lib/formatters';
import { i18n } from '@/packages/lib/i18n';
import type { WidgetEntry, WidgetSummary } from '@/packages/platform/widgets/widget-summary';
import { getSlimeLayers } from '@/packages/sprites/slime-layers';

function buildEntry({ date, streak, days }: SummaryEntry, locale: Locale): WidgetEntry {
  const t = i18n.getFixedT(locale);
  const { formatDate, formatDuration } = createFormatters(locale);
  const todayMinutes = days.at(-1)?.minutes ?? 0;
  const weekMinutes = days.reduce((sum, day) => sum + day.minutes, 0);
  const scaleMinutes = getChartScaleMinutes(days);
  const texts = {
    today: formatDuration(todayMinutes),
    week: formatDuration(weekMinutes),
    streak: t('widgets.dayCount', { count: streak }),
  };

  return {
    date,
    isEmpty: weekMinutes === 0,
    todayText: texts.today,
    todayShortText: formatHoursMinutes(todayMinutes),
    weekText: texts.week,
    streakText: texts.streak,
    inlineText: t('widgets.inline', texts),
    accessibilityLabel: t('widgets.accessibilityLabel', texts),
    days: days.map((day) => ({
      weekdayLabel: formatDate(day.date, 'weekdayNarrow'),
      minutes: day.minutes,
      fraction: day.minutes / scaleMinutes,
    })),
  };
}

/** Precomputes every text and bar, so that a widget only selects an entry and draws it. */
export function buildWidgetSummary({ slime, entries }: Summary, locale: Locale): WidgetSummary {
  const t = i18n.getFixedT(locale);
  const { belowFace, face, aboveFace } = getSlimeLayers(slime);

  return {
    slimeLayers: ['slime/shadow', ...belowFace, face, ...aboveFace],
    labels: {
      today: t('widgets.today'),
      week: t('widgets.week'),
      empty: t('widgets.empty'),
      emptyShort: t('widgets.emptyShort'),
    },
    entries: entries.map((entry) => buildEntry(entry, locale)),
  };
}
