import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useBlockedUsers } from '@/packages/api/queries/moderation';

import { MenuSheet, type MenuAction } from '../menu-sheet';

import { BlockConfirmation } from './block-confirmation';
import { ReportForm } from './report-form';

interface UserSheetProps {
  user: { userId: string; displayName: string };
  /** Listed after Report and Block. */
  extraActions?: MenuAction[];
  onClose: () => void;
  /** The user's details, shown above the actions. */
  children: ReactNode;
}

/** A sheet about another user, from which they can be reported or blocked. */
export function UserSheet({
  user,
  extraActions = [],
  onClose,
  children,
}: UserSheetProps): ReactNode {
  const { t } = useTranslation();
  const isBlocked = useBlockedUsers().data?.some(({ userId }) => userId === user.userId);
  const name = user.displayName;

  const actions: MenuAction[] = [
    {
      label: t('feed.moderation.report'),
      sheetTitle: t('feed.moderation.reportTitle', { name }),
      icon: 'flag-outline',
      renderContent: (showMenu) => (
        <ReportForm userId={user.userId} onReported={onClose} onCancel={showMenu} />
      ),
    },
    {
      label: t('feed.moderation.block'),
      sheetTitle: t('feed.moderation.blockTitle', { name }),
      icon: 'ban-outline',
      isDestructive: true,
      isHidden: isBlocked,
      renderContent: (showMenu) => (
        <BlockConfirmation user={user} onBlocked={onClose} onCancel={showMenu} />
      ),
    },
    ...extraActions,
  ];

  return (
    <MenuSheet title={name} actions={actions} onClose={onClose}>
      {children}
    </MenuSheet>
  );
}
