import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '../ui/icon';
import { ListGroup, ListRow } from '../ui/list-row';
import { Sheet } from '../ui/sheet';

import { BlockConfirmation } from './block-confirmation';
import { ReportForm } from './report-form';

export interface UserAction {
  title: string;
  icon: IconName;
  isDestructive?: boolean;
  /** Replaces the sheet's content once the action is selected. `onCancel` restores the menu. */
  renderContent: (onCancel: () => void) => ReactNode;
}

interface UserSheetProps {
  user: { userId: string; displayName: string };
  /** Listed after Report and Block. */
  extraActions?: UserAction[];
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
  const [selectedTitle, setSelectedTitle] = useState<string | null>(null);

  const actions: UserAction[] = [
    {
      title: t('feed.moderation.report'),
      icon: 'flag-outline',
      renderContent: (onCancel) => (
        <ReportForm userId={user.userId} onReported={onClose} onCancel={onCancel} />
      ),
    },
    {
      title: t('feed.moderation.block'),
      icon: 'ban-outline',
      isDestructive: true,
      renderContent: (onCancel) => (
        <BlockConfirmation user={user} onBlocked={onClose} onCancel={onCancel} />
      ),
    },
    ...extraActions,
  ];
  const selectedAction = actions.find(({ title }) => title === selectedTitle);

  return (
    <Sheet title={user.displayName} onClose={onClose}>
      {selectedAction?.renderContent(() => setSelectedTitle(null)) ?? (
        <>
          {children}
          <ListGroup>
            {actions.map(({ title, icon, isDestructive }) => (
              <ListRow
                key={title}
                title={title}
                icon={icon}
                isDestructive={isDestructive}
                onPress={() => setSelectedTitle(title)}
              />
            ))}
          </ListGroup>
        </>
      )}
    </Sheet>
  );
}
