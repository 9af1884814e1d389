import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { Season, Weather } from '@/packages/api/types';
import { AREA_WIDTH } from '@/packages/sprites/garden-layout';
import { HorizonStrip } from '@/packages/sprites/horizon-strip';
import { Sprite } from '@/packages/sprites/sprite';

import { toPoints } from './geometry';
import type { Lighting } from './lighting';
import { useSceneClock } from './scene-clock';
import { SceneSprite, SpriteAnimation } from './scene-sprite';

/** Lengths are in art pixels, and `speed` in art pixels per second. */
const CLOUDS = [
  { size: 'large', startX: 40, altitude: 27, speed: 0.9 },
  { size: 'small', startX: 128, altitude: 31, speed: 0.6 },
  { size: 'large', startX: 104, altitude: 36, speed: 1.1 },
  { size: 'small', startX: 84, altitude: 29, speed: 0.5 },
  { size: 'large', startX: 170, altitude: 25, speed: 0.8 },
  { size: 'small', startX: 58, altitude: 46, speed: 0.7 },
] as const;
const SUNNY_CLOUD_COUNT = 2;
const CLOUD_MARGIN = 30;
const SUN_ALTITUDES: Partial<Record<Lighting, number>> = { dawn: 16, day: 24, dusk: 15 };
// Near the center line, the sun and the moon show between the header's chips and its buttons.
const SUN_LEFT = -13;
const MOON_POINT = { x: -2, y: -27 };
const STARS_POINT = { x: 0, y: -30 };

interface CloudProps {
  cloud: (typeof CLOUDS)[number];
  lighting: Lighting;
}

function Cloud({ cloud, lighting }: CloudProps): ReactNode {
  const { elapsedSeconds } = useSceneClock();
  const { size, startX, altitude, speed } = cloud;
  const driftStyle = useAnimatedStyle(() => {
    const x = (startX + elapsedSeconds.get() * speed) % (AREA_WIDTH + CLOUD_MARGIN);
    return { transform: [{ translateX: toPoints(x - CLOUD_MARGIN) }] };
  });

  return (
    <Animated.View
      style={[{ position: 'absolute', left: 0, bottom: toPoints(altitude) }, driftStyle]}
    >
      <Sprite name={`landscape/cloud-${size}-${lighting}`} />
    </Animated.View>
  );
}

interface SkyProps {
  height: number;
  season: Season;
  weather: Weather;
  lighting: Lighting;
}

export function Sky({ height, season, weather, lighting }: SkyProps): ReactNode {
  const isSunny = weather === 'sun';
  const sunAltitude = SUN_ALTITUDES[lighting];
  return (
    <View className="items-center overflow-hidden" style={{ height }}>
      <Sprite name={`landscape/zenith-${lighting}`} style={{ width: '100%', height }} />
      <HorizonStrip name={`landscape/sky-${lighting}`} />
      {isSunny && sunAltitude !== undefined && (
        <Sprite
          name="landscape/sun"
          style={{
            position: 'absolute',
            left: '50%',
            marginLeft: toPoints(SUN_LEFT),
            bottom: toPoints(sunAltitude),
          }}
        />
      )}
      {(isSunny ? CLOUDS.slice(0, SUNNY_CLOUD_COUNT) : CLOUDS).map((cloud) => (
        <Cloud key={cloud.startX} cloud={cloud} lighting={lighting} />
      ))}
      <HorizonStrip name={`area/mountains-${season}`} />
    </View>
  );
}

/** Drawn above the tint, which would dim them. */
export function MoonAndStars(): ReactNode {
  return (
    <>
      <SpriteAnimation name="effect/stars" point={STARS_POINT} frameDuration={9} />
      <SceneSprite name="landscape/moon" point={MOON_POINT} />
    </>
  );
}
