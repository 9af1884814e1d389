import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useExportAccount } from '@/packages/api/queries/account';
import { ListRow } from '@/packages/components/ui/list-row';
import { useColors } from '@/packages/lib/use-colors';

export function ExportRow(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { isPending, mutate: exportAccount } = useExportAccount();
  const spinner = <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />;

  return (
    <ListRow
      icon="download-outline"
      title={t('settings.account.export')}
      description={t('settings.account.exportDescription')}
      trailing={isPending ? spinner : undefined}
      onPress={isPending ? undefined : exportAccount}
    />
  );
}
