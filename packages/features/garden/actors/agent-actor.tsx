import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { getSessionStatus, type SessionStatus } from '@/packages/api/queries/sessions';
import type { AgentSession, GardenActionKind } from '@/packages/api/types';
import { TOOL_NAMES } from '@/packages/lib/tool-names';
import { Sprite, type SpriteName } from '@/packages/sprites/sprite';

import { toPoints } from '../scene/geometry';

import type { Assignment } from './assignment';
import { Character } from './character';

export const AGENT_POSES = { active: 'work', waiting: 'wave', idle: 'nap', ended: 'nap' } as const;

/** Art pixels between an agent's feet and its status sprite. */
export const STATUS_ELEVATION = 19;

export const STATUS_SPRITES: Partial<Record<SessionStatus, SpriteName>> = {
  waiting: 'effect/alert-bubble',
  turnFinished: 'effect/turn-bubble',
  idle: 'effect/sleep',
};

interface AgentActorProps {
  session: AgentSession;
  assignment: Assignment;
  /** What it does while the session is active. */
  actionKind: GardenActionKind;
  onPress: () => void;
}

export function AgentActor({
  session,
  assignment,
  actionKind,
  onPress,
}: AgentActorProps): ReactNode {
  const { t } = useTranslation();
  const { tool, project, state } = session;
  const pose = AGENT_POSES[state];
  const status = getSessionStatus(session);
  const statusSprite = STATUS_SPRITES[status];

  return (
    <Character
      destination={assignment.destination}
      direction={assignment.direction}
      walkSprite={`agent/${tool}-walk`}
      poseSprite={`agent/${tool}-${pose}`}
      poseFrameDuration={pose === 'nap' ? 8 : 2}
      actionKind={pose === 'work' ? actionKind : undefined}
    >
      <Pressable
        role="button"
        aria-label={t('garden.agent.label', {
          tool: TOOL_NAMES[tool],
          project: project || t('sessions.noProject'),
          status: t(`sessions.status.${status}`),
        })}
        onPress={onPress}
        className="flex-1 items-center rounded-lg active:bg-white/30"
      >
        {statusSprite && (
          <Sprite
            name={statusSprite}
            style={{ position: 'absolute', bottom: toPoints(STATUS_ELEVATION) }}
          />
        )}
      </Pressable>
    </Character>
  );
}
