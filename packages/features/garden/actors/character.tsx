import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { GardenActionKind } from '@/packages/api/types';
import type { SpriteName } from '@/packages/sprites/sprite';

import { getAnchoredStyle, toPoints } from '../scene/geometry';
import { SpriteAnimation } from '../scene/scene-sprite';

import { Equipment } from './equipment';
import { useWalk, type Destination } from './use-walk';

const FRAME_STYLE = getAnchoredStyle({ x: 0, y: 0 }, { width: toPoints(18), height: toPoints(22) });
const HAND_X = 13;

interface CharacterProps {
  destination: Destination;
  direction: number;
  walkSprite: SpriteName;
  /** Shown at the destination. */
  poseSprite: SpriteName;
  poseFrameDuration: number;
  actionKind: GardenActionKind | undefined;
  children?: ReactNode;
}

/** A gardener or an agent, who walks to `destination` and takes a pose there. */
export function Character({
  destination,
  direction,
  walkSprite,
  poseSprite,
  poseFrameDuration,
  actionKind,
  children,
}: CharacterProps): ReactNode {
  const { position, isWalking, positionStyle } = useWalk(destination);
  const walkStyle = useAnimatedStyle(() => ({
    opacity: isWalking.get() ? 1 : 0,
    transform: [{ scaleX: position.get().direction }],
  }));
  const poseStyle = useAnimatedStyle(() => ({
    opacity: isWalking.get() ? 0 : 1,
    transform: [{ scaleX: direction }],
  }));

  return (
    <Animated.View
      pointerEvents="box-none"
      style={[FRAME_STYLE, { zIndex: destination.y }, positionStyle]}
    >
      <Animated.View pointerEvents="none" style={[StyleSheet.absoluteFill, walkStyle]}>
        <SpriteAnimation name={walkSprite} />
      </Animated.View>
      <Animated.View pointerEvents="none" style={[StyleSheet.absoluteFill, poseStyle]}>
        <SpriteAnimation name={poseSprite} frameDuration={poseFrameDuration} />
        {actionKind && <Equipment actionKind={actionKind} handX={HAND_X} />}
      </Animated.View>
      {children}
    </Animated.View>
  );
}
