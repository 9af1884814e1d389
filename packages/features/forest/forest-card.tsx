import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useUser } from '@/packages/api/queries/user';
import type { Forest, ForestTree } from '@/packages/api/types';
import { CardFooter } from '@/packages/components/share-card/card-footer';
import { CardSky } from '@/packages/components/share-card/card-sky';
import { CardText } from '@/packages/components/share-card/card-text';
import { CARD_SCENE_HEIGHT } from '@/packages/components/share-card/card-theme';
import { useFormatters } from '@/packages/lib/formatters';
import { SlimeAvatar } from '@/packages/sprites/slime-avatar';
import { Sprite } from '@/packages/sprites/sprite';
import { TiledSprite } from '@/packages/sprites/tiled-sprite';
import { TreeSprite } from '@/packages/sprites/tree-sprite';

import { arrangeTreeRows } from './arrange-tree-rows';

const SKY_HEIGHT = 156;
/** Shifts alternate rows in opposite directions, so that no tree stands right behind another. */
const ROW_SHIFT = 9;

/** Drops the minutes from 10 hours on, which keeps three figures on one line in every language. */
function truncateLongDuration(minutes: number): number {
  return minutes < 10 * 60 ? minutes : minutes - (minutes % 60);
}

export function ForestCard({ forest }: { forest: Forest }): ReactNode {
  const { t } = useTranslation();
  const { formatDuration, formatNumber } = useFormatters();

  return (
    <>
      <ForestScene forest={forest} />
      <CardFooter
        stats={[
          {
            glyph: 'glyph/clock',
            value: formatDuration(truncateLongDuration(forest.minutes)),
            label: t('forest.coded'),
          },
          {
            glyph: 'glyph/commit',
            value: formatNumber(forest.commits),
            label: t('activity.commits', { count: forest.commits }),
          },
          {
            glyph: 'glyph/trophy',
            value: formatDuration(truncateLongDuration(forest.bestDayMinutes)),
            label: t('forest.bestDay'),
          },
        ]}
      />
    </>
  );
}

function ForestScene({ forest: { month, season, trees } }: { forest: Forest }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { slime } = useUser();

  return (
    <View style={{ height: CARD_SCENE_HEIGHT }}>
      <TiledSprite name={`meadow/ground-${season}`} style={StyleSheet.absoluteFill} />
      <CardSky season={season} skyPhase="day" style={{ height: SKY_HEIGHT }} />
      <Sprite name="landscape/sun" style={{ position: 'absolute', right: 24, top: 18 }} />
      <Sprite
        name="landscape/cloud-large-day"
        style={{ position: 'absolute', right: 39, top: 42 }}
      />
      <View className="absolute left-5 top-4">
        <CardText size="medium" color="dark">
          {formatDate(month, 'yearMonth')}
        </CardText>
        <CardText size="display" color="dark">
          {t('forest.cardTitle', { count: trees.length })}
        </CardText>
      </View>
      <TreeRows trees={trees} />
      <View className="absolute inset-x-4 bottom-1.5 flex-row items-end justify-between">
        <Sprite name={`wild/shrub-${season}`} />
        <Sprite name={`wild/grass-${season}`} />
        <Sprite name={`wild/animal-${season}`} />
        <SlimeAvatar slime={slime} />
      </View>
    </View>
  );
}

function TreeRows({ trees }: { trees: ForestTree[] }): ReactNode {
  return (
    <View className="absolute inset-x-0 bottom-[51px] justify-center" style={{ top: SKY_HEIGHT }}>
      {arrangeTreeRows(trees).map((row, rowIndex) => (
        <View
          key={rowIndex}
          className="h-[33px] flex-row justify-center px-3"
          style={{ left: rowIndex % 2 ? ROW_SHIFT : -ROW_SHIFT }}
        >
          {row.map((tree) => (
            <View key={tree.date} className="max-w-[66px] flex-1 items-center justify-end">
              <TreeSprite {...tree} />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
