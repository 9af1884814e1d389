import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';

import { useItems } from '@/packages/api/queries/items';
import { useUser } from '@/packages/api/queries/user';
import type { Item, ItemId } from '@/packages/api/types';
import { Skeleton } from '@/packages/components/ui/skeleton';
import { Text } from '@/packages/components/ui/text';
import { mergeClasses } from '@/packages/lib/class-names';
import { playSelectionHaptic } from '@/packages/platform/haptics';
import { ItemSprite } from '@/packages/sprites/item-sprite';
import { isWearableType } from '@/packages/sprites/item-types';
import { SlimeAvatar } from '@/packages/sprites/slime-avatar';

import type { Showcase } from './use-showcase';

const TILE_SCALE = 2;

/** Orders `firstItemId` first, and then one item of each type in turn, to show the variety. */
function sortItems(items: Item[], firstItemId: ItemId | undefined): Item[] {
  const getRank = (item: Item): number =>
    item.id === firstItemId ? -1 : items.filter(({ type }) => type === item.type).indexOf(item);
  return [...items].sort((first, second) => getRank(first) - getRank(second));
}

interface CarouselTileProps {
  item: Item;
  isSelected: boolean;
  onPress: () => void;
}

function CarouselTile({ item, isSelected, onPress }: CarouselTileProps): ReactNode {
  const { t } = useTranslation();
  const { slimeColor } = useUser();

  function handlePress(): void {
    playSelectionHaptic();
    onPress();
  }

  return (
    <Pressable
      role="button"
      aria-label={t('paywall.items.preview', {
        name: t(`items.names.${item.id}`),
      })}
      onPress={handlePress}
      className={mergeClasses(
        'h-[68px] w-[66px] items-center justify-end rounded-2xl border-2 pb-1.5 active:opacity-70',
        isSelected ? 'border-primary bg-primary-tint' : 'border-track bg-track',
      )}
    >
      {isWearableType(item.type) ? (
        <SlimeAvatar
          slime={{ color: slimeColor, sproutLevel: 2, [item.type]: item.id }}
          scale={TILE_SCALE}
        />
      ) : (
        <ItemSprite itemId={item.id} scale={TILE_SCALE} />
      )}
    </Pressable>
  );
}

export function ItemCarousel({ showcase }: { showcase: Showcase }): ReactNode {
  const { t } = useTranslation();
  const { data: items, isLoading } = useItems();

  if (isLoading) return <Skeleton className="h-24" />;
  if (!items) return null;

  const { initialItemId, lastItemId } = showcase;
  const proItems = items.filter(({ proOnly }) => proOnly);
  return (
    <View className="-mx-5 gap-2">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3 px-5">
        <Text role="heading" variant="label">
          {t('paywall.items.title', { itemCount: proItems.length })}
        </Text>
        <Text variant="caption">
          {lastItemId ? t(`items.names.${lastItemId}`) : t('paywall.items.hint')}
        </Text>
      </View>
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <View className="flex-row gap-1.5 px-5">
          {sortItems(proItems, initialItemId).map((item) => (
            <CarouselTile
              key={item.id}
              item={item}
              isSelected={item.id === lastItemId}
              onPress={() => showcase.showItem(item.id)}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
