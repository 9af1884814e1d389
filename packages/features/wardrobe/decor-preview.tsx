import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useGarden } from '@/packages/api/queries/garden';
import { useUser } from '@/packages/api/queries/user';
import type { ItemId } from '@/packages/api/types';
import { Chip } from '@/packages/components/ui/chip';
import { getPlantKind, hasItemType } from '@/packages/sprites/item-ids';
import { ItemSprite } from '@/packages/sprites/item-sprite';
import { PLANT_STAGES } from '@/packages/sprites/plant-stages';
import { Sprite } from '@/packages/sprites/sprite';

import { PreviewCard, usePreviewScale } from './preview-card';
import { SlimePreview } from './slime-preview';

/** In art pixels. */
const STAGE_WIDTH = 15;

function SeedCountChip(): ReactNode {
  const { t } = useTranslation();
  const { data: garden } = useGarden();
  if (!garden) return null;
  return (
    <Chip
      leading={<Sprite name="glyph/seed" scale={1.5} />}
      label={t('wardrobe.seedCount', { count: garden.seedCount })}
    />
  );
}

/** Shows a seed's five growth stages, or a decor item beside the slime. */
export function DecorPreview({ itemId }: { itemId: ItemId }): ReactNode {
  const { slime } = useUser();
  const scale = usePreviewScale();

  if (hasItemType(itemId, 'seed')) {
    return (
      <PreviewCard overlay={<SeedCountChip />}>
        {PLANT_STAGES.map((stage) => (
          <View key={stage} className="items-center" style={{ width: STAGE_WIDTH * scale }}>
            <Sprite name={`plant/${getPlantKind(itemId)}-${stage}`} scale={scale} />
          </View>
        ))}
      </PreviewCard>
    );
  }
  return (
    <PreviewCard>
      <ItemSprite itemId={itemId} scale={scale} />
      <SlimePreview slime={slime} />
    </PreviewCard>
  );
}
