import type { ReactNode } from 'react';

import { useScreenPrefetch } from '@/packages/api/use-screen-prefetch';

import { AddDeviceScreen } from '../screens/add-device-screen';

import { ActivityEffects, activityScreens } from './activity-screens';
import { ProEffects, proScreens } from './pro-screens';
import type { StackParamList, StackScreens } from './routes';
import { SocialEffects, socialScreens } from './social-screens';
import { Stack, STACK_OPTIONS } from './stack';
import { TabNavigator } from './tab-navigator';
import { WardrobeEffects, wardrobeScreens } from './wardrobe-screens';

const screens: StackScreens = {
  Tabs: TabNavigator,
  AddDevice: AddDeviceScreen,
  ...activityScreens,
  ...proScreens,
  ...socialScreens,
  ...wardrobeScreens,
};

export function MainStack(): ReactNode {
  useScreenPrefetch();

  return (
    <>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        {Object.entries(screens).map(([name, component]) => (
          <Stack.Screen key={name} name={name as keyof StackParamList} component={component} />
        ))}
      </Stack.Navigator>
      <ActivityEffects />
      <ProEffects />
      <SocialEffects />
      <WardrobeEffects />
    </>
  );
}
