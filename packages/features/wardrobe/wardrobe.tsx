import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Item, ItemType } from '@/packages/api/types';
import { Button } from '@/packages/components/ui/button';
import { Chip } from '@/packages/components/ui/chip';
import { SlimeAvatar } from '@/packages/sprites/slime-avatar';
import { SlimeColorPicker } from '@/packages/sprites/slime-color-picker';

import { DetailPanel } from './detail-panel';
import { ItemBrowser } from './item-browser';
import { ItemTile } from './item-tile';
import { isWearableType, WEARABLE_TYPES } from './item-types';
import { LockedItemPanel } from './locked-item-panel';
import { PreviewCard } from './preview-card';
import { SlimePreview } from './slime-preview';
import { useSlimeEditor } from './use-slime-editor';

export function Wardrobe({ initialType }: { initialType?: ItemType }): ReactNode {
  const { t } = useTranslation();
  const { slime, trialItem, changeCount, toggleItem, endTrial, setColor } = useSlimeEditor();
  const [type, setType] = useState(isWearableType(initialType) ? initialType : 'hat');
  const [isColorPickerOpen, setIsColorPickerOpen] = useState(false);

  function toggleColorPicker(): void {
    endTrial();
    setIsColorPickerOpen(!isColorPickerOpen);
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
        <SlimeAvatar
          slime={{ color: slime.color, sproutLevel: slime.sproutLevel, [type]: item.id }}
          scale={2}
        />
      </ItemTile>
    );
  }

  const previewSlime = trialItem ? { ...slime, [trialItem.type]: trialItem.id } : slime;
  const overlay = (
    <>
      {trialItem && <Chip tone="warning" icon="lock-closed" label={t('wardrobe.tryingOn')} />}
      <Button
        variant="ghost"
        size="compact"
        icon="color-palette-outline"
        label={t('wardrobe.color')}
        onPress={toggleColorPicker}
        className="ml-auto bg-background/90 px-3"
      />
    </>
  );

  return (
    <>
      <PreviewCard overlay={overlay}>
        <SlimePreview slime={previewSlime} changeCount={changeCount} />
      </PreviewCard>
      <ItemBrowser
        types={WEARABLE_TYPES}
        selectedType={type}
        onSelectType={setType}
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
