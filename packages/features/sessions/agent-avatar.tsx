import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { AgentSession } from '@/packages/api/types';
import { getSpriteSize, Sprite } from '@/packages/sprites/sprite';

import { getSessionStatus, STATUS_STYLES } from './session-status';

const FRAME_COUNT = 2;

interface AgentAvatarProps {
  session: AgentSession;
  scale: number;
}

/** The first animation frame of the robot that represents the session in the garden. */
export function AgentAvatar({ session, scale }: AgentAvatarProps): ReactNode {
  const { pose } = STATUS_STYLES[getSessionStatus(session)];
  const name = `agent/${session.tool}-${pose}` as const;
  return (
    <View
      className="overflow-hidden"
      style={{ width: getSpriteSize(name, scale).width / FRAME_COUNT }}
    >
      <Sprite name={name} scale={scale} />
    </View>
  );
}
