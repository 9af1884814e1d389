import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Tool } from '@/packages/api/types';
import { getSpriteSize, Sprite } from '@/packages/sprites/sprite';

const FRAME_COUNT = 2;

export type AgentPose = 'work' | 'wave' | 'walk' | 'nap';

interface AgentAvatarProps {
  tool: Tool;
  pose: AgentPose;
  scale: number;
}

/** The first animation frame of the robot that represents `tool` in the garden. */
export function AgentAvatar({ tool, pose, scale }: AgentAvatarProps): ReactNode {
  const name = `agent/${tool}-${pose}` as const;
  return (
    <View
      className="overflow-hidden"
      style={{ width: getSpriteSize(name, scale).width / FRAME_COUNT }}
    >
      <Sprite name={name} scale={scale} />
    </View>
  );
}
