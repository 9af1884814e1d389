import { useIsFocused } from '@react-navigation/native';
import { Fragment, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { Area, Creature, PlantKind, Slime } from '@/packages/api/types';
import { useIsMotionReduced } from '@/packages/lib/reduced-motion';
import { AnimatedSlime } from '@/packages/sprites/animated-slime';
import { AREA_WIDTH, type Point } from '@/packages/sprites/garden-layout';
import { getSpriteSize, Sprite } from '@/packages/sprites/sprite';

import { Character } from '../actors/character';
import { Creatures } from '../actors/creatures';
import { AreaScenery } from '../scene/area-scenery';
import { getAnchoredStyle, toPoints } from '../scene/geometry';
import { Layer } from '../scene/layer';
import { Particles } from '../scene/particles';
import { getBedSprite } from '../scene/plot-appearance';
import { SceneClockProvider } from '../scene/scene-clock';
import { SceneSprite, SpriteAnimation } from '../scene/scene-sprite';
import { Sky } from '../scene/sky';

/** A shorter scene is drawn at this height and scaled down. */
const MIN_HEIGHT = toPoints(134);
const SKY_HEIGHT_RATIO = 0.42;
const WORDMARK_ALTITUDE = toPoints(53);
/** Fills the seams that a fractional zoom leaves between tiles. */
const LAWN_COLOR = '#8ed06b';

const AREA: Area = { index: 0, theme: 'cottage' };
const SLIME: Slime = { color: 0, sproutLevel: 5, eyes: 'eyes_happy' };
const SLIME_STYLE = getAnchoredStyle({ x: 0, y: 52 }, getSpriteSize('slime/shadow'));
const CREATURES: Creature[] = [
  { kind: 'butterfly', count: 2 },
  { kind: 'bee', count: 1 },
];
const PLANTS: (Point & { kind: PlantKind })[] = [
  { x: -48, y: 66, kind: 'sunflower' },
  { x: -32, y: 66, kind: 'tulip' },
  { x: -16, y: 66, kind: 'strawberry' },
  { x: 16, y: 66, kind: 'daisy' },
  { x: 32, y: 66, kind: 'rose' },
  { x: 48, y: 66, kind: 'lavender' },
  { x: -48, y: 86, kind: 'mushroom' },
  { x: -32, y: 86, kind: 'hydrangea' },
  { x: -16, y: 86, kind: 'pumpkin' },
  { x: 16, y: 86, kind: 'watermelon' },
  { x: 32, y: 86, kind: 'bluebell' },
  { x: 48, y: 86, kind: 'tomato' },
];

function FlowerBeds(): ReactNode {
  return PLANTS.map(({ x, y, kind }, index) => (
    <Fragment key={kind}>
      <SceneSprite name={getBedSprite(AREA.theme, { x, y }, PLANTS)} point={{ x, y: y + 1 }} />
      <SpriteAnimation
        name={`sway/${kind}`}
        point={{ x, y: y - 3 }}
        frameDuration={7}
        phase={index * 3}
      />
    </Fragment>
  ));
}

function Gardeners(): ReactNode {
  return (
    <>
      <Character
        destination={{ x: -40, y: 44, pathX: 0 }}
        direction={1}
        walkSprite="gardener/0-walk"
        poseSprite="gardener/0-work"
        poseFrameDuration={3}
        actionKind="plant"
      />
      <Character
        destination={{ x: 42, y: 45, pathX: 0 }}
        direction={-1}
        walkSprite="gardener/1-walk"
        poseSprite="gardener/1-work"
        poseFrameDuration={2}
        actionKind="water"
      />
    </>
  );
}

/** The wordmark above a garden in bloom. `height` is in points. */
export function WelcomeGarden({ height }: { height: number }): ReactNode {
  const isFocused = useIsFocused();
  const isAnimated = !useIsMotionReduced() && isFocused;
  const zoom = Math.min(1, height / MIN_HEIGHT);
  const size = { width: useWindowDimensions().width / zoom, height: height / zoom };
  const skyHeight = Math.round(size.height * SKY_HEIGHT_RATIO);

  return (
    <View
      accessible
      role="img"
      aria-label="Mossbit"
      className="overflow-hidden"
      style={{ height, backgroundColor: LAWN_COLOR }}
    >
      <View style={[size, { transform: [{ scale: zoom }], transformOrigin: 'left top' }]}>
        <SceneClockProvider isRunning={isAnimated}>
          <Sky height={skyHeight} season="spring" weather="cloud" lighting="day" />
          <Layer top={skyHeight}>
            <AreaScenery
              area={AREA}
              season="spring"
              sideTileCount={size.width > toPoints(AREA_WIDTH) ? 1 : 0}
            />
            <View style={SLIME_STYLE}>
              <AnimatedSlime slime={SLIME} isPaused={!isAnimated} />
            </View>
            <FlowerBeds />
            <Gardeners />
            <Creatures creatures={CREATURES} areaIndex={AREA.index} hasFireflies={false} />
          </Layer>
          <Particles season="spring" weather="sun" />
        </SceneClockProvider>
        <Sprite
          name="glyph/wordmark"
          style={{ position: 'absolute', alignSelf: 'center', top: skyHeight - WORDMARK_ALTITUDE }}
        />
      </View>
    </View>
  );
}
