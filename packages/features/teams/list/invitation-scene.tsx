import type { ReactNode } from 'react';

import { useUser } from '@/packages/api/queries/user';
import { GroupScene, type GroupMember } from '@/packages/sprites/group-scene';
import type { SkyPhase } from '@/packages/sprites/landscape';

const COMPANIONS: GroupMember[] = [
  { id: 'left', slime: { color: 5, sproutLevel: 3, eyes: 'eyes_happy' }, emote: 'glyph/heart' },
  { id: 'right', slime: { color: 2, sproutLevel: 2, hat: 'hat_party' } },
];

/** An illustration of the user's slime between two others. */
export function InvitationScene({ skyPhase }: { skyPhase: SkyPhase }): ReactNode {
  const { id, slime } = useUser();
  return (
    <GroupScene season="spring" skyPhase={skyPhase} members={[{ id, slime }, ...COMPANIONS]} />
  );
}
