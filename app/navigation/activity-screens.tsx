import type { ReactNode } from 'react';

import { useDateRollover } from '@/packages/features/activity/use-date-rollover';
import { useAlertNavigation } from '@/packages/features/alerts/use-alert-navigation';
import { usePushRegistration } from '@/packages/features/alerts/use-push-registration';
import { useWaitingAnnouncement } from '@/packages/features/sessions/use-waiting-announcement';

import { DayDetailScreen } from '../screens/day-detail-screen';
import { WeeklyRecapScreen } from '../screens/weekly-recap-screen';

import type { StackScreens } from './routes';

export const activityScreens: StackScreens = {
  DayDetail: DayDetailScreen,
  WeeklyRecap: WeeklyRecapScreen,
};

export function ActivityEffects(): ReactNode {
  useDateRollover();
  useWaitingAnnouncement();
  usePushRegistration();
  useAlertNavigation();
  return null;
}
