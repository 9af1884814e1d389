import type { NavigatorScreenParams } from '@react-navigation/native';

import type { ItemId, ItemType } from '@/packages/api/types';
import type { ProBenefit } from '@/packages/features/paywall/pro-benefit';

export type TabParamList = {
  Garden: { placeItemId?: ItemId } | undefined;
  Forest: undefined;
  Activity: { sessionId?: string } | undefined;
  Teams: undefined;
};

export type StackParamList = {
  SignIn: undefined;
  VerifyCode: { email: string };
  Profile: undefined;
  LinkComputer: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Wardrobe: { itemType?: ItemType } | undefined;
  Decor: { itemType?: ItemType; plotId?: number } | undefined;
  DayDetail: { date: string };
  WeeklyRecap: undefined;
  CreateTeam: undefined;
  JoinTeam: { code?: string } | undefined;
  TeamDetail: { teamId: string };
  TeamReport: { teamId: string };
  Inbox: undefined;
  LiveFeed: undefined;
  Settings: undefined;
  AddDevice: undefined;
  Country: undefined;
  BlockedUsers: undefined;
  Privacy: undefined;
  DeleteAccount: undefined;
  Paywall: { benefit: ProBenefit; itemId?: ItemId } | undefined;
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Types `useNavigation`.
    interface RootParamList extends StackParamList {}
  }
}
