import { useRoute, type RouteProp } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '@/packages/api/queries/activity';
import { PeriodStepper } from '@/packages/components/period-stepper';
import { StackScreen } from '@/packages/components/stack-screen';
import { Card } from '@/packages/components/ui/card';
import { DayDetail } from '@/packages/features/activity/day-detail';
import { addDays } from '@/packages/lib/calendar-dates';
import { useFormatters } from '@/packages/lib/formatters';

import type { StackParamList } from '../navigation/routes';

export function DayDetailScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { params } = useRoute<RouteProp<StackParamList, 'DayDetail'>>();
  const [date, setDate] = useState(params.date);
  const today = useToday();
  const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);

  return (
    <StackScreen title={t('activity.day.title')}>
      <Card className="rounded-2xl px-1 py-0.5">
        <PeriodStepper
          title={formatDate(date, isCurrentYear ? 'full' : 'yearMonthDay')}
          previousLabel={t('activity.day.previous')}
          nextLabel={t('activity.day.next')}
          hasPrevious
          hasNext={date < today}
          onStep={(offset) => setDate(addDays(date, offset))}
        />
      </Card>
      <DayDetail date={date} />
    </StackScreen>
  );
}
