import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';

import { useItems } from '@/packages/api/queries/items';
import type { Item } from '@/packages/api/types';
import { Skeleton } from '@/packages/components/ui/skeleton';
import { Text } from '@/packages/components/ui/text';
import { mergeClasses } from '@/packages/lib/class-names';
import { playSelectionHaptic } from '@/packages/platform/haptics';
import { ItemSprite } from '@/packages/sprites/item-sprite';

import type { Showcase } from './use-showcase';

/** Orders the first item of each type first, so that the visible tiles show the variety. */
function interleaveTypes(items: Item[]): Item[] {
  const getIndexInType = (item: Item): number =>
    items.filter(({ type }) => type === item.type).indexOf(item);
  return [...items].reverse().sort((a, b) => getIndexInType(a) - getIndexInType(b));
}

interface CarouselTileProps {
  item: Item;
  isShown: boolean;
  onPress: () => void;
}

function CarouselTile({ item, isShown, onPress }: CarouselTileProps): ReactNode {
  const { t } = useTranslation();

  function handlePress(): void {
    playSelectionHaptic();
    onPress();
  }

  return (
    <Pressable
      role="button"
      aria-label={t(isShown ? 'paywall.items.shown' : 'paywall.items.preview', {
        name: t(`items.names.${item.id}`),
      })}
      onPress={handlePress}
      className={mergeClasses(
        'h-16 w-16 items-center justify-center rounded-2xl border-2 active:opacity-70',
        isShown ? 'border-primary bg-primary-tint' : 'border-track bg-track',
      )}
    >
      <ItemSprite itemId={item.id} scale={2} />
    </Pressable>
  );
}

export function ItemCarousel({ showcase }: { showcase: Showcase }): ReactNode {
  const { t } = useTranslation();
  const { data: items, isLoading } = useItems();

  if (isLoading) return <Skeleton className="mx-5 h-[92px]" />;
  if (!items) return null;

  const proItems = interleaveTypes(items.filter(({ proOnly }) => proOnly));
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3 px-5">
        <Text role="heading" variant="label">
          {t('paywall.items.title', { itemCount: proItems.length })}
        </Text>
        <Text variant="caption">{t('paywall.items.hint')}</Text>
      </View>
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <View className="flex-row gap-1.5 px-5">
          {proItems.map((item) => (
            <CarouselTile
              key={item.id}
              item={item}
              isShown={showcase.items[item.type] === item.id}
              onPress={() => showcase.showItem(item)}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
