import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ProgressBar } from '@/packages/components/ui/progress-bar';
import { Text } from '@/packages/components/ui/text';
import { ValueRow } from '@/packages/components/value-row';
import { useFormatters } from '@/packages/lib/formatters';

/** Keeps the shortest bar visible. */
const MIN_FRACTION = 0.03;

interface DurationRowProps {
  name: string;
  minutes: number;
  /** The period's coding time, which fills the bar. */
  totalMinutes: number;
  /** A sprite before the name. */
  leading?: ReactNode;
}

export function DurationRow({ name, minutes, totalMinutes, leading }: DurationRowProps): ReactNode {
  const { formatDuration } = useFormatters();
  return (
    <View accessible className="flex-row items-center gap-2.5">
      {leading}
      <View className="flex-1 gap-1">
        <ValueRow value={<Text variant="label">{formatDuration(minutes)}</Text>}>
          <Text numberOfLines={2}>{name}</Text>
        </ValueRow>
        <ProgressBar fraction={Math.max(minutes / totalMinutes, MIN_FRACTION)} />
      </View>
    </View>
  );
}
