import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DailyStat, ForestTree } from '@/packages/api/types';
import { Card } from '@/packages/components/ui/card';
import { Chip } from '@/packages/components/ui/chip';
import { PixelText } from '@/packages/components/ui/pixel-text';
import { Text } from '@/packages/components/ui/text';
import { useFormatters } from '@/packages/lib/formatters';
import { translateTreeName } from '@/packages/lib/i18n/translate-tree-name';
import { Meadow } from '@/packages/sprites/meadow';
import { Sprite } from '@/packages/sprites/sprite';
import { TreeSprite } from '@/packages/sprites/tree-sprite';

import { EmptyDay } from './empty-day';
import { HourlyChart } from './hourly-chart';
import { TotalsSummary } from './totals-summary';

const SCENE_SCALE = 5;

export function DayOverview({ stat }: { stat: DailyStat }): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { tree } = stat;

  if (!tree) return <EmptyDay date={stat.date} />;
  return (
    <>
      <Card className="overflow-hidden p-0">
        <TreeScene tree={tree} />
        <View className="gap-1 p-4">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <Text variant="label" className="text-muted">
              {translateTreeName(tree)}
            </Text>
            <Chip
              tone="warning"
              leading={<Sprite name="glyph/bolt" scale={1.5} />}
              label={t('activity.day.energy', { energy: stat.energy })}
            />
          </View>
          <PixelText size="display" className="mb-1">
            {formatDuration(stat.minutes)}
          </PixelText>
          <HourlyChart hourly={stat.hourly} />
        </View>
      </Card>
      <TotalsSummary totals={stat} />
    </>
  );
}

function TreeScene({ tree }: { tree: ForestTree }): ReactNode {
  return (
    <Meadow season={tree.season} scale={SCENE_SCALE}>
      <View className="-mt-20 flex-row items-end justify-center gap-6 pb-2.5">
        <Sprite name={`wild/shrub-${tree.season}`} scale={SCENE_SCALE} />
        <TreeSprite {...tree} scale={SCENE_SCALE} />
        <Sprite name={`wild/animal-${tree.season}`} scale={SCENE_SCALE} />
      </View>
    </Meadow>
  );
}
