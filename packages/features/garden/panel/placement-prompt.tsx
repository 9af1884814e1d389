import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Garden, Placement } from '@/packages/api/types';
import { Button } from '@/packages/components/ui/button';
import { Text } from '@/packages/components/ui/text';
import { useAnnouncement } from '@/packages/lib/use-announcement';
import { hasItemType } from '@/packages/sprites/item-ids';
import { ItemSprite } from '@/packages/sprites/item-sprite';

interface PlacementPromptProps {
  garden: Garden;
  placement: Placement;
  isSaving: boolean;
  onCancel: () => void;
}

export function PlacementPrompt({
  garden,
  placement: { itemId },
  isSaving,
  onCancel,
}: PlacementPromptProps): ReactNode {
  const { t } = useTranslation();
  const { plantingCost, seedCount } = garden;
  const isSeed = hasItemType(itemId, 'seed');
  const title = t(isSeed ? 'garden.placement.seedTitle' : 'garden.placement.decorTitle');
  useAnnouncement(title);

  return (
    <>
      <View className="flex-row items-center gap-3 pt-1">
        <ItemSprite itemId={itemId} />
        <View className="flex-1">
          <Text role="heading" variant="subheading" maxFontSizeMultiplier={1.5}>
            {title}
          </Text>
          <Text variant="caption" maxFontSizeMultiplier={1.6}>
            {isSeed
              ? t('garden.placement.seedCost', { plantingCost, count: seedCount })
              : t('garden.placement.decorHint')}
          </Text>
        </View>
      </View>
      <Button
        variant="secondary"
        size="compact"
        label={t('common.cancel')}
        isLoading={isSaving}
        onPress={onCancel}
      />
    </>
  );
}
