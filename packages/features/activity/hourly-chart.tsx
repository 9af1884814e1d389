import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type GestureResponderEvent } from 'react-native';

import { Text } from '@/packages/components/ui/text';
import { useFormatters } from '@/packages/lib/formatters';
import { playSelectionHaptic } from '@/packages/platform/haptics';

const AXIS_HOURS = [0, 6, 12, 18];
const MINUTES_PER_HOUR = 60;

/** 24 bars on a fixed scale. Touching or dragging across them reads out an hour. */
export function HourlyChart({ hourly }: { hourly: number[] }): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const [width, setWidth] = useState(0);
  const [touchedHour, setTouchedHour] = useState<number>();
  const peakMinutes = Math.max(...hourly);
  const peakHour = peakMinutes > 0 ? hourly.indexOf(peakMinutes) : undefined;
  const selectedHour = touchedHour ?? peakHour;
  const barLabels = hourly.flatMap((minutes, hour) =>
    minutes > 0 ? t('activity.hourly.bar', { hour, duration: formatDuration(minutes) }) : [],
  );

  function getHourAt({ nativeEvent }: GestureResponderEvent): number {
    const hour = Math.floor((nativeEvent.locationX / width) * hourly.length);
    return Math.min(Math.max(hour, 0), hourly.length - 1);
  }

  function handleMove(event: GestureResponderEvent): void {
    const hour = getHourAt(event);
    if (hour !== touchedHour) playSelectionHaptic();
    setTouchedHour(hour);
  }

  return (
    <View
      accessible
      role="img"
      aria-label={t('activity.hourly.label', {
        values: barLabels.join(', ') || t('activity.hourly.empty'),
      })}
      // With no child as the touch's target, `locationX` is relative to this view.
      pointerEvents="box-only"
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={(event) => setTouchedHour(getHourAt(event))}
      onResponderMove={handleMove}
      onResponderTerminate={() => setTouchedHour(undefined)}
      className="gap-1.5"
    >
      {selectedHour === undefined ? (
        <Text variant="caption">{t('activity.hourly.empty')}</Text>
      ) : (
        <HourCaption
          hour={selectedHour}
          minutes={hourly[selectedHour]}
          isPeak={selectedHour === peakHour}
        />
      )}
      <View className="h-16 flex-row gap-[3px]">
        {hourly.map((minutes, hour) => (
          <HourBar key={hour} minutes={minutes} isSelected={hour === selectedHour} />
        ))}
      </View>
      <View className="flex-row gap-[3px]">
        {AXIS_HOURS.map((hour) => (
          <Text key={hour} variant="footnote" maxFontSizeMultiplier={1.4} className="flex-1">
            {t('activity.hourly.axis', { hour })}
          </Text>
        ))}
      </View>
    </View>
  );
}

interface HourCaptionProps {
  hour: number;
  minutes: number;
  isPeak: boolean;
}

function HourCaption({ hour, minutes, isPeak }: HourCaptionProps): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const range = t('activity.hourly.range', { hour, nextHour: hour + 1 });

  return (
    <View className="flex-row gap-2">
      <Text variant="caption" className="flex-1">
        {isPeak ? t('activity.hourly.peak', { range }) : range}
      </Text>
      <Text variant="caption" className="font-semibold text-foreground">
        {formatDuration(minutes)}
      </Text>
    </View>
  );
}

function getBarClass(minutes: number, isSelected: boolean): string {
  if (minutes === 0) return isSelected ? 'bg-muted' : 'bg-transparent';
  return isSelected ? 'bg-success-fill' : 'bg-success-fill/60';
}

/** An hour that a clock change repeats can exceed 60 minutes, and is capped at a full bar. */
function HourBar({ minutes, isSelected }: { minutes: number; isSelected: boolean }): ReactNode {
  const fraction = Math.min(minutes / MINUTES_PER_HOUR, 1);
  return (
    <View className="flex-1 justify-end rounded bg-border/50">
      <View
        className={`min-h-1.5 rounded ${getBarClass(minutes, isSelected)}`}
        style={{ height: `${fraction * 100}%` }}
      />
    </View>
  );
}
