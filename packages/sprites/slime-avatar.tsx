import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Slime } from '@/packages/api/types';

import { getSlimeLayers, LayerStack } from './slime-layers';
import { getSpriteSize } from './sprite';

interface SlimeAvatarProps {
  slime: Slime;
  scale?: number;
}

/** A still slime, for lists and share cards. */
export function SlimeAvatar({ slime, scale }: SlimeAvatarProps): ReactNode {
  const { belowFace, face, aboveFace } = getSlimeLayers(slime);
  return (
    <View style={getSpriteSize('slime/shadow', scale)}>
      <LayerStack names={['slime/shadow', ...belowFace, face, ...aboveFace]} scale={scale} />
    </View>
  );
}
