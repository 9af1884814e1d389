import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Season } from '@/packages/api/types';
import type { SkyPhase } from '@/packages/sprites/landscape';
import { getSpriteSize, Sprite } from '@/packages/sprites/sprite';
import { TiledSprite } from '@/packages/sprites/tiled-sprite';

interface CardSkyProps {
  season: Season;
  skyPhase: SkyPhase;
  height: number;
}

/** Hills under a cloudless sky, which leaves room for a card's title. */
export function CardSky({ season, skyPhase, height }: CardSkyProps): ReactNode {
  const strips = [`landscape/sky-${skyPhase}`, `landscape/hills-${season}-${skyPhase}`] as const;
  return (
    <View className="overflow-hidden" style={{ height }}>
      <Sprite name={`landscape/zenith-${skyPhase}`} style={{ width: '100%', height }} />
      {strips.map((name) => (
        <View key={name} className="absolute inset-x-0 bottom-0">
          <TiledSprite name={name} style={{ height: getSpriteSize(name).height }} />
        </View>
      ))}
    </View>
  );
}
