import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRemoveTeamMember } from '@/packages/api/queries/teams';
import type { TeamMember } from '@/packages/api/types';
import { Confirmation } from '@/packages/components/confirmation';

import { CodeRotation } from './code-rotation';

interface MemberRemovalProps {
  teamId: string;
  member: TeamMember;
  onFinish: () => void;
  onCancel: () => void;
}

/** Sheet content that removes a member, then offers to rotate the code that they know. */
export function MemberRemoval({
  teamId,
  member,
  onFinish,
  onCancel,
}: MemberRemovalProps): ReactNode {
  const { t } = useTranslation();
  const removeMember = useRemoveTeamMember(teamId, member.userId);

  if (removeMember.isSuccess) {
    const message = t('teams.rotate.afterRemoval', { name: member.displayName });
    return <CodeRotation teamId={teamId} message={message} onFinish={onFinish} />;
  }
  return (
    <Confirmation
      message={t('teams.remove.message')}
      confirmLabel={t('teams.remove.confirm')}
      mutation={removeMember}
      onConfirm={removeMember.mutate}
      onCancel={onCancel}
    />
  );
}
