import type { ReactNode } from 'react';

import { useMessageToasts } from '@/packages/features/teams/messages/use-message-toasts';

import { BlockedUsersScreen } from '../screens/blocked-users-screen';
import { CountryScreen } from '../screens/country-screen';
import { CreateTeamScreen } from '../screens/create-team-screen';
import { DeleteAccountScreen } from '../screens/delete-account-screen';
import { InboxScreen } from '../screens/inbox-screen';
import { JoinTeamScreen } from '../screens/join-team-screen';
import { LiveFeedScreen } from '../screens/live-feed-screen';
import { PrivacyScreen } from '../screens/privacy-screen';
import { SettingsScreen } from '../screens/settings-screen';
import { TeamDetailScreen } from '../screens/team-detail-screen';
import { TeamReportScreen } from '../screens/team-report-screen';

import type { StackScreens } from './routes';

export const socialScreens: StackScreens = {
  CreateTeam: CreateTeamScreen,
  JoinTeam: JoinTeamScreen,
  TeamDetail: TeamDetailScreen,
  TeamReport: TeamReportScreen,
  Inbox: InboxScreen,
  LiveFeed: LiveFeedScreen,
  Settings: SettingsScreen,
  Country: CountryScreen,
  BlockedUsers: BlockedUsersScreen,
  Privacy: PrivacyScreen,
  DeleteAccount: DeleteAccountScreen,
};

export function SocialEffects(): ReactNode {
  useMessageToasts();
  return null;
}
