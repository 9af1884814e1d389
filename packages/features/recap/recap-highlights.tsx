import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { WeeklyRecap } from '@/packages/api/types';
import { ListGroup, ListRow } from '@/packages/components/ui/list-row';
import { useFormatters } from '@/packages/lib/formatters';

/** The figures that are for the user alone, and so are not on the card. */
export function RecapHighlights({ recap }: { recap: WeeklyRecap }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDuration, formatNumber } = useFormatters();
  const bestDay = recap.days.reduce((best, day) => (day.minutes > best.minutes ? day : best));
  const difference = recap.minutes - recap.previousMinutes;

  return (
    <ListGroup>
      <ListRow
        icon={difference < 0 ? 'trending-down' : 'trending-up'}
        title={t('recap.change')}
        description={t('recap.changeDescription')}
        value={`${difference < 0 ? '−' : '+'}${formatDuration(Math.abs(difference))}`}
      />
      <ListRow
        icon="trophy-outline"
        title={t('recap.bestDay')}
        description={formatDate(bestDay.date, 'weekday')}
        value={formatDuration(bestDay.minutes)}
      />
      <ListRow
        icon="document-text-outline"
        title={t('recap.filesEdited')}
        value={formatNumber(recap.files)}
      />
      <ListRow
        icon="flash-outline"
        title={t('recap.energyEarned')}
        value={formatNumber(recap.energy)}
      />
    </ListGroup>
  );
}
