import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useActivity } from '@/packages/api/queries/activity';
import type { Garden } from '@/packages/api/types';
import { OfflineBanner } from '@/packages/components/offline-banner';
import { IconButton } from '@/packages/components/ui/icon-button';
import { PixelText } from '@/packages/components/ui/pixel-text';
import { Text } from '@/packages/components/ui/text';
import { Sprite, type SpriteName } from '@/packages/sprites/sprite';

/** In a narrower window, the chips fit beside the buttons only without the weather sprite. */
const MIN_WEATHER_SPRITE_WINDOW_WIDTH = 360;

interface StatusChipProps {
  sprite: SpriteName | undefined;
  label: string;
  children: ReactNode;
}

function StatusChip({ sprite, label, children }: StatusChipProps): ReactNode {
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="min-h-11 flex-row items-center gap-1.5 rounded-full bg-background/90 px-3"
    >
      {sprite && <Sprite name={sprite} scale={2} />}
      <View>{children}</View>
    </View>
  );
}

function StreakChip(): ReactNode {
  const { t } = useTranslation();
  const streak = useActivity().data?.streak;
  if (streak === undefined) return null;
  return (
    <StatusChip sprite="glyph/flame" label={t('garden.streak', { count: streak })}>
      <PixelText>{streak}</PixelText>
    </StatusChip>
  );
}

function WeatherChip({ garden, isNight }: { garden: Garden; isNight: boolean }): ReactNode {
  const { t } = useTranslation();
  const hasSprite = useWindowDimensions().width >= MIN_WEATHER_SPRITE_WINDOW_WIDTH;
  const condition = isNight && garden.weather === 'sun' ? 'moon' : garden.weather;
  const season = t(`common.seasons.${garden.season}`);
  const weather = t(`garden.weather.${condition}`);
  return (
    <StatusChip
      sprite={hasSprite ? `weather/${condition}` : undefined}
      label={t('garden.weather.label', { season, weather })}
    >
      <Text maxFontSizeMultiplier={1.3} className="text-[13px] font-semibold leading-[15px]">
        {season}
      </Text>
      <Text variant="footnote" maxFontSizeMultiplier={1.3} className="text-foreground">
        {weather}
      </Text>
    </StatusChip>
  );
}

interface GardenHeaderProps {
  /** Absent until the garden has loaded. */
  garden: Garden | undefined;
  isNight: boolean;
}

export function GardenHeader({ garden, isNight }: GardenHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();

  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-2.5 z-10 gap-2"
      style={{ top: insets.top + 8 }}
    >
      <View pointerEvents="box-none" className="flex-row gap-1">
        <View pointerEvents="none" className="flex-1 flex-row flex-wrap gap-1">
          <StreakChip />
          {garden && <WeatherChip garden={garden} isNight={isNight} />}
        </View>
        <IconButton
          variant="overlay"
          icon="shirt-outline"
          label={t('garden.wardrobe')}
          onPress={() => navigation.navigate('Wardrobe')}
        />
        <IconButton
          variant="overlay"
          icon="hammer-outline"
          label={t('garden.decor')}
          onPress={() => navigation.navigate('Decor')}
        />
        <IconButton
          variant="overlay"
          icon="settings-outline"
          label={t('common.settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
      <OfflineBanner />
    </View>
  );
}
