import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { Icon } from '@/packages/components/ui/icon';
import { PixelText } from '@/packages/components/ui/pixel-text';
import { AREA_HEIGHT } from '@/packages/sprites/garden-layout';

interface AreaShortcutProps {
  areaIndex: number;
  areaCount: number;
  onScrollToRow: (y: number) => void;
}

/** Shows the position in a long garden. A tap goes to the newest area, or from there back home. */
export function AreaShortcut({
  areaIndex,
  areaCount,
  onScrollToRow,
}: AreaShortcutProps): ReactNode {
  const { t } = useTranslation();
  const isAtEnd = areaIndex === areaCount - 1;
  const position = `${areaIndex + 1}/${areaCount}`;
  return (
    <Pressable
      role="button"
      aria-label={t(isAtEnd ? 'garden.areas.goToFirst' : 'garden.areas.goToLast', { position })}
      onPress={() => onScrollToRow(isAtEnd ? -AREA_HEIGHT : (areaCount - 0.5) * AREA_HEIGHT)}
      className="h-11 min-w-11 items-center justify-center rounded-full bg-background/90 px-2.5 pt-1 active:opacity-70"
    >
      <PixelText size="small" maxFontSizeMultiplier={1.2}>
        {position}
      </PixelText>
      <Icon name={isAtEnd ? 'arrow-up' : 'arrow-down'} size={14} color="primary" />
    </Pressable>
  );
}
