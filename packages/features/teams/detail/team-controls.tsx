import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLeaveTeam } from '@/packages/api/queries/teams';
import { useUser } from '@/packages/api/queries/user';
import type { Team } from '@/packages/api/types';
import { Confirmation } from '@/packages/components/confirmation';
import { ListGroup, ListRow } from '@/packages/components/ui/list-row';
import { Sheet } from '@/packages/components/ui/sheet';

import { CodeRotation } from './code-rotation';
import { InviteCard } from './invite-card';

export function TeamControls({ team }: { team: Team }): ReactNode {
  const { t } = useTranslation();
  const isOwner = team.ownerId === useUser().id;
  const [openSheet, setOpenSheet] = useState<'rotate' | 'leave' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <View className="gap-3 pt-3">
      {team.members.length > 1 && <InviteCard team={team} />}
      <ListGroup>
        {isOwner && (
          <ListRow
            icon="refresh"
            title={t('teams.rotate.title')}
            onPress={() => setOpenSheet('rotate')}
          />
        )}
        <ListRow
          isDestructive
          icon="exit-outline"
          title={t('teams.leave.title')}
          onPress={() => setOpenSheet('leave')}
        />
      </ListGroup>
      {openSheet === 'rotate' && (
        <Sheet title={t('teams.rotate.title')} onClose={closeSheet}>
          <CodeRotation
            teamId={team.id}
            message={t('teams.rotate.message')}
            onFinish={closeSheet}
          />
        </Sheet>
      )}
      {openSheet === 'leave' && <LeaveSheet team={team} onClose={closeSheet} />}
    </View>
  );
}

function getMemberRole(team: Team, userId: string): 'lastMember' | 'owner' | 'member' {
  if (team.members.length === 1) return 'lastMember';
  return team.ownerId === userId ? 'owner' : 'member';
}

function LeaveSheet({ team, onClose }: { team: Team; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const userId = useUser().id;
  const leaveTeam = useLeaveTeam(team.id, userId, () => {
    onClose();
    if (navigation.isFocused()) navigation.goBack();
  });

  return (
    <Sheet title={t('teams.leave.title')} onClose={onClose}>
      <Confirmation
        message={t(`teams.leave.${getMemberRole(team, userId)}`)}
        confirmLabel={t('teams.leave.confirm')}
        mutation={leaveTeam}
        onConfirm={leaveTeam.mutate}
        onCancel={onClose}
      />
    </Sheet>
  );
}
