import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { WeeklyRecap } from '@/packages/api/types';
import { DurationChange } from '@/packages/components/duration-change';
import { GlyphRow } from '@/packages/components/glyph-row';
import { Card } from '@/packages/components/ui/card';
import { PixelText } from '@/packages/components/ui/pixel-text';
import { useFormatters } from '@/packages/lib/formatters';

/** The figures that are for the user alone, and so are not on the card. */
export function RecapHighlights({ recap }: { recap: WeeklyRecap }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDuration, formatNumber } = useFormatters();
  const bestDay = recap.days.reduce((best, day) => (day.minutes > best.minutes ? day : best));

  return (
    <Card className="gap-3">
      {recap.previousMinutes > 0 && (
        <GlyphRow
          glyph="glyph/clock"
          title={t('recap.change')}
          description={t('recap.changeDescription')}
        >
          <DurationChange minutes={recap.minutes - recap.previousMinutes} />
        </GlyphRow>
      )}
      <GlyphRow
        glyph="glyph/trophy"
        title={t('recap.bestDay')}
        description={formatDate(bestDay.date, 'weekday')}
      >
        <PixelText>{formatDuration(bestDay.minutes)}</PixelText>
      </GlyphRow>
      <GlyphRow glyph="glyph/file" title={t('recap.filesEdited')}>
        <PixelText>{formatNumber(recap.files)}</PixelText>
      </GlyphRow>
      <GlyphRow glyph="glyph/bolt" title={t('recap.energyEarned')}>
        <PixelText>{formatNumber(recap.energy)}</PixelText>
      </GlyphRow>
    </Card>
  );
}
