import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useUser } from '@/packages/api/queries/user';
import type { Tool } from '@/packages/api/types';
import { useIsMotionReduced } from '@/packages/lib/reduced-motion';
import { AnimatedSlime } from '@/packages/sprites/animated-slime';

import { SceneClockProvider } from '../scene/scene-clock';
import { SpriteAnimation } from '../scene/scene-sprite';

const LEFT_TOOLS: Tool[] = ['cursor', 'claude_code'];
const RIGHT_TOOLS: Tool[] = ['codex', 'gemini_cli'];

/** The user's slime between one gardener per tool. They nap until `isAwake`, and then wave. */
export function AgentLineup({ isAwake }: { isAwake: boolean }): ReactNode {
  const { slime } = useUser();
  const isMotionReduced = useIsMotionReduced();

  function renderAgent(tool: Tool, index: number): ReactNode {
    return (
      <SpriteAnimation
        key={tool}
        name={`agent/${tool}-${isAwake ? 'wave' : 'nap'}`}
        frameDuration={isAwake ? 2 : 8}
        phase={index * 3}
      />
    );
  }

  return (
    <SceneClockProvider isRunning={!isMotionReduced}>
      {LEFT_TOOLS.map(renderAgent)}
      <View className="-mx-4">
        <AnimatedSlime slime={{ ...slime, weapon: undefined }} hopCount={Number(isAwake)} />
      </View>
      {RIGHT_TOOLS.map(renderAgent)}
    </SceneClockProvider>
  );
}
