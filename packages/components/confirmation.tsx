import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from './error-banner';
import { Button } from './ui/button';
import { Text } from './ui/text';

interface ConfirmationProps {
  message: string;
  confirmLabel: string;
  /** The state of the request that `onConfirm` starts. */
  mutation: { isPending: boolean; error: Error | null };
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
}

/** The content of a `<Sheet>` that asks before a destructive action. */
export function Confirmation({
  message,
  confirmLabel,
  mutation,
  onConfirm,
  onCancel,
  children,
}: ConfirmationProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Text className="mb-1 text-muted">{message}</Text>
      {children}
      <ErrorBanner error={mutation.error} />
      <Button
        variant="destructive"
        label={confirmLabel}
        isLoading={mutation.isPending}
        onPress={onConfirm}
      />
      <Button variant="ghost" label={t('common.cancel')} onPress={onCancel} />
    </>
  );
}
