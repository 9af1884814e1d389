import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useUser } from '@/packages/api/queries/user';
import { playSuccessHaptic } from '@/packages/platform/haptics';
import { SlimeAvatar } from '@/packages/sprites/slime-avatar';

import { DetailsHeader } from '../panel/details-header';
import { toPoints } from '../scene/geometry';
import { useSceneClock } from '../scene/scene-clock';
import { SpriteAnimation } from '../scene/scene-sprite';

const SPARKLE_POSITIONS: ViewStyle[] = [
  { left: 0, top: 6 },
  { right: 0, top: 15 },
  { left: -6, top: 51 },
];
const HOP_HEIGHT = 3;
const HOPS_PER_SECOND = 1.6;

interface SproutCelebrationProps {
  level: number;
  plantCount: number;
  onClose: () => void;
}

export function SproutCelebration({
  level,
  plantCount,
  onClose,
}: SproutCelebrationProps): ReactNode {
  const { t } = useTranslation();
  const { slime } = useUser();
  const { elapsedSeconds } = useSceneClock();
  const hopStyle = useAnimatedStyle(() => {
    const height =
      Math.abs(Math.sin(elapsedSeconds.get() * HOPS_PER_SECOND * Math.PI)) * HOP_HEIGHT;
    return { transform: [{ translateY: -toPoints(height) }] };
  });
  useEffect(playSuccessHaptic, [level]);

  return (
    <DetailsHeader
      title={t('garden.sprout.celebrationTitle')}
      subtitle={t('garden.sprout.celebrationMessage', { level, plantCount })}
      onClose={onClose}
    >
      <View>
        <Animated.View style={hopStyle}>
          <SlimeAvatar slime={{ ...slime, sproutLevel: level, eyes: 'eyes_happy' }} />
        </Animated.View>
        {SPARKLE_POSITIONS.map((position, index) => (
          <View key={index} className="absolute" style={position}>
            <SpriteAnimation name="effect/sparkle" frameDuration={2} phase={index} />
          </View>
        ))}
      </View>
    </DetailsHeader>
  );
}
