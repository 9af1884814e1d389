import { useColorScheme } from 'react-native';

import { themeColors, type Colors } from '@/theme.config';

export function useColors(): Colors {
  return useColorScheme() === 'dark' ? themeColors.dark : themeColors.light;
}
