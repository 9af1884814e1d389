import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useMarkItemsSeen } from '@/packages/api/queries/items';
import type { Item } from '@/packages/api/types';
import { IconButton } from '@/packages/components/ui/icon-button';
import { Text } from '@/packages/components/ui/text';
import { useAnnouncement } from '@/packages/lib/use-announcement';
import { ItemSprite } from '@/packages/sprites/item-sprite';
import { Sprite } from '@/packages/sprites/sprite';

import { getItemScreenName } from '../item-screens';

interface UnlockAnnouncementProps {
  items: Item[];
  onClose: () => void;
}

/** Only the close button marks `items` as seen, so after a tap they keep their "New" badges. */
export function UnlockAnnouncement({ items, onClose }: UnlockAnnouncementProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const markItemsSeen = useMarkItemsSeen();
  const [firstItem] = items;
  const title = t('garden.unlock.title', { count: items.length });
  const names = items.map(({ id }) => t(`items.names.${id}`)).join(t('wardrobe.listSeparator'));
  useAnnouncement(title);

  function openFirstItem(): void {
    onClose();
    navigation.navigate(getItemScreenName(firstItem), { itemType: firstItem.type });
  }

  function dismissItems(): void {
    onClose();
    markItemsSeen.mutate(items.map(({ id }) => id));
  }

  return (
    <View className="-mx-2 -my-1 flex-row items-center">
      <Pressable
        role="button"
        aria-label={`${title} ${names}`}
        onPress={openFirstItem}
        className="flex-1 flex-row items-center gap-3 active:opacity-70"
      >
        <View className="h-[52px] w-14 items-center justify-center rounded-[14px] bg-warning-tint">
          <ItemSprite itemId={firstItem.id} scale={2} />
          <Sprite
            name="glyph/star"
            scale={2}
            style={{ position: 'absolute', right: -5, top: -4 }}
          />
        </View>
        <View className="flex-1">
          <Text variant="label" maxFontSizeMultiplier={1.5}>
            {title}
          </Text>
          <Text
            variant="caption"
            maxFontSizeMultiplier={1.6}
            numberOfLines={1}
            className="font-semibold text-primary"
          >
            {names}
          </Text>
        </View>
      </Pressable>
      <IconButton
        variant="ghost"
        icon="close"
        label={t('garden.unlock.dismiss')}
        onPress={dismissItems}
      />
    </View>
  );
}
