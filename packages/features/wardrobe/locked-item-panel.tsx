import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Item } from '@/packages/api/types';
import { Button } from '@/packages/components/ui/button';
import { PixelText } from '@/packages/components/ui/pixel-text';
import { ProgressBar } from '@/packages/components/ui/progress-bar';

import { DetailPanel } from './detail-panel';

interface LockedItemPanelProps {
  item: Item;
  onClose: () => void;
}

/** Says how to get a locked item: by its rule, or with Pro. */
export function LockedItemPanel({ item, onClose }: LockedItemPanelProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = t(`items.names.${item.id}`);

  if (!item.unlockRule) {
    return (
      <DetailPanel title={title} message={t('wardrobe.proMessage')} onClose={onClose}>
        <Button
          label={t('wardrobe.unlockWithPro')}
          onPress={() => navigation.navigate('Paywall')}
        />
      </DetailPanel>
    );
  }

  const { metric, progress, threshold } = item.unlockRule;
  return (
    <DetailPanel
      title={title}
      message={t(`wardrobe.rules.${metric}`, { count: threshold })}
      onClose={onClose}
    >
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <ProgressBar fraction={progress / threshold} />
        </View>
        <PixelText>{t('wardrobe.progress', { progress, threshold })}</PixelText>
      </View>
    </DetailPanel>
  );
}
