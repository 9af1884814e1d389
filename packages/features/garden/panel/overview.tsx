import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Garden } from '@/packages/api/types';
import { useIsCompactHeight } from '@/packages/lib/use-is-compact-height';

import { EnergySummary } from './energy-summary';
import { FocusSelector } from './focus-selector';

interface OverviewProps {
  garden: Garden;
  installCard: ReactNode;
}

/** The panel while nothing is selected. A compact layout fits it into one row. */
export function Overview({ garden, installCard }: OverviewProps): ReactNode {
  const isCompact = useIsCompactHeight();

  if (isCompact) {
    return (
      <>
        <View className="flex-row items-center gap-4">
          <View className="flex-1">
            <EnergySummary garden={garden} isCompact />
          </View>
          <FocusSelector focus={garden.focus} isCompact />
        </View>
        {installCard}
      </>
    );
  }
  return (
    <>
      <EnergySummary garden={garden} />
      {installCard}
      <FocusSelector focus={garden.focus} />
    </>
  );
}
