import {
  BottomTabBar,
  createBottomTabNavigator,
  type BottomTabBarProps,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useInbox } from '@/packages/api/queries/inbox';
import { Icon, type IconName } from '@/packages/components/ui/icon';
import { AgentBar } from '@/packages/features/sessions/agent-bar';
import { useWaitingCount } from '@/packages/features/sessions/use-waiting-count';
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

function createBadgeOptions(count: number, label: string): BottomTabNavigationOptions {
  return count > 0 ? { tabBarBadge: count, tabBarAccessibilityLabel: label } : {};
}

function renderTabBar(props: BottomTabBarProps): ReactNode {
  return (
    <>
      <AgentBar onPress={(sessionId) => props.navigation.navigate('Activity', { sessionId })} />
      <BottomTabBar {...props} />
    </>
  );
}

export function TabNavigator(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const waitingCount = useWaitingCount();
  const unreadCount = useInbox().data?.unreadCount ?? 0;

  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenListeners={{ tabPress: playSelectionHaptic }}
      screenOptions={{
        headerShown: false,
        tabBarBadgeStyle: { color: colors.terminal, fontSize: 11, fontWeight: '700' },
        tabBarInactiveTintColor: colors.muted,
        tabBarAllowFontScaling: false,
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
        options={{
          ...createTabOptions(t('common.tabs.activity'), 'pulse-outline', 'pulse'),
          ...createBadgeOptions(waitingCount, t('alerts.activityBadge', { count: waitingCount })),
        }}
      />
      <Tab.Screen
        name="Teams"
        component={TeamsScreen}
        options={{
          ...createTabOptions(t('common.tabs.teams'), 'people-outline', 'people'),
          ...createBadgeOptions(unreadCount, t('alerts.teamsBadge', { count: unreadCount })),
        }}
      />
    </Tab.Navigator>
  );
}
