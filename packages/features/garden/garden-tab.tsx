import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useGarden } from '@/packages/api/queries/garden';
import { useIsForeground } from '@/packages/api/use-is-foreground';
import { QueryView } from '@/packages/components/query-view';
import { ScreenFrame } from '@/packages/components/screen-frame';
import { ScrollContent } from '@/packages/components/scroll-content';
import { getLocalTime } from '@/packages/lib/local-time';
import { useClockValue } from '@/packages/lib/use-clock-value';

import { GardenContent, type GardenTabProps } from './garden-content';
import { GardenSkeleton } from './garden-skeleton';
import { GardenHeader } from './header/garden-header';
import { getSkyPhase } from './scene/lighting';
import { useSceneViewport } from './scene/use-scene-viewport';

export function GardenTab(props: GardenTabProps): ReactNode {
  const query = useGarden();
  const viewport = useSceneViewport(query.data?.areas.length ?? 1);
  const isFocused = useIsFocused();
  const isVisible = useIsForeground() && isFocused;
  const skyPhase = useClockValue(() => getSkyPhase(getLocalTime().hour));
  const isUnavailable = !query.data && (query.isError || query.isPaused);

  const content = (
    <QueryView query={query} skeleton={<GardenSkeleton />}>
      {(garden) => (
        <GardenContent
          garden={garden}
          viewport={viewport}
          skyPhase={skyPhase}
          isVisible={isVisible}
          {...props}
        />
      )}
    </QueryView>
  );

  return (
    <View className="flex-1 bg-background">
      <GardenHeader
        garden={query.data}
        viewport={viewport}
        isNight={skyPhase === 'night'}
        isOverScene={!isUnavailable}
      />
      {isUnavailable ? (
        <ScreenFrame>
          <View className="flex-1 pt-14">
            <ScrollContent>{content}</ScrollContent>
          </View>
        </ScreenFrame>
      ) : (
        content
      )}
    </View>
  );
}
