import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';

import type { Slime } from '@/packages/api/types';
import { AnimatedSlime } from '@/packages/sprites/animated-slime';
import { getSpriteSize } from '@/packages/sprites/sprite';

import { describeAction } from '../descriptions';
import { getAnchoredStyle, toPoints } from '../scene/geometry';
import { useSceneClock } from '../scene/scene-clock';

import type { Assignment } from './assignment';
import { Equipment } from './equipment';
import { useWalk } from './use-walk';

const FRAME_STYLE = getAnchoredStyle({ x: 0, y: 0 }, getSpriteSize('slime/shadow'));
const HAND_X = 23;
const HOP_HEIGHT = 6;
const HOPS_PER_SECOND = 3;

interface SlimeActorProps {
  slime: Slime;
  assignment: Assignment;
  onPress: () => void;
}

export function SlimeActor({ slime, assignment, onPress }: SlimeActorProps): ReactNode {
  const { t } = useTranslation();
  const { destination, action } = assignment;
  const { isRunning, elapsedSeconds } = useSceneClock();
  const { isWalking, positionStyle } = useWalk(destination);
  const [pressCount, setPressCount] = useState(0);

  const direction = action ? assignment.direction : 1;
  const hopHeight = useDerivedValue(() =>
    isWalking.get()
      ? Math.abs(Math.sin(elapsedSeconds.get() * HOPS_PER_SECOND * Math.PI)) * HOP_HEIGHT
      : 0,
  );
  const bodyStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -toPoints(hopHeight.get()) }, { scaleX: direction }],
  }));

  function handlePress(): void {
    setPressCount(pressCount + 1);
    onPress();
  }

  return (
    <Animated.View
      pointerEvents="box-none"
      style={[FRAME_STYLE, { zIndex: destination.y + 1 }, positionStyle]}
    >
      <Animated.View pointerEvents="none" style={bodyStyle}>
        <AnimatedSlime
          slime={action ? { ...slime, weapon: undefined } : slime}
          isPaused={!isRunning}
          hopCount={pressCount}
        />
        {action && <Equipment actionKind={action.kind} handX={HAND_X} />}
      </Animated.View>
      <Pressable
        role="button"
        aria-label={
          action
            ? t('garden.slime.workingLabel', { action: describeAction(t, action) })
            : t('garden.slime.title')
        }
        onPress={handlePress}
        className="absolute inset-x-4 bottom-0 top-6"
      />
    </Animated.View>
  );
}
