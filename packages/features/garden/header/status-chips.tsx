import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { useActivity } from '@/packages/api/queries/activity';
import type { Garden } from '@/packages/api/types';
import { PixelText } from '@/packages/components/ui/pixel-text';
import { Text } from '@/packages/components/ui/text';
import { Sprite, type SpriteName } from '@/packages/sprites/sprite';

/** The window width per unit of font scale at which the weather's text fits beside the buttons. */
const MIN_WEATHER_TEXT_WINDOW_WIDTH = 350;

interface StatusChipProps {
  sprite: SpriteName;
  label: string;
  children: ReactNode;
}

function StatusChip({ sprite, label, children }: StatusChipProps): ReactNode {
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="pointer-events-none min-h-11 min-w-11 flex-row items-center justify-center gap-1.5 rounded-full bg-background/90 px-3"
    >
      <Sprite name={sprite} scale={2} />
      {children}
    </View>
  );
}

export function StreakChip(): ReactNode {
  const { t } = useTranslation();
  const streak = useActivity().data?.streak;
  if (streak === undefined) return null;
  return (
    <StatusChip sprite="glyph/flame" label={t('garden.streak', { count: streak })}>
      <PixelText>{streak}</PixelText>
    </StatusChip>
  );
}

export function WeatherChip({ garden, isNight }: { garden: Garden; isNight: boolean }): ReactNode {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const condition = isNight && garden.weather === 'sun' ? 'moon' : garden.weather;
  const season = t(`common.seasons.${garden.season}`);
  const weather = t(`garden.weather.${condition}`);
  return (
    <StatusChip
      sprite={`weather/${condition}`}
      label={t('garden.weather.label', { season, weather })}
    >
      {width / fontScale >= MIN_WEATHER_TEXT_WINDOW_WIDTH && (
        <View>
          <Text className="text-[13px] font-semibold leading-[15px]">{season}</Text>
          <Text variant="footnote" className="text-foreground">
            {weather}
          </Text>
        </View>
      )}
    </StatusChip>
  );
}
