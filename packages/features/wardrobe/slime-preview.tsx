import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import type { Slime } from '@/packages/api/types';
import { AnimatedSlime } from '@/packages/sprites/animated-slime';
import { WEARABLE_TYPES } from '@/packages/sprites/item-types';
import { SLIME_COLOR_NAMES } from '@/packages/sprites/slime-color-names';

import { usePreviewScale } from './preview-card';

interface SlimePreviewProps {
  slime: Slime;
  /** The slime hops each time that this number changes, and on a tap. */
  changeCount?: number;
}

export function SlimePreview({ slime, changeCount = 0 }: SlimePreviewProps): ReactNode {
  const { t } = useTranslation();
  const scale = usePreviewScale();
  const isFocused = useIsFocused();
  const [tapCount, setTapCount] = useState(0);

  const wornItemIds = WEARABLE_TYPES.flatMap((type) => slime[type] ?? []);
  const label = [
    t('wardrobe.slimeLabel'),
    t(`items.colors.${SLIME_COLOR_NAMES[slime.color]}`),
    ...wornItemIds.map((itemId) => t(`items.names.${itemId}`)),
  ].join(t('wardrobe.listSeparator'));

  return (
    <Pressable role="button" aria-label={label} onPress={() => setTapCount(tapCount + 1)}>
      <AnimatedSlime
        slime={slime}
        scale={scale}
        isPaused={!isFocused}
        hopCount={tapCount + changeCount}
      />
    </Pressable>
  );
}
