import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { Item } from '@/packages/api/types';
import { ProgressBar } from '@/packages/components/ui/progress-bar';
import { Text } from '@/packages/components/ui/text';
import { mergeClasses } from '@/packages/lib/class-names';
import { playSelectionHaptic } from '@/packages/platform/haptics';
import { Sprite } from '@/packages/sprites/sprite';

function describeRequirement({ unlockRule, proOnly }: Item, t: TFunction): string {
  if (unlockRule) return t(`wardrobe.goals.${unlockRule.metric}`, { count: unlockRule.threshold });
  return t(proOnly ? 'wardrobe.sections.pro' : 'wardrobe.starter');
}

function TileBadge({ item }: { item: Item }): ReactNode {
  const { t } = useTranslation();
  if (item.isLocked) {
    return (
      <Sprite name="glyph/lock" scale={1.5} style={{ position: 'absolute', left: 8, top: 8 }} />
    );
  }
  if (!item.isNew) return null;
  return (
    <View className="absolute left-1 top-1 rounded-full bg-warning-tint px-1.5 py-0.5">
      <Text variant="footnote" maxFontSizeMultiplier={1.3} className="font-bold text-warning">
        {t('wardrobe.new')}
      </Text>
    </View>
  );
}

interface ItemTileProps {
  item: Item;
  /** Replaces the requirement under the name, as "Wearing" does. */
  status?: string;
  isSelected: boolean;
  onPress: () => void;
  /** The item's picture. */
  children: ReactNode;
}

export function ItemTile({
  item,
  status,
  isSelected,
  onPress,
  children,
}: ItemTileProps): ReactNode {
  const { t } = useTranslation();
  const name = t(`items.names.${item.id}`);
  const rule = item.isLocked ? item.unlockRule : undefined;
  const caption = status ?? describeRequirement(item, t);
  const labelParts = [
    name,
    item.isNew && t('wardrobe.new'),
    item.isLocked && t('wardrobe.sections.locked'),
    caption,
  ];

  function handlePress(): void {
    playSelectionHaptic();
    onPress();
  }

  return (
    <Pressable
      role="button"
      aria-label={labelParts.filter(Boolean).join(t('wardrobe.listSeparator'))}
      onPress={handlePress}
      className={mergeClasses(
        'grow items-center rounded-3xl border-2 pb-2.5 pt-1 active:opacity-70',
        isSelected ? 'border-primary bg-primary-tint' : 'border-surface bg-surface',
      )}
    >
      <View className={mergeClasses('min-h-16 justify-end', rule ? 'opacity-60' : 'opacity-100')}>
        {children}
      </View>
      <Text
        variant="caption"
        maxFontSizeMultiplier={1.6}
        className="mt-1 text-center font-semibold text-foreground"
      >
        {name}
      </Text>
      <Text variant="footnote" maxFontSizeMultiplier={1.6} className="text-center">
        {caption}
      </Text>
      {rule && (
        <View className="mt-auto self-stretch px-4 pt-1.5">
          <ProgressBar fraction={rule.progress / rule.threshold} />
        </View>
      )}
      <TileBadge item={item} />
    </Pressable>
  );
}
