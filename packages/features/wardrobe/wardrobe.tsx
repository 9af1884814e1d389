import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Item, ItemType } from '@/packages/api/types';
import { Chip } from '@/packages/components/ui/chip';
import { IconButton } from '@/packages/components/ui/icon-button';
import { useIsCompactWidth } from '@/packages/lib/use-is-compact-width';
import { isWearableType, WEARABLE_TYPES, type WearableType } from '@/packages/sprites/item-types';
import { SlimeAvatar } from '@/packages/sprites/slime-avatar';
import { SlimeColorPicker } from '@/packages/sprites/slime-color-picker';

import { DetailPanel } from './detail-panel';
import { ItemBrowser } from './item-browser';
import { ItemTile } from './item-tile';
import { LockedItemPanel } from './locked-item-panel';
import { PreviewCard, usePreviewScale } from './preview-card';
import { SlimePreview } from './slime-preview';
import { useSlimeEditor } from './use-slime-editor';

/** A small sprout keeps the attention on the item. */
const TILE_SPROUT_LEVEL = 2;

export function Wardrobe({ initialType }: { initialType?: ItemType }): ReactNode {
  const { t } = useTranslation();
  const { slime, trialItem, changeCount, toggleItem, endTrial, setColor } = useSlimeEditor();
  const [type, setType] = useState(isWearableType(initialType) ? initialType : 'hat');
  const [isColorPickerOpen, setIsColorPickerOpen] = useState(false);
  const isCompactWidth = useIsCompactWidth();
  const tileScale = usePreviewScale() - 1;
  const previewSlime = trialItem ? { ...slime, [trialItem.type]: trialItem.id } : slime;

  function toggleColorPicker(): void {
    endTrial();
    setIsColorPickerOpen(!isColorPickerOpen);
  }

  function selectType(nextType: WearableType): void {
    endTrial();
    setType(nextType);
  }

  function selectItem(item: Item): void {
    setIsColorPickerOpen(false);
    toggleItem(item);
  }

  function renderTile(item: Item): ReactNode {
    const isWorn = slime[type] === item.id;
    return (
      <ItemTile
        item={item}
        status={isWorn ? t('wardrobe.wearing') : undefined}
        isSelected={previewSlime[type] === item.id}
        onPress={() => selectItem(item)}
      >
        <View className="-mt-1">
          <SlimeAvatar
            slime={{ color: slime.color, sproutLevel: TILE_SPROUT_LEVEL, [type]: item.id }}
            scale={tileScale}
          />
        </View>
      </ItemTile>
    );
  }

  const overlay = (
    <>
      {trialItem && !isCompactWidth && (
        <Chip tone="warning" icon="lock-closed" label={t('wardrobe.tryingOn')} />
      )}
      <View className="ml-auto self-end">
        <IconButton
          variant="overlay"
          icon="color-palette-outline"
          label={t('items.slimeColor')}
          onPress={toggleColorPicker}
        />
      </View>
    </>
  );

  return (
    <>
      <View className="px-5 py-1.5">
        <PreviewCard overlay={overlay}>
          <SlimePreview slime={previewSlime} changeCount={changeCount} />
        </PreviewCard>
      </View>
      <ItemBrowser
        types={WEARABLE_TYPES}
        selectedType={type}
        onSelectType={selectType}
        selectedItemId={trialItem?.id}
        renderTile={renderTile}
      />
      {trialItem && <LockedItemPanel item={trialItem} onClose={endTrial} />}
      {isColorPickerOpen && (
        <DetailPanel title={t('items.slimeColor')} onClose={toggleColorPicker}>
          <SlimeColorPicker value={slime.color} onChange={setColor} />
        </DetailPanel>
      )}
    </>
  );
}
