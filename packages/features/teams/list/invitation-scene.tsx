import type { ReactNode } from 'react';

import { useUser } from '@/packages/api/queries/user';
import { useThemeSkyPhase } from '@/packages/lib/use-theme-sky-phase';
import { GroupScene, type GroupMember } from '@/packages/sprites/group-scene';

const COMPANIONS: GroupMember[] = [
  { id: 'left', slime: { color: 5, sproutLevel: 3, eyes: 'eyes_happy' }, emote: 'glyph/heart' },
  { id: 'right', slime: { color: 2, sproutLevel: 2, hat: 'hat_party' } },
];

/** An illustration of the user's slime between two others. */
export function InvitationScene(): ReactNode {
  const { id, slime } = useUser();
  const skyPhase = useThemeSkyPhase();
  return (
    <GroupScene season="spring" skyPhase={skyPhase} members={[{ id, slime }, ...COMPANIONS]} />
  );
}
