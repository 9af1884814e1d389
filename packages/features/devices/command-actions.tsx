import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useShowToast } from '@/packages/components/toast';
import { Button } from '@/packages/components/ui/button';
import { useServices } from '@/packages/platform/services';

/** The buttons share a row, and stack where their labels need more width. */
export function CommandActions({ command }: { command: string }): ReactNode {
  const { t } = useTranslation();
  const { clipboard, sharing } = useServices();
  const showToast = useShowToast();

  async function copyCommand(): Promise<void> {
    if (await clipboard.copyText(command)) showToast(t('devices.copied'));
    else showToast(t('devices.copyFailed'), 'error');
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        className="grow-[3]"
        icon="copy-outline"
        label={t('devices.copy')}
        onPress={copyCommand}
      />
      <Button
        variant="secondary"
        className="grow px-3"
        icon="share-outline"
        label={t('devices.send')}
        onPress={() => sharing.shareText(command)}
      />
    </View>
  );
}
