import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { ItemId } from '@/packages/api/types';
import { IconButton } from '@/packages/components/ui/icon-button';
import { Text } from '@/packages/components/ui/text';
import { useAnnouncement } from '@/packages/lib/use-announcement';
import { ItemSprite } from '@/packages/sprites/item-sprite';
import { Sprite } from '@/packages/sprites/sprite';

const SHADOW_STYLE = { boxShadow: '0 6px 24px rgba(15, 23, 42, 0.25)' };

interface UnlockBannerProps {
  itemIds: ItemId[];
  onPress: () => void;
  onDismiss: () => void;
}

export function UnlockBanner({ itemIds, onPress, onDismiss }: UnlockBannerProps): ReactNode {
  const { t } = useTranslation();
  const title = t('wardrobe.unlock.title', { count: itemIds.length });
  const names = itemIds
    .map((itemId) => t(`items.names.${itemId}`))
    .join(t('wardrobe.listSeparator'));

  useAnnouncement(title);

  return (
    <View
      className="flex-row items-center rounded-2xl border border-border bg-surface p-0.5"
      style={SHADOW_STYLE}
    >
      <Pressable
        role="button"
        aria-label={`${title} ${names}`}
        onPress={onPress}
        className="flex-1 flex-row items-center gap-3 active:opacity-70"
      >
        <View className="h-[52px] w-14 items-center justify-center rounded-[14px] bg-warning-tint">
          <ItemSprite itemId={itemIds[0]} scale={2} />
          <Sprite
            name="glyph/star"
            scale={2}
            style={{ position: 'absolute', right: -5, top: -4 }}
          />
        </View>
        <View className="flex-1">
          <Text variant="label">{title}</Text>
          <Text variant="caption" numberOfLines={1} className="font-semibold text-primary">
            {names}
          </Text>
        </View>
      </Pressable>
      <IconButton
        variant="ghost"
        icon="close"
        label={t('wardrobe.unlock.dismiss')}
        onPress={onDismiss}
      />
    </View>
  );
}
