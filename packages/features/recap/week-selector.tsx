import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '@/packages/api/queries/activity';
import type { WeeklyRecaps } from '@/packages/api/types';
import { SegmentedControl } from '@/packages/components/ui/segmented-control';
import { getWeekStart } from '@/packages/lib/calendar-dates';
import { formatDateRange } from '@/packages/lib/format-date-range';

export type Week = keyof WeeklyRecaps;

const WEEKS: Week[] = ['thisWeek', 'lastWeek'];

/** Last week until this week has any coding, as on a Monday morning. */
export function getDefaultWeek(recaps: WeeklyRecaps | undefined): Week {
  return recaps?.thisWeek.minutes === 0 && recaps.lastWeek.minutes > 0 ? 'lastWeek' : 'thisWeek';
}

interface WeekSelectorProps {
  recaps: WeeklyRecaps | undefined;
  value: Week;
  onChange: (week: Week) => void;
}

/** Recaps cached in an earlier week are named by their dates. */
export function WeekSelector({ recaps, value, onChange }: WeekSelectorProps): ReactNode {
  const { t } = useTranslation();
  const weekStart = getWeekStart(useToday());

  function getLabel(week: Week): string {
    if (!recaps || recaps.thisWeek.days[0].date >= weekStart) return t(`recap.${week}`);
    return formatDateRange(recaps[week].days);
  }

  return (
    <SegmentedControl
      label={t('recap.week')}
      options={WEEKS.map((week) => ({ value: week, label: getLabel(week) }))}
      value={value}
      onChange={onChange}
    />
  );
}
