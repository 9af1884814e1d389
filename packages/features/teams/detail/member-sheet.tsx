import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useUser } from '@/packages/api/queries/user';
import type { Team, TeamMember } from '@/packages/api/types';
import type { MenuAction } from '@/packages/components/menu-sheet';
import { UserSheet } from '@/packages/components/moderation/user-sheet';
import { Text } from '@/packages/components/ui/text';
import { useFormatters } from '@/packages/lib/formatters';
import { useNow } from '@/packages/lib/use-now';
import { AnimatedSlime } from '@/packages/sprites/animated-slime';
import { Landscape } from '@/packages/sprites/landscape';
import { getSkyPhaseForId } from '@/packages/sprites/sky-phase-for-id';

import { MemberMessaging } from './member-messaging';
import { MemberRemoval } from './member-removal';
import { SceneCard } from './scene-card';

interface MemberSheetProps {
  team: Team;
  member: TeamMember;
  onClose: () => void;
}

export function MemberSheet({ team, member, onClose }: MemberSheetProps): ReactNode {
  const { t } = useTranslation();
  const isOwner = team.ownerId === useUser().id;
  const isRemoved = !team.members.some(({ userId }) => userId === member.userId);

  const removeAction: MenuAction = {
    label: t('teams.remove.action'),
    sheetTitle: isRemoved
      ? t('teams.rotate.title')
      : t('teams.remove.title', { name: member.displayName }),
    icon: 'person-remove-outline',
    isDestructive: true,
    isHidden: !isOwner,
    renderContent: (showMenu) => (
      <MemberRemoval teamId={team.id} member={member} onFinish={onClose} onCancel={showMenu} />
    ),
  };

  return (
    <UserSheet user={member} extraActions={[removeAction]} onClose={onClose}>
      <MemberProfile team={team} member={member} />
      <MemberMessaging teamId={team.id} recipient={member} onSent={onClose} />
    </UserSheet>
  );
}

function MemberProfile({ team, member }: { team: Team; member: TeamMember }): ReactNode {
  const { t } = useTranslation();
  const { formatDuration, formatTimeAgo } = useFormatters();
  const nowMs = useNow(60_000);
  const details = [
    member.userId === team.ownerId && t('teams.member.owner'),
    member.lastActiveAt &&
      t('teams.member.lastActive', { time: formatTimeAgo(member.lastActiveAt, nowMs) }),
    t('teams.member.joined', { time: formatTimeAgo(member.joinedAt, nowMs) }),
  ];

  return (
    <>
      <Text variant="caption">{details.filter(Boolean).join(' · ')}</Text>
      <SceneCard
        stats={[
          { value: formatDuration(member.todayMinutes), label: t('teams.today') },
          { value: t('teams.dayCount', { count: member.streak }), label: t('teams.streak') },
        ]}
      >
        <Landscape season={team.season} skyPhase={getSkyPhaseForId(team.id)} height={132}>
          <AnimatedSlime slime={member.slime} />
        </Landscape>
      </SceneCard>
    </>
  );
}
