import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { Season, Weather } from '@/packages/api/types';
import { PARTICLE_TILE_SIZE } from '@/packages/sprites/garden-layout';
import { TiledSprite } from '@/packages/sprites/tiled-sprite';

import { toPoints } from './geometry';
import { useSceneClock } from './scene-clock';

/** Speeds are in art pixels per second, and `swayAmplitude` in art pixels. */
const PARTICLE_MOTIONS = {
  rain: { speedX: 0, speedY: 110, swayAmplitude: 0 },
  snow: { speedX: 2, speedY: 11, swayAmplitude: 3 },
  petals: { speedX: 8, speedY: 8, swayAmplitude: 3 },
  leaves: { speedX: 6, speedY: 11, swayAmplitude: 5 },
};

type ParticleKind = keyof typeof PARTICLE_MOTIONS;

const SEASON_PARTICLES: Partial<Record<Season, ParticleKind>> = {
  spring: 'petals',
  autumn: 'leaves',
};

/** The tiles start one tile above and to the left, so that they cover the scene at any offset. */
const SHEET_STYLE = {
  position: 'absolute',
  top: -toPoints(PARTICLE_TILE_SIZE),
  left: -toPoints(PARTICLE_TILE_SIZE),
  right: 0,
  bottom: 0,
} as const;

function ParticleSheet({ kind }: { kind: ParticleKind }): ReactNode {
  const { elapsedSeconds } = useSceneClock();
  const { speedX, speedY, swayAmplitude } = PARTICLE_MOTIONS[kind];
  const fallStyle = useAnimatedStyle(() => {
    const seconds = elapsedSeconds.get();
    const x = seconds * speedX + (1 + Math.sin(seconds)) * swayAmplitude;
    return {
      transform: [
        { translateX: toPoints(x % PARTICLE_TILE_SIZE) },
        { translateY: toPoints((seconds * speedY) % PARTICLE_TILE_SIZE) },
      ],
    };
  });

  return (
    <Animated.View testID="particle-sheet" style={[SHEET_STYLE, fallStyle]}>
      <TiledSprite name={`particles/${kind}`} style={StyleSheet.absoluteFill} />
    </Animated.View>
  );
}

/** Rain or snow, or else the season's petals or leaves. */
export function Particles({ season, weather }: { season: Season; weather: Weather }): ReactNode {
  const kind = weather === 'rain' || weather === 'snow' ? weather : SEASON_PARTICLES[season];
  if (!kind) return null;
  return (
    <View className="pointer-events-none absolute inset-0 overflow-hidden">
      <ParticleSheet kind={kind} />
    </View>
  );
}
