import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useItems } from '@/packages/api/queries/items';
import type { Item, ItemId, ItemType } from '@/packages/api/types';
import { QueryView } from '@/packages/components/query-view';
import { ScrollContent } from '@/packages/components/scroll-content';
import { SegmentedControl } from '@/packages/components/ui/segmented-control';
import { Skeleton } from '@/packages/components/ui/skeleton';

import { ItemSections } from './item-sections';
import { useScrollToSelection } from './use-scroll-to-selection';

function SectionsSkeleton(): ReactNode {
  return ['owned', 'locked'].map((section) => (
    <View key={section} className="mt-2 gap-2">
      <Skeleton className="h-[22px] w-24" />
      <View className="flex-row gap-2">
        <Skeleton className="h-[118px] flex-1" />
        <Skeleton className="h-[118px] flex-1" />
        <Skeleton className="h-[118px] flex-1" />
      </View>
    </View>
  ));
}

interface ItemBrowserProps<Type> {
  types: readonly Type[];
  selectedType: Type;
  onSelectType: (type: Type) => void;
  /** The item whose detail panel is open. */
  selectedItemId: ItemId | undefined;
  /** Scrolls with the grids. */
  header?: ReactNode;
  renderTile: (item: Item) => ReactNode;
}

/** A selector of item types above the scrolling grids of the selected one. */
export function ItemBrowser<Type extends ItemType>({
  types,
  selectedType,
  onSelectType,
  selectedItemId,
  header,
  renderTile,
}: ItemBrowserProps<Type>): ReactNode {
  const { t } = useTranslation();
  const itemsQuery = useItems();
  const { scrollRef, selectedTileRef } = useScrollToSelection(selectedItemId);

  function renderMeasuredTile(item: Item): ReactNode {
    return (
      <View ref={item.id === selectedItemId ? selectedTileRef : undefined} className="grow">
        {renderTile(item)}
      </View>
    );
  }

  return (
    <>
      <View className="px-5 pb-1 pt-1.5">
        <SegmentedControl
          label={t('wardrobe.typeLabel')}
          options={types.map((type) => ({
            value: type,
            label: t(`wardrobe.types.${type as ItemType}`),
          }))}
          value={selectedType}
          onChange={onSelectType}
        />
      </View>
      <ScrollContent key={selectedType} ref={scrollRef}>
        {header}
        <QueryView query={itemsQuery} skeleton={<SectionsSkeleton />}>
          {(items) => (
            <ItemSections
              items={items.filter((item) => item.type === selectedType)}
              renderTile={renderMeasuredTile}
            />
          )}
        </QueryView>
      </ScrollContent>
    </>
  );
}
