import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useGarden } from '@/packages/api/queries/garden';
import { useIsForeground } from '@/packages/api/use-is-foreground';
import { QueryView } from '@/packages/components/query-view';

import { GardenContent, type GardenTabProps } from './garden-content';
import { GardenHeader } from './garden-header';
import { GardenSkeleton } from './garden-skeleton';
import { useSkyPhase } from './scene/use-sky-phase';

export function GardenTab(props: GardenTabProps): ReactNode {
  const query = useGarden();
  const isFocused = useIsFocused();
  const isVisible = useIsForeground() && isFocused;
  const skyPhase = useSkyPhase(isVisible);

  return (
    <View className="flex-1 bg-background">
      <GardenHeader garden={query.data} isNight={skyPhase === 'night'} />
      <QueryView query={query} skeleton={<GardenSkeleton />}>
        {(garden) => (
          <GardenContent garden={garden} skyPhase={skyPhase} isVisible={isVisible} {...props} />
        )}
      </QueryView>
    </View>
  );
}
