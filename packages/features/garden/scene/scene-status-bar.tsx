import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { isAfterSunset, type Lighting } from './lighting';

interface SceneStatusBarProps {
  lighting: Lighting;
  isScrolled: boolean;
}

/** Keeps the status bar legible. Scenery and the mid-tone dusk sky need a scrim behind it. */
export function SceneStatusBar({ lighting, isScrolled }: SceneStatusBarProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isSkyDark = isAfterSunset(lighting);

  return (
    <>
      {isFocused && <StatusBar style={isSkyDark ? 'light' : 'dark'} />}
      {(isScrolled || lighting === 'dusk') && (
        <View
          className={`absolute inset-x-0 top-0 ${isSkyDark ? 'bg-black/50' : 'bg-white/70'}`}
          style={{ height: insets.top }}
        />
      )}
    </>
  );
}
