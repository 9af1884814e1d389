import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '@/packages/api/queries/activity';
import { useUser } from '@/packages/api/queries/user';
import { EmptyState } from '@/packages/components/empty-state';

export function EmptyDay({ date }: { date: string }): ReactNode {
  const { t } = useTranslation();
  const { slime } = useUser();
  const messageKey = date === useToday() ? 'emptyToday' : 'emptyPast';

  return (
    <EmptyState
      slime={{ ...slime, eyes: 'eyes_sleepy' }}
      title={t(`activity.day.${messageKey}.title`)}
      message={t(`activity.day.${messageKey}.message`)}
    />
  );
}
