import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useUser } from '@/packages/api/queries/user';
import type { WeeklyRecap } from '@/packages/api/types';
import { EmptyState } from '@/packages/components/empty-state';
import { LinkCard } from '@/packages/components/link-card';
import { CardPreview } from '@/packages/components/share-card/card-preview';
import { Button } from '@/packages/components/ui/button';
import { Text } from '@/packages/components/ui/text';
import { useFormatters } from '@/packages/lib/formatters';
import { Sprite } from '@/packages/sprites/sprite';

import { RecapCard } from './recap-card';
import { RecapHighlights } from './recap-highlights';

interface RecapContentProps {
  recap: WeeklyRecap;
  isSharing: boolean;
  onShare: () => void;
}

export function RecapContent({ recap, isSharing, onShare }: RecapContentProps): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const navigation = useNavigation();
  const { slime, isPro } = useUser();
  const { minutes, commits, testsPassed, streak } = recap;

  if (minutes === 0) {
    return (
      <EmptyState
        slime={{ ...slime, eyes: 'eyes_sleepy' }}
        title={t('recap.emptyTitle')}
        message={t('recap.emptyMessage')}
      />
    );
  }
  return (
    <>
      <CardPreview
        label={t('recap.cardLabel', {
          duration: formatDuration(minutes),
          commits,
          testsPassed,
          streak,
        })}
      >
        <RecapCard recap={recap} />
      </CardPreview>
      <Button
        icon="share-outline"
        label={t('recap.share')}
        isLoading={isSharing}
        onPress={onShare}
      />
      <Text variant="caption" className="text-center">
        {t('recap.privacyNote')}
      </Text>
      <RecapHighlights recap={recap} />
      {!isPro && (
        <LinkCard
          leading={<Sprite name="glyph/crown" />}
          title={t('recap.watermarkTitle')}
          description={t('recap.watermarkDescription')}
          onPress={() => navigation.navigate('Paywall', { benefit: 'cards' })}
        />
      )}
    </>
  );
}
