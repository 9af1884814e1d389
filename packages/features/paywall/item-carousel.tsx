import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';

import { useItems } from '@/packages/api/queries/items';
import type { Item, ItemType } from '@/packages/api/types';
import { Skeleton } from '@/packages/components/ui/skeleton';
import { Text } from '@/packages/components/ui/text';
import { mergeClasses } from '@/packages/lib/class-names';
import { playSelectionHaptic } from '@/packages/platform/haptics';
import { ItemSprite } from '@/packages/sprites/item-sprite';

import type { Showcase } from './use-showcase';

const TYPES_DRAWN_ON_SLIME: ItemType[] = ['hat', 'outfit', 'eyes'];

/** Orders the first item of each type first, so that the visible tiles show the variety. */
function interleaveTypes(items: Item[]): Item[] {
  const getIndexInType = (item: Item): number =>
    items.filter(({ type }) => type === item.type).indexOf(item);
  return [...items].sort((first, second) => getIndexInType(first) - getIndexInType(second));
}

interface CarouselTileProps {
  item: Item;
  isSelected: boolean;
  onPress: () => void;
}

function CarouselTile({ item, isSelected, onPress }: CarouselTileProps): ReactNode {
  const { t } = useTranslation();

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
        'h-[72px] w-[72px] items-center justify-center rounded-2xl border-2 active:opacity-70',
        isSelected ? 'border-primary bg-primary-tint' : 'border-track bg-track',
      )}
    >
      <ItemSprite itemId={item.id} scale={TYPES_DRAWN_ON_SLIME.includes(item.type) ? 2 : 3} />
    </Pressable>
  );
}

export function ItemCarousel({ showcase }: { showcase: Showcase }): ReactNode {
  const { t } = useTranslation();
  const { data: items, isLoading } = useItems();

  if (isLoading) return <Skeleton className="mx-5 h-[100px]" />;
  if (!items) return null;

  const { lastItemId } = showcase;
  const proItems = interleaveTypes(items.filter(({ proOnly }) => proOnly));
  return (
    <View className="gap-2">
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
          {proItems.map((item) => (
            <CarouselTile
              key={item.id}
              item={item}
              isSelected={item.id === lastItemId}
              onPress={() => showcase.showItem(item)}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
