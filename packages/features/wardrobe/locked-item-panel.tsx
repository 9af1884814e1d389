import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Item } from '@/packages/api/types';
import { Button } from '@/packages/components/ui/button';
import { PixelText } from '@/packages/components/ui/pixel-text';
import { ProgressBar } from '@/packages/components/ui/progress-bar';
import { useIsCompactHeight } from '@/packages/lib/use-is-compact-height';

import { DetailPanel } from './detail-panel';

interface LockedItemPanelProps {
  item: Item;
  onClose: () => void;
}

/** Says how to get a locked item: by its rule, or with Pro. */
export function LockedItemPanel({ item, onClose }: LockedItemPanelProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCompact = useIsCompactHeight();
  const panelProps = { title: t(`items.names.${item.id}`), isCompact, onClose };

  if (!item.unlockRule) {
    return (
      <DetailPanel {...panelProps} message={t('wardrobe.proMessage')}>
        <Button
          size={isCompact ? 'compact' : 'regular'}
          label={t('wardrobe.unlockWithPro')}
          onPress={() => navigation.navigate('Paywall', { benefit: 'items', itemId: item.id })}
        />
      </DetailPanel>
    );
  }

  const { metric, progress, threshold } = item.unlockRule;
  return (
    <DetailPanel {...panelProps} message={t(`wardrobe.rules.${metric}`, { count: threshold })}>
      <View className={isCompact ? 'flex-col-reverse gap-1' : 'flex-row items-center gap-3'}>
        <View className="min-w-20 grow">
          <ProgressBar fraction={progress / threshold} />
        </View>
        <PixelText size={isCompact ? 'small' : 'medium'} className="text-right">
          {t('wardrobe.progress', { progress, threshold })}
        </PixelText>
      </View>
    </DetailPanel>
  );
}
