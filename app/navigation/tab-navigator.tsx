import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '@/packages/components/ui/icon';
import { useColors } from '@/packages/lib/use-colors';
import { playSelectionHaptic } from '@/packages/platform/haptics';

import { ActivityScreen } from '../screens/activity-screen';
import { ForestScreen } from '../screens/forest-screen';
import { GardenScreen } from '../screens/garden-screen';
import { TeamsScreen } from '../screens/teams-screen';

import type { TabParamList } from './routes';

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_BAR_HEIGHT = 58;

function createTabOptions(
  title: string,
  icon: IconName,
  focusedIcon: IconName,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon name={focused ? focusedIcon : icon} size={24} color={focused ? 'primary' : 'muted'} />
    ),
  };
}

export function TabNavigator(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();

  return (
    <Tab.Navigator
      screenListeners={{ tabPress: playSelectionHaptic }}
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      <Tab.Screen
        name="Garden"
        component={GardenScreen}
        options={createTabOptions(t('common.tabs.garden'), 'flower-outline', 'flower')}
      />
      <Tab.Screen
        name="Forest"
        component={ForestScreen}
        options={createTabOptions(t('common.tabs.forest'), 'leaf-outline', 'leaf')}
      />
      <Tab.Screen
        name="Activity"
        component={ActivityScreen}
        options={createTabOptions(t('common.tabs.activity'), 'pulse-outline', 'pulse')}
      />
      <Tab.Screen
        name="Teams"
        component={TeamsScreen}
        options={createTabOptions(t('common.tabs.teams'), 'people-outline', 'people')}
      />
    </Tab.Navigator>
  );
}
