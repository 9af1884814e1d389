import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useUser } from '@/packages/api/queries/user';
import type { Team, TeamMember } from '@/packages/api/types';
import { UserSheet, type UserAction } from '@/packages/components/moderation/user-sheet';
import { Banner } from '@/packages/components/ui/banner';
import { Card } from '@/packages/components/ui/card';
import { StatRow, StatTile } from '@/packages/components/ui/stat-tile';
import { Text } from '@/packages/components/ui/text';
import { useFormatters } from '@/packages/lib/formatters';
import { useNow } from '@/packages/lib/use-now';
import { AnimatedSlime } from '@/packages/sprites/animated-slime';
import { Landscape } from '@/packages/sprites/landscape';

import { getTeamSkyPhase } from '../sky-phase';

import { MemberRemoval } from './member-removal';

interface MemberSheetProps {
  team: Team;
  member: TeamMember;
  onClose: () => void;
}

export function MemberSheet({ team, member, onClose }: MemberSheetProps): ReactNode {
  const { t } = useTranslation();
  const canRemove = team.ownerId === useUser().id;

  const removeAction: UserAction = {
    title: t('teams.remove.title'),
    icon: 'person-remove-outline',
    isDestructive: true,
    renderContent: (onCancel) => (
      <MemberRemoval teamId={team.id} member={member} onFinish={onClose} onCancel={onCancel} />
    ),
  };

  return (
    <UserSheet user={member} extraActions={canRemove ? [removeAction] : []} onClose={onClose}>
      <MemberProfile team={team} member={member} />
      <UnavailableReasons member={member} />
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
      <Card className="overflow-hidden p-0">
        <Landscape season={team.season} skyPhase={getTeamSkyPhase(team.id)} height={120}>
          <AnimatedSlime slime={member.slime} />
        </Landscape>
        <Text variant="caption" className="px-4 py-2.5 text-center">
          {details.filter(Boolean).join(' · ')}
        </Text>
      </Card>
      <StatRow>
        <StatTile value={formatDuration(member.todayMinutes)} label={t('teams.today')} />
        <StatTile value={t('teams.dayCount', { count: member.streak })} label={t('teams.streak')} />
      </StatRow>
    </>
  );
}

function UnavailableReasons({ member }: { member: TeamMember }): ReactNode {
  const { t } = useTranslation();
  // A block is the reason for both kinds.
  const reasonCodes = new Set([member.kudosErrorCode, member.nudgeErrorCode]);
  return [...reasonCodes].map(
    (code) =>
      code && <Banner key={code} icon="information-circle-outline" message={t(`errors.${code}`)} />,
  );
}
