import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useGarden } from '@/packages/api/queries/garden';
import { useIsForeground } from '@/packages/api/use-is-foreground';
import { QueryView } from '@/packages/components/query-view';
import { Skeleton } from '@/packages/components/ui/skeleton';

import { GardenContent, type GardenTabProps } from './garden-content';
import { GardenHeader } from './garden-header';
import { Panel } from './panel/panel';
import { useSkyPhase } from './scene/use-sky-phase';

function GardenSkeleton(): ReactNode {
  return (
    <View className="flex-1">
      <Skeleton className="flex-1 rounded-none" />
      <Panel>
        <Skeleton className="h-11 w-44" />
        <Skeleton className="h-3" />
        <Skeleton className="h-12 rounded-2xl" />
      </Panel>
    </View>
  );
}

export function GardenTab(props: GardenTabProps): ReactNode {
  const query = useGarden();
  const isFocused = useIsFocused();
  const isVisible = useIsForeground() && isFocused;
  const skyPhase = useSkyPhase(isVisible);
  const isNight = skyPhase === 'night';

  return (
    <View className="flex-1 bg-background">
      {isFocused && query.data && <StatusBar style={isNight ? 'light' : 'dark'} />}
      <GardenHeader garden={query.data} isNight={isNight} />
      <QueryView query={query} skeleton={<GardenSkeleton />}>
        {(garden) => (
          <GardenContent garden={garden} skyPhase={skyPhase} isVisible={isVisible} {...props} />
        )}
      </QueryView>
    </View>
  );
}
