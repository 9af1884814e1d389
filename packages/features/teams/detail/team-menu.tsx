import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useUser } from '@/packages/api/queries/user';
import type { Team } from '@/packages/api/types';
import { MenuSheet, type MenuAction } from '@/packages/components/menu-sheet';
import { IconButton } from '@/packages/components/ui/icon-button';

import { CodeRotation } from './code-rotation';
import { InviteCard } from './invite-card';
import { LeaveConfirmation } from './leave-confirmation';

/** The header button whose sheet holds the invite code, its rotation, and leaving. */
export function TeamMenu({ team }: { team: Team }): ReactNode {
  const { t } = useTranslation();
  const isOwner = team.ownerId === useUser().id;
  const [isOpen, setIsOpen] = useState(false);
  const closeMenu = (): void => setIsOpen(false);

  const rotateAction: MenuAction = {
    label: t('teams.rotate.title'),
    icon: 'refresh',
    isHidden: !isOwner,
    renderContent: (showMenu) => (
      <CodeRotation teamId={team.id} message={t('teams.rotate.message')} onFinish={showMenu} />
    ),
  };
  const leaveAction: MenuAction = {
    label: t('teams.leave.title'),
    icon: 'exit-outline',
    isDestructive: true,
    renderContent: (showMenu) => (
      <LeaveConfirmation team={team} onLeft={closeMenu} onCancel={showMenu} />
    ),
  };

  return (
    <>
      <IconButton
        variant="ghost"
        icon="ellipsis-horizontal"
        label={t('teams.detail.menu')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MenuSheet title={team.name} actions={[rotateAction, leaveAction]} onClose={closeMenu}>
          <InviteCard team={team} />
        </MenuSheet>
      )}
    </>
  );
}
