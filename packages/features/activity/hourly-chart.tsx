import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/packages/components/ui/text';
import { useFormatters } from '@/packages/lib/formatters';

const AXIS_HOURS = [0, 6, 12, 18, 24];
const EMPTY_BAR_HEIGHT = 4;
const MIN_BAR_HEIGHT = 8;
const HEIGHT_PER_MINUTE = 1.2;

function getBarHeight(minutes: number): number {
  return minutes === 0 ? EMPTY_BAR_HEIGHT : MIN_BAR_HEIGHT + minutes * HEIGHT_PER_MINUTE;
}

/** 24 bars on a fixed scale. An hour that a clock change repeats is capped at a full bar. */
export function HourlyChart({ hourly }: { hourly: number[] }): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const hourLabels = hourly.flatMap((minutes, hour) =>
    minutes > 0 ? t('activity.hourly.bar', { hour, duration: formatDuration(minutes) }) : [],
  );

  return (
    <View
      accessible
      role="img"
      aria-label={t('activity.hourly.label', {
        values: hourLabels.join(', ') || t('activity.noActivity'),
      })}
      className="gap-1.5"
    >
      <View className="flex-row items-end gap-[3px]" style={{ height: getBarHeight(60) }}>
        {hourly.map((minutes, hour) => (
          <View
            key={hour}
            className={`flex-1 rounded ${minutes > 0 ? 'bg-success-fill' : 'bg-border'}`}
            style={{ height: getBarHeight(Math.min(minutes, 60)) }}
          />
        ))}
      </View>
      <View className="flex-row justify-between">
        {AXIS_HOURS.map((hour) => (
          <Text key={hour} variant="footnote" className="min-w-3.5 text-center">
            {hour}
          </Text>
        ))}
      </View>
    </View>
  );
}
