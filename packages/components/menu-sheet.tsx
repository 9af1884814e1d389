import { useState, type ReactNode } from 'react';

import type { IconName } from './ui/icon';
import { ListGroup, ListRow } from './ui/list-row';
import { Sheet } from './ui/sheet';

export interface MenuAction {
  label: string;
  /** The sheet's title once the action is selected. The default is `label`. */
  sheetTitle?: string;
  icon: IconName;
  isDestructive?: boolean;
  /** Leaves the action out of the menu. If it is already selected, its content stays. */
  isHidden?: boolean;
  /** Replaces the sheet's content once the action is selected, until `showMenu` is called. */
  renderContent: (showMenu: () => void) => ReactNode;
}

interface MenuSheetProps {
  title: string;
  actions: MenuAction[];
  onClose: () => void;
  /** Shown above the actions. */
  children: ReactNode;
}

/** A sheet of actions, each of which continues in the same sheet. */
export function MenuSheet({ title, actions, onClose, children }: MenuSheetProps): ReactNode {
  const [selectedLabel, setSelectedLabel] = useState<string | null>(null);
  const selectedAction = actions.find(({ label }) => label === selectedLabel);
  const visibleActions = actions.filter(({ isHidden }) => !isHidden);

  if (selectedAction) {
    return (
      <Sheet title={selectedAction.sheetTitle ?? selectedAction.label} onClose={onClose}>
        {selectedAction.renderContent(() => setSelectedLabel(null))}
      </Sheet>
    );
  }
  return (
    <Sheet title={title} onClose={onClose}>
      {children}
      <ListGroup>
        {visibleActions.map(({ label, icon, isDestructive }) => (
          <ListRow
            key={label}
            title={label}
            icon={icon}
            isDestructive={isDestructive}
            onPress={() => setSelectedLabel(label)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
