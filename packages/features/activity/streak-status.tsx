import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Activity } from '@/packages/api/types';
import { ProgressBar } from '@/packages/components/ui/progress-bar';
import { Text } from '@/packages/components/ui/text';
import { Sprite } from '@/packages/sprites/sprite';

interface StreakStatusProps {
  activity: Activity;
  /** False when `activity` was cached on an earlier day, whose goal can no longer be met. */
  isCurrent: boolean;
}

export function StreakStatus({ activity, isCurrent }: StreakStatusProps): ReactNode {
  const { t } = useTranslation();
  const { today, streak, bestStreak, streakGoalMinutes, isStreakGoalMet } = activity;

  return (
    <View accessible className="gap-2 border-t border-border pt-3">
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Sprite name="glyph/flame" scale={2} style={streak === 0 && { opacity: 0.4 }} />
        <Text variant="label" className="shrink grow">
          {streak > 0 ? t('activity.streak.current', { count: streak }) : t('activity.streak.none')}
        </Text>
        {bestStreak > 0 && (
          <Text variant="caption">{t('activity.streak.best', { count: bestStreak })}</Text>
        )}
      </View>
      {isCurrent && !isStreakGoalMet && (
        <>
          <ProgressBar fraction={today.minutes / streakGoalMinutes} />
          <Text variant="caption">
            {t(streak > 0 ? 'activity.streak.extend' : 'activity.streak.start', {
              minutes: today.minutes,
              goal: streakGoalMinutes,
            })}
          </Text>
        </>
      )}
    </View>
  );
}
