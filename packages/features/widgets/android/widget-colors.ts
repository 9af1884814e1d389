import type { HexColor } from 'react-native-android-widget';

import { themeColors, type ColorToken } from '@/theme.config';

export type WidgetColors = Record<ColorToken, HexColor>;

export const WIDGET_COLORS = themeColors as Record<'light' | 'dark', WidgetColors>;
