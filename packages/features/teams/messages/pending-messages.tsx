import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { OutgoingMessage } from '@/packages/api/queries/team-messages';
import { teamMessageKindValues } from '@/packages/api/types';
import { Chip } from '@/packages/components/ui/chip';

/** One chip for each kind of message that waits in the offline queue. */
export function PendingMessages({ messages }: { messages: OutgoingMessage[] }): ReactNode {
  const { t } = useTranslation();
  const labels = teamMessageKindValues.flatMap((kind) => {
    const count = messages.filter((message) => message.kind === kind && message.isDelayed).length;
    return count > 0 ? t(`teams.${kind}.pending`, { count }) : [];
  });

  if (labels.length === 0) return null;
  return (
    <View aria-live="polite" className="flex-row flex-wrap justify-end gap-1.5 pb-1">
      {labels.map((label) => (
        <Chip key={label} tone="warning" icon="time-outline" label={label} />
      ))}
    </View>
  );
}
