import { useEffect, useState, type ReactNode } from 'react';

import { useUser } from '@/packages/api/queries/user';
import type { AgentSession, Area, Garden, GardenActionKind } from '@/packages/api/types';
import type { Point } from '@/packages/sprites/garden-layout';

import { PHASE_DURATIONS_MS, type Highlight } from '../highlight/use-highlight';
import { getSceneLayout } from '../scene/geometry';
import { useSceneClock } from '../scene/scene-clock';
import type { Selection } from '../selection';

import { AgentActor } from './agent-actor';
import { getWorkAssignment, type Assignment } from './assignment';
import { Character } from './character';
import { SlimeActor } from './slime-actor';

const SLIME_INDEX = 0;
const FIRST_AGENT_INDEX = 3;
const NO_OFFSET: Point = { x: 0, y: 0 };

/** Between actions, a gardener cycles through `patrolOffsets` from its rest point. */
const GARDENERS = [
  { actorIndex: 1, spriteIndex: 0, patrolOffsets: [NO_OFFSET, NO_OFFSET, { x: 0, y: -8 }] },
  { actorIndex: 2, spriteIndex: 1, patrolOffsets: [NO_OFFSET, { x: 0, y: -12 }] },
] as const;
const PATROL_INTERVAL_MS = 5000;

/** One entry per agent that the scene has room for. */
const AGENT_ACTION_KINDS: GardenActionKind[] = ['water', 'plant', 'prune'];

function usePatrolIndex(): number {
  const { isRunning } = useSceneClock();
  const [patrolIndex, setPatrolIndex] = useState(0);
  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => setPatrolIndex((index) => index + 1), PATROL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isRunning]);
  return patrolIndex;
}

/** Takes the first live sessions, ordered by id so that a change of state moves nobody. */
function selectAgentSessions(sessions: AgentSession[]): AgentSession[] {
  return sessions
    .filter(({ state }) => state !== 'ended')
    .slice(0, AGENT_ACTION_KINDS.length)
    .sort((first, second) => first.id.localeCompare(second.id));
}

interface ActorsProps {
  garden: Garden;
  /** The area in view, to which the actors follow the user. */
  restArea: Area;
  sessions: AgentSession[];
  highlight: Highlight | undefined;
  onSelect: (selection: Selection) => void;
}

export function Actors({
  garden,
  restArea,
  sessions,
  highlight,
  onSelect,
}: ActorsProps): ReactNode {
  const { slime } = useUser();
  const patrolIndex = usePatrolIndex();
  const { restPoints, pathX } = getSceneLayout(restArea);

  function getAssignment(actorIndex: number, offset = NO_OFFSET): Assignment {
    const { x, y } = restPoints[actorIndex];
    const workAssignment = highlight && getWorkAssignment(actorIndex, highlight, garden.areas);
    // The previous actor leaves the aisle before the next one starts to work.
    const maxDurationMs = highlight && PHASE_DURATIONS_MS.travel;
    return (
      workAssignment ?? {
        destination: { x: x + offset.x, y: y + offset.y, pathX, maxDurationMs },
        direction: x < pathX ? -1 : 1,
      }
    );
  }

  return (
    <>
      <SlimeActor
        slime={{ ...slime, sproutLevel: garden.sproutLevel }}
        assignment={getAssignment(SLIME_INDEX)}
        onPress={() => onSelect({ type: 'slime' })}
      />
      {GARDENERS.map(({ actorIndex, spriteIndex, patrolOffsets }) => {
        const { destination, direction, action } = getAssignment(
          actorIndex,
          patrolOffsets[patrolIndex % patrolOffsets.length],
        );
        return (
          <Character
            key={actorIndex}
            destination={destination}
            direction={direction}
            walkSprite={`gardener/${spriteIndex}-walk`}
            poseSprite={`gardener/${spriteIndex}-${action ? 'work' : 'idle'}`}
            poseFrameDuration={action ? 2 : 5 + spriteIndex}
            actionKind={action?.kind}
          />
        );
      })}
      {selectAgentSessions(sessions).map((session, index) => (
        <AgentActor
          key={session.id}
          session={session}
          assignment={getAssignment(FIRST_AGENT_INDEX + index)}
          actionKind={AGENT_ACTION_KINDS[index]}
          onPress={() => onSelect({ type: 'agent', session })}
        />
      ))}
    </>
  );
}
