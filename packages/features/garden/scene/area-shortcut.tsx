import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import type { Area } from '@/packages/api/types';
import { Icon } from '@/packages/components/ui/icon';
import { PixelText } from '@/packages/components/ui/pixel-text';
import { AREA_HEIGHT } from '@/packages/sprites/garden-layout';

const MIN_AREA_COUNT = 3;

interface AreaShortcutProps {
  area: Area;
  areaCount: number;
  onScrollToRow: (y: number) => void;
}

/** Shows the position in a long garden. A tap goes to the newest area, or from there back home. */
export function AreaShortcut({ area, areaCount, onScrollToRow }: AreaShortcutProps): ReactNode {
  const { t } = useTranslation();
  if (areaCount < MIN_AREA_COUNT) return null;

  const isAtEnd = area.index === areaCount - 1;
  const position = `${area.index + 1}/${areaCount}`;
  return (
    <Pressable
      role="button"
      aria-label={t(isAtEnd ? 'garden.areas.goToFirst' : 'garden.areas.goToLast', { position })}
      onPress={() => onScrollToRow(isAtEnd ? -AREA_HEIGHT : (areaCount - 0.5) * AREA_HEIGHT)}
      className="absolute bottom-10 right-3 h-11 flex-row items-center gap-1 rounded-full bg-background/90 px-3 active:opacity-70"
    >
      <PixelText size="small">{position}</PixelText>
      <Icon name={isAtEnd ? 'arrow-up' : 'arrow-down'} size={16} color="primary" />
    </Pressable>
  );
}
