import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { WeeklyRecap } from '@/packages/api/types';
import { CardText } from '@/packages/components/share-card/card-text';
import { SoilColumn } from '@/packages/components/soil-column';
import { getChartScaleMinutes } from '@/packages/lib/chart-scale';
import { useFormatters } from '@/packages/lib/formatters';
import { DEFAULT_SCALE } from '@/packages/sprites/sprite';
import { TreeSprite } from '@/packages/sprites/tree-sprite';

// In art pixels.
const MIN_BAR_HEIGHT = 12;
const MAX_BAR_HEIGHT = 39;

function getBarHeight(fraction: number): number {
  return Math.round(MIN_BAR_HEIGHT + fraction * (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT)) * DEFAULT_SCALE;
}

/** A bar chart of the week drawn as terrain, with each day's tree on top of its bar. */
export function RecapChart({ recap }: { recap: WeeklyRecap }): ReactNode {
  const { formatDate } = useFormatters();
  const scaleMinutes = getChartScaleMinutes(recap.days);
  const bars = recap.days.map(({ date, minutes }) => ({
    date,
    height: getBarHeight(minutes / scaleMinutes),
    tree: recap.trees.find((tree) => tree.date === date),
  }));

  // The trees have their own layer, so that a taller neighboring bar does not cover them.
  return (
    <>
      <View className="absolute inset-x-0 bottom-0 flex-row items-end">
        {bars.map(({ date, height }, index) => (
          <SoilColumn key={date} season={recap.season} height={height} index={index}>
            <CardText>{formatDate(date, 'weekdayNarrow')}</CardText>
          </SoilColumn>
        ))}
      </View>
      <View className="absolute inset-x-0 -bottom-[9px] flex-row items-end">
        {bars.map(({ date, height, tree }) => (
          <View key={date} className="flex-1 items-center" style={{ paddingBottom: height }}>
            {tree && <TreeSprite {...tree} />}
          </View>
        ))}
      </View>
    </>
  );
}
