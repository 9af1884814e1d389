import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Garden } from '@/packages/api/types';
import { OfflineBanner } from '@/packages/components/offline-banner';
import { IconButton } from '@/packages/components/ui/icon-button';

import type { SceneViewport } from '../scene/use-scene-viewport';

import { AreaShortcut } from './area-shortcut';
import { ItemScreenButton } from './item-screen-button';
import { StreakChip, WeatherChip } from './status-chips';

const MIN_SHORTCUT_AREA_COUNT = 3;

interface GardenHeaderProps {
  /** Absent until the garden has loaded. */
  garden: Garden | undefined;
  viewport: SceneViewport;
  isNight: boolean;
  /** False over the plain page of an error or offline state. */
  isOverScene: boolean;
}

export function GardenHeader({
  garden,
  viewport,
  isNight,
  isOverScene,
}: GardenHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const variant = isOverScene ? 'overlay' : 'tinted';
  const areaCount = garden?.areas.length ?? 0;
  const hasShortcut = viewport.isScrolled && areaCount >= MIN_SHORTCUT_AREA_COUNT;

  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-2.5 z-10 gap-2"
      style={{ top: insets.top + 8 }}
    >
      <View pointerEvents="box-none" className="flex-row items-start gap-1">
        <View pointerEvents="box-none" className="flex-1 flex-row flex-wrap gap-1">
          <StreakChip />
          {garden && !hasShortcut && <WeatherChip garden={garden} isNight={isNight} />}
          {hasShortcut && (
            <AreaShortcut
              areaIndex={viewport.centerAreaIndex}
              areaCount={areaCount}
              onScrollToRow={viewport.scrollToRow}
            />
          )}
        </View>
        <ItemScreenButton
          screenName="Wardrobe"
          variant={variant}
          icon="shirt-outline"
          label={t('garden.wardrobe')}
        />
        <ItemScreenButton
          screenName="Decor"
          variant={variant}
          icon="hammer-outline"
          label={t('garden.decor')}
        />
        <IconButton
          variant={variant}
          icon="settings-outline"
          label={t('common.settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
      <OfflineBanner />
    </View>
  );
}
