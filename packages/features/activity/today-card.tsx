import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useToday } from '@/packages/api/queries/activity';
import { useUser } from '@/packages/api/queries/user';
import type { Activity } from '@/packages/api/types';
import { Card } from '@/packages/components/ui/card';
import { Chip } from '@/packages/components/ui/chip';
import { PixelText } from '@/packages/components/ui/pixel-text';
import { ProgressBar } from '@/packages/components/ui/progress-bar';
import { Text } from '@/packages/components/ui/text';
import { useFormatters } from '@/packages/lib/formatters';
import { SlimeAvatar } from '@/packages/sprites/slime-avatar';
import { Sprite } from '@/packages/sprites/sprite';

import { HourlyChart } from './hourly-chart';

/** Today's time and streak. Figures cached on an earlier day carry that day's date. */
export function TodayCard({ activity }: { activity: Activity }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDuration } = useFormatters();
  const { today: stat, streak, bestStreak, streakGoalMinutes, isStreakGoalMet } = activity;
  const { slime } = useUser();
  const isCurrent = stat.date === useToday();

  return (
    <Card className="gap-1">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="label" className="text-muted">
          {isCurrent ? t('activity.today') : formatDate(stat.date, 'full')}
        </Text>
        {streak > 0 && (
          <Chip
            tone="warning"
            leading={<Sprite name="glyph/flame" scale={1.5} />}
            label={t('activity.streak.current', { count: streak })}
          />
        )}
      </View>
      <View className="flex-row flex-wrap items-start justify-between gap-x-2">
        <PixelText size="display">{formatDuration(stat.minutes)}</PixelText>
        {bestStreak > 0 && (
          <Text variant="caption" className="pr-1">
            {t('activity.streak.best', { count: bestStreak })}
          </Text>
        )}
      </View>
      <View>
        <HourlyChart hourly={stat.hourly} />
        {stat.minutes === 0 && (
          <View className="absolute inset-x-0 -top-5 items-center">
            <SlimeAvatar slime={{ ...slime, eyes: 'eyes_sleepy' }} />
          </View>
        )}
      </View>
      {isCurrent && !isStreakGoalMet && (
        <View className="mt-2 gap-2 border-t border-border pt-3">
          <Text variant="caption">
            {t(streak > 0 ? 'activity.streak.extend' : 'activity.streak.start', {
              minutes: stat.minutes,
              goal: streakGoalMinutes,
            })}
          </Text>
          <ProgressBar fraction={stat.minutes / streakGoalMinutes} />
        </View>
      )}
    </Card>
  );
}
