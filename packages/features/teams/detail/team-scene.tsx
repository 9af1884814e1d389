import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { OutgoingMessage } from '@/packages/api/queries/team-messages';
import type { Team, TeamMember } from '@/packages/api/types';
import { Chip } from '@/packages/components/ui/chip';
import { GroupScene, type GroupMember } from '@/packages/sprites/group-scene';
import { getSkyPhaseForId } from '@/packages/sprites/sky-phase-for-id';
import { Sprite } from '@/packages/sprites/sprite';

import { MESSAGE_GLYPHS } from '../messages/message-symbols';
import { useRecentMessages } from '../messages/use-recent-messages';

/** Two rows. */
const MAX_SLIME_COUNT = 11;

/** A slime hops at each message and shows the last one. An idle member's slime sleeps. */
function createGroupMember(member: TeamMember, messages: OutgoingMessage[]): GroupMember {
  const groupMember = { id: member.userId, slime: member.slime, hopCount: messages.length };
  const lastMessage = messages.at(-1);
  if (lastMessage) return { ...groupMember, emote: MESSAGE_GLYPHS[lastMessage.kind] };
  if (!member.canNudge) return groupMember;
  return { ...groupMember, emote: 'effect/sleep', slime: { ...member.slime, eyes: 'eyes_sleepy' } };
}

export function TeamScene({ team }: { team: Team }): ReactNode {
  const { t } = useTranslation();
  const getRecentMessages = useRecentMessages();
  const members = team.members
    .slice(0, MAX_SLIME_COUNT)
    .map((member) => createGroupMember(member, getRecentMessages(member.userId)));

  return (
    <View>
      <View accessible role="img" aria-label={t('teams.detail.scene', { name: team.name })}>
        <GroupScene
          season={team.season}
          skyPhase={getSkyPhaseForId(team.id)}
          members={members}
          className="rounded-none"
        />
      </View>
      <View className="absolute inset-x-2.5 top-2.5 items-start">
        <StreakChip streak={team.streak} />
      </View>
    </View>
  );
}

function StreakChip({ streak }: { streak: number }): ReactNode {
  const { t } = useTranslation();

  if (streak === 0) return <Chip label={t('teams.noTeamStreak')} />;
  return (
    <Chip
      tone="warning"
      leading={<Sprite name="glyph/flame" scale={1.5} />}
      label={t('teams.teamStreak', { value: streak })}
    />
  );
}
