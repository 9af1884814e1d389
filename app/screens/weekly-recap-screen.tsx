import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useWeeklyRecaps } from '@/packages/api/queries/activity';
import { QueryView } from '@/packages/components/query-view';
import { CardCaptureLayer } from '@/packages/components/share-card/card-capture-layer';
import { useCardSharing } from '@/packages/components/share-card/use-card-sharing';
import { StackScreen } from '@/packages/components/stack-screen';
import { Skeleton } from '@/packages/components/ui/skeleton';
import { InstallCard } from '@/packages/features/devices/install-card';
import { RecapCard } from '@/packages/features/recap/recap-card';
import { RecapContent } from '@/packages/features/recap/recap-content';
import { getDefaultWeek, WeekSelector, type Week } from '@/packages/features/recap/week-selector';

const SKELETON = (
  <>
    <Skeleton className="h-[450px]" />
    <Skeleton className="h-[52px] rounded-2xl" />
  </>
);

export function WeeklyRecapScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useWeeklyRecaps();
  const [selectedWeek, setSelectedWeek] = useState<Week>();
  const week = selectedWeek ?? getDefaultWeek(query.data);
  const { cardRef, shareCard, isSharing } = useCardSharing();

  return (
    <CardCaptureLayer cardRef={cardRef} card={query.data && <RecapCard recap={query.data[week]} />}>
      <StackScreen title={t('recap.title')}>
        <InstallCard />
        <WeekSelector recaps={query.data} value={week} onChange={setSelectedWeek} />
        <QueryView query={query} skeleton={SKELETON}>
          {(recaps) => (
            <RecapContent recap={recaps[week]} isSharing={isSharing} onShare={shareCard} />
          )}
        </QueryView>
      </StackScreen>
    </CardCaptureLayer>
  );
}
