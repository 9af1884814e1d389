import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { useMarkItemsSeen } from '@/packages/api/queries/items';
import type { Item } from '@/packages/api/types';
import { Button } from '@/packages/components/ui/button';
import { Section } from '@/packages/components/ui/section';
import { Text } from '@/packages/components/ui/text';

/** From this font scale on, the longest names no longer fit three columns. */
const LARGE_FONT_SCALE = 1.2;

interface ItemSectionsProps {
  items: Item[];
  renderTile: (item: Item) => ReactNode;
}

interface ItemGridProps extends ItemSectionsProps {
  title: string;
  trailing?: ReactNode;
}

function ItemGrid({ title, trailing, items, renderTile }: ItemGridProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  if (items.length === 0) return null;
  return (
    <Section title={title} trailing={trailing}>
      <View role="group" aria-label={title} className="-m-1 flex-row flex-wrap">
        {items.map((item) => (
          <View
            key={item.id}
            className={fontScale < LARGE_FONT_SCALE ? 'w-[33.3%] p-1' : 'w-1/2 p-1'}
          >
            {renderTile(item)}
          </View>
        ))}
      </View>
    </Section>
  );
}

/** Waits for the unmount, so that the "New" badges stay while the user looks at them. */
function useMarkSeenOnUnmount(items: Item[]): void {
  const markItemsSeen = useMarkItemsSeen();
  const markNewItemsSeen = useEffectEvent(() => {
    const newItemIds = items.filter((item) => item.isNew).map((item) => item.id);
    if (newItemIds.length > 0) markItemsSeen.mutate(newItemIds);
  });
  useEffect(() => {
    return () => markNewItemsSeen();
  }, []);
}

/** The items of one type, split into owned, locked and Pro. */
export function ItemSections({ items, renderTile }: ItemSectionsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  useMarkSeenOnUnmount(items);

  const ownedItems = items.filter((item) => !item.isLocked);
  const counts = { ownedCount: ownedItems.length, totalCount: items.length };
  return (
    <>
      <ItemGrid
        title={t('wardrobe.sections.owned')}
        trailing={<Text variant="caption">{t('wardrobe.collectedCount', counts)}</Text>}
        items={ownedItems}
        renderTile={renderTile}
      />
      <ItemGrid
        title={t('wardrobe.sections.locked')}
        items={items.filter((item) => item.isLocked && !item.proOnly)}
        renderTile={renderTile}
      />
      <ItemGrid
        title={t('wardrobe.sections.pro')}
        trailing={
          <Button
            variant="secondary"
            size="compact"
            label={t('wardrobe.seePlans')}
            onPress={() => navigation.navigate('Paywall', { benefit: 'items' })}
          />
        }
        items={items.filter((item) => item.isLocked && item.proOnly)}
        renderTile={renderTile}
      />
    </>
  );
}
