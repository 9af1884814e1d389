import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useUser } from '@/packages/api/queries/user';
import type { Team, TeamMember } from '@/packages/api/types';
import { UserSheet, type UserAction } from '@/packages/components/moderation/user-sheet';
import { Banner } from '@/packages/components/ui/banner';
import { Chip } from '@/packages/components/ui/chip';
import { StatRow, StatTile } from '@/packages/components/ui/stat-tile';
import { Text } from '@/packages/components/ui/text';
import { useFormatters } from '@/packages/lib/formatters';
import { AnimatedSlime } from '@/packages/sprites/animated-slime';
import { Sprite } from '@/packages/sprites/sprite';

import { MemberRemoval } from './member-removal';
import { MemberStatus } from './member-status';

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
      <MemberProfile member={member} isOwner={member.userId === team.ownerId} />
      <UnavailableReasons member={member} />
    </UserSheet>
  );
}

function MemberProfile({ member, isOwner }: { member: TeamMember; isOwner: boolean }): ReactNode {
  const { t } = useTranslation();
  const { formatDuration, formatTimeAgo } = useFormatters();
  const [openedAt] = useState(Date.now);

  return (
    <>
      <View className="flex-row items-end gap-3">
        <AnimatedSlime slime={member.slime} />
        <View className="flex-1 items-start gap-1 pb-1">
          {isOwner && (
            <Chip
              leading={<Sprite name="glyph/star" scale={1.5} />}
              label={t('teams.member.owner')}
            />
          )}
          <MemberStatus member={member} />
          <Text variant="caption">
            {t('teams.member.joined', { time: formatTimeAgo(member.joinedAt, openedAt) })}
          </Text>
        </View>
      </View>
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
