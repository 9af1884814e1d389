import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useForest, useToday } from '@/packages/api/queries/activity';
import type { Forest } from '@/packages/api/types';
import { PeriodStepper } from '@/packages/components/period-stepper';
import { QueryView } from '@/packages/components/query-view';
import { CardCaptureLayer } from '@/packages/components/share-card/card-capture-layer';
import { useCardSharing } from '@/packages/components/share-card/use-card-sharing';
import { TabScreen } from '@/packages/components/tab-screen';
import { IconButton } from '@/packages/components/ui/icon-button';
import { InstallCard } from '@/packages/features/devices/install-card';
import { ForestCard } from '@/packages/features/forest/forest-card';
import { ForestMonth } from '@/packages/features/forest/forest-month';
import { ForestSkeleton } from '@/packages/features/forest/forest-skeleton';
import { addMonths, getMonth } from '@/packages/lib/calendar-dates';
import { useFormatters } from '@/packages/lib/formatters';

/** The card of such a month would claim that it has no trees. */
function isFullyLocked({ trees, lockedDates }: Forest): boolean {
  return trees.length === 0 && lockedDates.length > 0;
}

export function ForestScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  // An offset, so that the screen follows the current month when it changes at midnight.
  const [monthOffset, setMonthOffset] = useState(0);
  const month = addMonths(getMonth(today), monthOffset);
  const query = useForest(month);
  const { cardRef, shareCard, isSharing } = useCardSharing();

  return (
    <CardCaptureLayer cardRef={cardRef} card={query.data && <ForestCard forest={query.data} />}>
      <TabScreen
        title={t('common.tabs.forest')}
        subtitle={t('forest.subtitle')}
        actions={
          <IconButton
            icon="share-outline"
            label={t('common.share')}
            isDisabled={!query.data || isFullyLocked(query.data)}
            isLoading={isSharing}
            onPress={shareCard}
          />
        }
      >
        <InstallCard />
        <View className="-mx-3 -my-2">
          <PeriodStepper
            title={formatDate(month, 'yearMonth')}
            previousLabel={t('forest.previousMonth')}
            nextLabel={t('forest.nextMonth')}
            hasPrevious={query.data?.hasEarlierMonth ?? true}
            hasNext={monthOffset < 0}
            onStep={(offset) => setMonthOffset(monthOffset + offset)}
          />
        </View>
        <QueryView query={query} skeleton={<ForestSkeleton month={month} />}>
          {(forest) => <ForestMonth forest={forest} today={today} />}
        </QueryView>
      </TabScreen>
    </CardCaptureLayer>
  );
}
