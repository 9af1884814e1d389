import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useToday } from '@/packages/api/queries/activity';
import { treeSizeValues, type CalendarDay, type TreeSize } from '@/packages/api/types';
import { DayButton } from '@/packages/components/day-button';
import { LockedHistoryCard } from '@/packages/components/locked-history-card';
import { PeriodStepper } from '@/packages/components/period-stepper';
import { Card } from '@/packages/components/ui/card';
import { Icon } from '@/packages/components/ui/icon';
import { Section } from '@/packages/components/ui/section';
import { Text } from '@/packages/components/ui/text';
import { WEEK_GRID_FRAME_CLASSES, WeekdayHeader, WeekGrid } from '@/packages/components/week-grid';
import { DAYS_PER_WEEK, getDayOfMonth } from '@/packages/lib/calendar-dates';
import { mergeClasses } from '@/packages/lib/class-names';
import { formatDateRange } from '@/packages/lib/format-date-range';

const PAGE_DAY_COUNT = 5 * DAYS_PER_WEEK;

const LEVEL_CLASSES: Record<TreeSize | 'none', { background: string; text: string }> = {
  none: { background: 'bg-track', text: 'text-muted' },
  S: { background: 'bg-success-tint', text: 'text-foreground' },
  M: { background: 'bg-success-subtle', text: 'text-foreground' },
  L: { background: 'bg-success-fill/70', text: 'text-terminal' },
  XL: { background: 'bg-success-fill', text: 'text-terminal' },
};

function hasActivity({ minutes, isLocked }: CalendarDay): boolean {
  return minutes > 0 || isLocked;
}

/** Five weeks a page, so that each day is large enough to tap. */
export function CalendarHeatmap({ calendar }: { calendar: CalendarDay[] }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const lastPageIndex = Math.ceil(calendar.length / PAGE_DAY_COUNT) - 1;
  const [pageIndex, setPageIndex] = useState(lastPageIndex);
  const startIndex = pageIndex * PAGE_DAY_COUNT;
  const days = calendar.slice(startIndex, startIndex + PAGE_DAY_COUNT);
  const dates = days.map((day) => day.date);

  return (
    <Section title={t('activity.calendar.title')} trailing={<Legend />}>
      <Card
        role="group"
        aria-label={t('activity.calendar.title')}
        className={`${WEEK_GRID_FRAME_CLASSES} px-1.5 pb-2 pt-1`}
      >
        <PeriodStepper
          title={formatDateRange(days)}
          previousLabel={t('activity.calendar.previous')}
          nextLabel={t('activity.calendar.next')}
          hasPrevious={calendar.slice(0, startIndex).some(hasActivity)}
          hasNext={pageIndex < lastPageIndex}
          onStep={(offset) => setPageIndex(pageIndex + offset)}
        />

        <WeekdayHeader />
        <WeekGrid
          dates={dates}
          renderDay={(date) => <DayCell day={days[dates.indexOf(date)]} isToday={date === today} />}
        />
      </Card>
      <LockedHistoryCard dayCount={days.filter((day) => day.isLocked).length} />
    </Section>
  );
}

function DayCell({ day, isToday }: { day: CalendarDay; isToday: boolean }): ReactNode {
  const { background, text } = LEVEL_CLASSES[day.size ?? 'none'];
  return (
    <DayButton day={day} className="h-[46px] p-[3px]">
      <View
        className={mergeClasses(
          'flex-1 items-center justify-center rounded-xl',
          background,
          isToday && 'border-2 border-foreground',
        )}
      >
        <Text variant="caption" maxFontSizeMultiplier={1.4} className={`font-semibold ${text}`}>
          {getDayOfMonth(day.date)}
        </Text>
        {day.isLocked && <Icon name="lock-closed" size={10} />}
      </View>
    </DayButton>
  );
}

function Legend(): ReactNode {
  const { t } = useTranslation();
  return (
    <View aria-hidden className="flex-row items-center gap-1">
      <Text variant="footnote">{t('activity.calendar.less')}</Text>
      {treeSizeValues.map((size) => (
        <View key={size} className={`h-3 w-3 rounded ${LEVEL_CLASSES[size].background}`} />
      ))}
      <Text variant="footnote">{t('activity.calendar.more')}</Text>
    </View>
  );
}
