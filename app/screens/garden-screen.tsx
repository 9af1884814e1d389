import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { InstallCard } from '@/packages/features/devices/install-card';
import { GardenTab } from '@/packages/features/garden/garden-tab';

import type { TabParamList } from '../navigation/routes';

export function GardenScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabParamList, 'Garden'>): ReactNode {
  return (
    <GardenTab
      placeItemId={route.params?.placeItemId}
      onPlacementEnd={() => navigation.setParams({ placeItemId: undefined })}
      installCard={<InstallCard />}
    />
  );
}
