import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLeaveTeam } from '@/packages/api/queries/teams';
import { useUser } from '@/packages/api/queries/user';
import type { Team } from '@/packages/api/types';
import { Confirmation } from '@/packages/components/confirmation';

interface LeaveConfirmationProps {
  team: Team;
  onLeft: () => void;
  onCancel: () => void;
}

function getMemberRole(team: Team, userId: string): 'lastMember' | 'owner' | 'member' {
  if (team.members.length === 1) return 'lastMember';
  return team.ownerId === userId ? 'owner' : 'member';
}

export function LeaveConfirmation({ team, onLeft, onCancel }: LeaveConfirmationProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const userId = useUser().id;
  const leaveTeam = useLeaveTeam(team.id, userId, () => {
    onLeft();
    if (navigation.isFocused()) navigation.goBack();
  });

  return (
    <Confirmation
      message={t(`teams.leave.${getMemberRole(team, userId)}`)}
      confirmLabel={t('teams.leave.confirm')}
      mutation={leaveTeam}
      onConfirm={leaveTeam.mutate}
      onCancel={onCancel}
    />
  );
}
