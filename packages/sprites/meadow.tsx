import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Season } from '@/packages/api/types';

import { getSpriteSize } from './sprite';
import { TiledSprite } from './tiled-sprite';

interface MeadowProps {
  season: Season;
  scale?: number;
  children?: ReactNode;
}

/** A strip of hills above textured ground that grows with `children`. */
export function Meadow({ season, scale, children }: MeadowProps): ReactNode {
  const horizonName = `meadow/horizon-${season}` as const;
  return (
    <View>
      <TiledSprite name={`meadow/ground-${season}`} scale={scale} style={StyleSheet.absoluteFill} />
      <TiledSprite
        name={horizonName}
        scale={scale}
        style={{ height: getSpriteSize(horizonName, scale).height }}
      />
      {children}
    </View>
  );
}
