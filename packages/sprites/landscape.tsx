import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Season } from '@/packages/api/types';

import { HorizonStrip } from './horizon-strip';
import { DEFAULT_SCALE, Sprite } from './sprite';
import { TiledSprite } from './tiled-sprite';

export type SkyPhase = 'dawn' | 'day' | 'dusk' | 'night';

const GROUND_HEIGHT_RATIO = 0.3;
/** Where children stand, as a fraction of the height from the bottom. */
const BASELINE_RATIO = 0.1;
/** How far the groves reach past the side edges and below the horizon, in art pixels. */
const GROVE_OVERHANG = 7;
/** In art pixels. A narrow banner pushes the groves outward to keep this much room for children. */
const MIN_GROVE_GAP = 58;

interface LayerProps {
  season: Season;
  skyPhase: SkyPhase;
  scale: number;
}

function Sky({ season, skyPhase, scale }: LayerProps): ReactNode {
  return (
    <View className="flex-1">
      <Sprite name={`landscape/zenith-${skyPhase}`} style={{ width: '100%', height: '100%' }} />
      <HorizonStrip name={`landscape/sky-${skyPhase}`} scale={scale} />
      <Sprite
        name={skyPhase === 'night' ? 'landscape/moon' : 'landscape/sun'}
        scale={scale}
        style={{ position: 'absolute', right: '18%', top: '3%' }}
      />
      <Sprite
        name={`landscape/cloud-large-${skyPhase}`}
        scale={scale}
        style={{ position: 'absolute', left: '8%', top: '24%' }}
      />
      <Sprite
        name={`landscape/cloud-small-${skyPhase}`}
        scale={scale}
        style={{ position: 'absolute', right: '8%', top: '34%' }}
      />
      <HorizonStrip name={`landscape/hills-${season}-${skyPhase}`} scale={scale} />
    </View>
  );
}

function Ground({ season, skyPhase, scale, height }: LayerProps & { height: number }): ReactNode {
  const overhang = GROVE_OVERHANG * scale;
  return (
    <View style={{ height }}>
      <TiledSprite
        name={`landscape/ground-${season}-${skyPhase}`}
        scale={scale}
        style={StyleSheet.absoluteFill}
      />
      <View
        className="absolute flex-row justify-center"
        style={{ left: -overhang, right: -overhang, bottom: height - overhang }}
      >
        <Sprite name={`landscape/grove-left-${season}-${skyPhase}`} scale={scale} />
        <View className="grow" style={{ width: MIN_GROVE_GAP * scale }} />
        <Sprite name={`landscape/grove-right-${season}-${skyPhase}`} scale={scale} />
      </View>
    </View>
  );
}

interface LandscapeProps {
  season: Season;
  skyPhase?: SkyPhase;
  /** In points. The width is the parent's. */
  height: number;
  scale?: number;
  children?: ReactNode;
}

/** A banner backdrop. `children` stand on the ground, in a centered row. */
export function Landscape({
  season,
  skyPhase = 'day',
  height,
  scale = DEFAULT_SCALE,
  children,
}: LandscapeProps): ReactNode {
  const roundToArtPixel = (length: number): number => Math.round(length / scale) * scale;
  return (
    <View className="self-stretch overflow-hidden" style={{ height }}>
      <Sky season={season} skyPhase={skyPhase} scale={scale} />
      <Ground
        season={season}
        skyPhase={skyPhase}
        scale={scale}
        height={roundToArtPixel(height * GROUND_HEIGHT_RATIO)}
      />
      <View
        className="absolute inset-0 flex-row items-end justify-center"
        style={{ paddingBottom: roundToArtPixel(height * BASELINE_RATIO) }}
      >
        {children}
      </View>
    </View>
  );
}
