import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { WeeklyRecap } from '@/packages/api/types';
import { DurationChange } from '@/packages/components/duration-change';
import { Card } from '@/packages/components/ui/card';
import { PixelText } from '@/packages/components/ui/pixel-text';
import { Text } from '@/packages/components/ui/text';
import { ValueRow } from '@/packages/components/value-row';
import { useFormatters } from '@/packages/lib/formatters';
import { Sprite, type SpriteName } from '@/packages/sprites/sprite';

/** The figures that are for the user alone, and so are not on the card. */
export function RecapHighlights({ recap }: { recap: WeeklyRecap }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDuration, formatNumber } = useFormatters();
  const bestDay = recap.days.reduce((best, day) => (day.minutes > best.minutes ? day : best));

  return (
    <Card className="gap-3">
      {recap.previousMinutes > 0 && (
        <HighlightRow
          glyph="glyph/clock"
          title={t('recap.change')}
          description={t('recap.changeDescription')}
        >
          <DurationChange minutes={recap.minutes - recap.previousMinutes} />
        </HighlightRow>
      )}
      <HighlightRow
        glyph="glyph/trophy"
        title={t('recap.bestDay')}
        description={formatDate(bestDay.date, 'weekday')}
      >
        <PixelText>{formatDuration(bestDay.minutes)}</PixelText>
      </HighlightRow>
      <HighlightRow glyph="glyph/file" title={t('recap.filesEdited')}>
        <PixelText>{formatNumber(recap.files)}</PixelText>
      </HighlightRow>
      <HighlightRow glyph="glyph/bolt" title={t('recap.energyEarned')}>
        <PixelText>{formatNumber(recap.energy)}</PixelText>
      </HighlightRow>
    </Card>
  );
}

interface HighlightRowProps {
  glyph: SpriteName;
  title: string;
  description?: string;
  /** The figure, at the end of the row. */
  children: ReactNode;
}

function HighlightRow({ glyph, title, description, children }: HighlightRowProps): ReactNode {
  return (
    <View accessible className="min-h-9 flex-row items-center gap-x-2.5">
      <View className="w-6 items-center">
        <Sprite name={glyph} scale={2} />
      </View>
      <View className="flex-1">
        <ValueRow value={children}>
          <Text variant="label">{title}</Text>
          {description !== undefined && <Text variant="caption">{description}</Text>}
        </ValueRow>
      </View>
    </View>
  );
}
