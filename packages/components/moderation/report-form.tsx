import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useReportUser } from '@/packages/api/queries/moderation';
import { abuseReasonValues, type AbuseReason } from '@/packages/api/types';

import { ErrorBanner } from '../error-banner';
import { useShowToast } from '../toast';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { RadioRow } from '../ui/radio-row';
import { Text } from '../ui/text';

interface ReportFormProps {
  userId: string;
  onReported: () => void;
  onCancel: () => void;
}

export function ReportForm({ userId, onReported, onCancel }: ReportFormProps): ReactNode {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const reportUser = useReportUser(userId);
  const [selectedReason, setSelectedReason] = useState<AbuseReason | null>(null);

  function handleSuccess(): void {
    onReported();
    showToast(t('feed.moderation.reported'));
  }

  return (
    <>
      <Text className="text-muted">{t('feed.moderation.reportQuestion')}</Text>
      <Card role="radiogroup" aria-label={t('feed.moderation.report')} className="p-1">
        {abuseReasonValues.map((reason) => (
          <RadioRow
            key={reason}
            label={t(`feed.moderation.reasons.${reason}`)}
            isSelected={reason === selectedReason}
            onSelect={() => setSelectedReason(reason)}
          />
        ))}
      </Card>
      <ErrorBanner error={reportUser.error} />
      <Button
        label={t('feed.moderation.sendReport')}
        isLoading={reportUser.isPending}
        isDisabled={!selectedReason}
        onPress={() =>
          selectedReason && reportUser.mutate(selectedReason, { onSuccess: handleSuccess })
        }
      />
      <Button variant="ghost" label={t('common.cancel')} onPress={onCancel} />
    </>
  );
}
