import { memo, type ReactNode } from 'react';

import type { Area, Season } from '@/packages/api/types';
import { AREA_HEIGHT, AREA_WIDTH, GARDEN_END_HEIGHT } from '@/packages/sprites/garden-layout';
import type { SpriteName } from '@/packages/sprites/sprite';

import { getAreaVariant, getSceneLayout } from './geometry';
import { SceneSprite, SpriteAnimation } from './scene-sprite';

/** Offsets are from the landmark's bottom center. */
const LANDMARK_ANIMATIONS = {
  cottage: { name: 'effect/smoke', offsetX: 10, offsetY: -44, frameCount: 6 },
  windmill: { name: 'effect/sails', offsetX: 0, offsetY: -16, frameCount: 8 },
} as const;

function getGroundSprite(area: Area, season: Season): SpriteName {
  if (area.theme === 'cottage') return `area/cottage-${season}`;
  return `area/${area.theme}-${getAreaVariant(area)}-${season}`;
}

function LandmarkAnimation({ area }: { area: Area }): ReactNode {
  if (area.theme !== 'cottage' && area.theme !== 'windmill') return null;
  const { name, offsetX, offsetY, frameCount } = LANDMARK_ANIMATIONS[area.theme];
  const { x, y } = getSceneLayout(area).landmark;
  return (
    <SpriteAnimation
      name={name}
      point={{ x: x + offsetX, y: y + offsetY }}
      frameCount={frameCount}
      frameDuration={2}
    />
  );
}

interface WoodlandProps {
  areaIndex: number;
  season: Season;
  /** Woodland tiles on each side, for a screen that is wider than an area. */
  sideTileCount: number;
}

function SideWoodland({ areaIndex, season, sideTileCount }: WoodlandProps): ReactNode {
  const y = (areaIndex + 1) * AREA_HEIGHT;
  return Array.from({ length: sideTileCount }, (_, index) => (index + 1) * AREA_WIDTH)
    .flatMap((distance) => [-distance, distance])
    .map((x) => <SceneSprite key={x} name={`area/woodland-${season}`} point={{ x, y }} />);
}

type AreaSceneryProps = Omit<WoodlandProps, 'areaIndex'> & { area: Area };

export const AreaScenery = memo(function AreaScenery({
  area,
  season,
  sideTileCount,
}: AreaSceneryProps): ReactNode {
  return (
    <>
      <SideWoodland areaIndex={area.index} season={season} sideTileCount={sideTileCount} />
      <SceneSprite
        name={getGroundSprite(area, season)}
        point={{ x: 0, y: (area.index + 1) * AREA_HEIGHT }}
      />
      <LandmarkAnimation area={area} />
    </>
  );
});

/** The closed gate where the area at `areaIndex` will open. */
export function GardenEnd(props: WoodlandProps): ReactNode {
  const point = { x: 0, y: props.areaIndex * AREA_HEIGHT + GARDEN_END_HEIGHT };
  return (
    <>
      <SideWoodland {...props} />
      <SceneSprite name={`area/end-${props.season}`} point={point} />
    </>
  );
}
