import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useNewItems } from '@/packages/api/queries/items';
import type { IconName } from '@/packages/components/ui/icon';
import { IconButton } from '@/packages/components/ui/icon-button';
import { Sprite } from '@/packages/sprites/sprite';

import { getItemScreenName, type ItemScreenName } from '../item-screens';

interface ItemScreenButtonProps {
  screenName: ItemScreenName;
  icon: IconName;
  label: string;
  variant: 'overlay' | 'tinted';
}

/** Opens Wardrobe or Decor. While that screen has a new item, it shows a star and opens its grid. */
export function ItemScreenButton({
  screenName,
  icon,
  label,
  variant,
}: ItemScreenButtonProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const newItem = useNewItems().find((item) => getItemScreenName(item) === screenName);

  return (
    <View>
      <IconButton
        variant={variant}
        icon={icon}
        label={newItem ? t('garden.unlock.buttonLabel', { label }) : label}
        onPress={() => navigation.navigate(screenName, { itemType: newItem?.type })}
      />
      {newItem && (
        <View className="pointer-events-none absolute -right-0.5 -top-1">
          <Sprite name="glyph/star" scale={2} />
        </View>
      )}
    </View>
  );
}
