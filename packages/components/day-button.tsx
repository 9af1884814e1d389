import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import type { CalendarDay } from '@/packages/api/types';
import { useFormatters } from '@/packages/lib/formatters';

interface DayButtonProps {
  day: CalendarDay;
  /** Appended to the accessibility label, after the date and the time coded. */
  description?: string;
  className: string;
  children: ReactNode;
}

/** A day in a chart or calendar. Opens its details, or the paywall if it is locked. */
export function DayButton({ day, description, className, children }: DayButtonProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDuration } = useFormatters();
  const navigation = useNavigation();
  const { date, minutes, isLocked } = day;
  const value = isLocked ? t('activity.locked.label') : formatDuration(minutes);

  function openDay(): void {
    if (isLocked) navigation.navigate('Paywall', { benefit: 'history' });
    else navigation.navigate('DayDetail', { date });
  }

  return (
    <Pressable
      role="button"
      aria-label={[formatDate(date, 'full'), value, description].filter(Boolean).join(', ')}
      onPress={openDay}
      className={`active:opacity-60 ${className}`}
    >
      {children}
    </Pressable>
  );
}
