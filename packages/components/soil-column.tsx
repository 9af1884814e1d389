import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Season } from '@/packages/api/types';

const SOIL_COLORS = { highlight: '#9A6444', base: '#7C4B38', shadow: '#5A3430' };
const SURFACE_COLORS: Record<Season, { base: string; shadow: string }> = {
  spring: { base: '#9DD975', shadow: '#5CB35A' },
  summer: { base: '#7AC864', shadow: '#449A52' },
  autumn: { base: '#D4CB6C', shadow: '#AEAA4C' },
  winter: { base: '#F5F9FF', shadow: '#C6D5F0' },
};
const FRINGE_HEIGHTS = [6, 3, 9, 3, 6, 6, 3, 9];
const PEBBLE_OFFSETS = [27, 45, 66, 87];

interface SoilColumnProps {
  season: Season;
  height: number;
  /** Varies the texture from one column to the next. */
  index: number;
  /** The label at the column's base. */
  children: ReactNode;
}

export function SoilColumn({ season, height, index, children }: SoilColumnProps): ReactNode {
  const surface = SURFACE_COLORS[season];
  return (
    <View className="flex-1" style={{ height, backgroundColor: SOIL_COLORS.base }}>
      <View
        className="absolute inset-y-0 left-0 w-[3px]"
        style={{ backgroundColor: SOIL_COLORS.highlight }}
      />
      <View
        className="absolute inset-y-0 right-0 w-[3px]"
        style={{ backgroundColor: SOIL_COLORS.shadow }}
      />
      <View className="flex-1 overflow-hidden">
        <View className="h-[9px]" style={{ backgroundColor: surface.base }} />
        <View className="flex-row">
          {FRINGE_HEIGHTS.map((fringeHeight, fringeIndex) => (
            <View
              key={fringeIndex}
              className="flex-1"
              style={{ height: fringeHeight, backgroundColor: surface.shadow }}
            />
          ))}
        </View>
        {PEBBLE_OFFSETS.map((top, pebbleIndex) => (
          <View
            key={top}
            className="absolute h-[3px] w-1.5"
            style={{
              top: top + (index % 3) * 3,
              left: 6 + ((index + pebbleIndex * 3) % 5) * 6,
              backgroundColor: pebbleIndex % 2 ? SOIL_COLORS.shadow : SOIL_COLORS.highlight,
            }}
          />
        ))}
      </View>
      <View className="items-center pb-0.5">{children}</View>
    </View>
  );
}
