import type { ReactNode } from 'react';

import { AddDeviceScreen } from '../screens/add-device-screen';
import { BlockedUsersScreen } from '../screens/blocked-users-screen';
import { CountryScreen } from '../screens/country-screen';
import { CreateTeamScreen } from '../screens/create-team-screen';
import { DayDetailScreen } from '../screens/day-detail-screen';
import { DecorScreen } from '../screens/decor-screen';
import { DeleteAccountScreen } from '../screens/delete-account-screen';
import { InboxScreen } from '../screens/inbox-screen';
import { JoinTeamScreen } from '../screens/join-team-screen';
import { LiveFeedScreen } from '../screens/live-feed-screen';
import { PaywallScreen } from '../screens/paywall-screen';
import { PrivacyScreen } from '../screens/privacy-screen';
import { SettingsScreen } from '../screens/settings-screen';
import { TeamDetailScreen } from '../screens/team-detail-screen';
import { TeamReportScreen } from '../screens/team-report-screen';
import { WardrobeScreen } from '../screens/wardrobe-screen';
import { WeeklyRecapScreen } from '../screens/weekly-recap-screen';

import { AppEffects } from './app-effects';
import { Stack, STACK_OPTIONS } from './stack';
import { TabNavigator } from './tab-navigator';

export function MainStack(): ReactNode {
  return (
    <>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="AddDevice" component={AddDeviceScreen} />
        <Stack.Screen name="Wardrobe" component={WardrobeScreen} />
        <Stack.Screen name="Decor" component={DecorScreen} />
        <Stack.Screen name="DayDetail" component={DayDetailScreen} />
        <Stack.Screen name="WeeklyRecap" component={WeeklyRecapScreen} />
        <Stack.Screen name="CreateTeam" component={CreateTeamScreen} />
        <Stack.Screen name="JoinTeam" component={JoinTeamScreen} />
        <Stack.Screen name="TeamDetail" component={TeamDetailScreen} />
        <Stack.Screen name="TeamReport" component={TeamReportScreen} />
        <Stack.Screen name="Inbox" component={InboxScreen} />
        <Stack.Screen name="LiveFeed" component={LiveFeedScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Country" component={CountryScreen} />
        <Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        <Stack.Screen
          name="Paywall"
          component={PaywallScreen}
          options={{ animation: 'slide_from_bottom' }}
        />
      </Stack.Navigator>
      <AppEffects />
    </>
  );
}
