import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useUser } from '@/packages/api/queries/user';
import type { WeeklyRecap } from '@/packages/api/types';
import { CardFooter } from '@/packages/components/share-card/card-footer';
import { CardSky } from '@/packages/components/share-card/card-sky';
import { CardText } from '@/packages/components/share-card/card-text';
import { CARD_SCENE_HEIGHT } from '@/packages/components/share-card/card-theme';
import { formatDateRange } from '@/packages/lib/format-date-range';
import { useFormatters } from '@/packages/lib/formatters';
import { TOOL_NAMES } from '@/packages/lib/tool-names';
import { SlimeAvatar } from '@/packages/sprites/slime-avatar';
import { Sprite } from '@/packages/sprites/sprite';

import { RecapChart } from './recap-chart';

const STAR_POSITIONS = [
  { right: 18, top: 21 },
  { right: 78, top: 15 },
  { right: 105, top: 99 },
  { right: 138, top: 126 },
  { right: 33, top: 165 },
  { left: 12, top: 117 },
  { left: 105, top: 129 },
];

export function RecapCard({ recap }: { recap: WeeklyRecap }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { commits, testsPassed, streak } = recap;

  return (
    <>
      <RecapScene recap={recap} />
      <CardFooter
        stats={[
          {
            glyph: 'glyph/commit',
            value: formatNumber(commits),
            label: t('activity.commits', { count: commits }),
          },
          {
            glyph: 'glyph/check',
            value: formatNumber(testsPassed),
            label: t('recap.passingRuns', { count: testsPassed }),
          },
          streak > 0
            ? { glyph: 'glyph/flame', value: formatNumber(streak), label: t('recap.streak') }
            : { glyph: 'glyph/bolt', value: formatNumber(recap.energy), label: t('recap.energy') },
        ]}
      />
    </>
  );
}

function RecapScene({ recap }: { recap: WeeklyRecap }): ReactNode {
  const { formatDuration } = useFormatters();
  const { slime } = useUser();
  const { days, topTool, topLanguage } = recap;

  return (
    <View>
      <CardSky season={recap.season} skyPhase="dusk" style={{ height: CARD_SCENE_HEIGHT }} />
      {STAR_POSITIONS.map((position) => (
        <View
          key={position.top}
          className="absolute h-[3px] w-[3px] bg-white/70"
          style={position}
        />
      ))}
      <Sprite name="landscape/sun" style={{ position: 'absolute', right: 51, bottom: 75 }} />
      <Sprite
        name="landscape/cloud-small-dusk"
        style={{ position: 'absolute', left: 27, top: 135 }}
      />
      <View className="absolute right-1.5 top-[42px] items-center">
        <Sprite name="landscape/cloud-large-dusk" style={{ position: 'absolute', bottom: -15 }} />
        <SlimeAvatar slime={slime} />
      </View>
      <View className="absolute inset-x-5 top-4">
        <CardText size="medium">{formatDateRange(days)}</CardText>
        <CardText size="display">{formatDuration(recap.minutes)}</CardText>
        <CardText numberOfLines={1} className="mr-20 py-1">
          {[topTool && TOOL_NAMES[topTool], topLanguage].filter(Boolean).join(' · ')}
        </CardText>
      </View>
      <RecapChart recap={recap} />
    </View>
  );
}
