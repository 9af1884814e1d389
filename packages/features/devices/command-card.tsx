import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { useShowToast } from '@/packages/components/toast';
import { Banner } from '@/packages/components/ui/banner';
import { Button } from '@/packages/components/ui/button';
import { Card } from '@/packages/components/ui/card';
import { IconButton } from '@/packages/components/ui/icon-button';
import { Text } from '@/packages/components/ui/text';
import { useNow } from '@/packages/lib/use-now';
import { useServices } from '@/packages/platform/services';

const MONOSPACE_STYLE = { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) };

function formatCountdown(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

interface CommandCardProps {
  shellName: string;
  /** Ends with the pairing token. */
  command: string;
  expiresAtMs: number;
  onRenew: () => void;
}

export function CommandCard({
  shellName,
  command,
  expiresAtMs,
  onRenew,
}: CommandCardProps): ReactNode {
  const { t } = useTranslation();
  const { clipboard, sharing } = useServices();
  const showToast = useShowToast();
  const remainingSeconds = Math.ceil((expiresAtMs - useNow(1000)) / 1000);
  const tokenIndex = command.lastIndexOf(' ') + 1;

  async function copyCommand(): Promise<void> {
    if (await clipboard.copyText(command)) showToast(t('devices.copied'));
    else showToast(t('devices.copyFailed'), 'error');
  }

  if (remainingSeconds <= 0) {
    return (
      <>
        <Banner tone="warning" icon="time-outline" message={t('devices.expired')} />
        <Button icon="refresh" label={t('devices.renew')} onPress={onRenew} />
      </>
    );
  }
  return (
    <>
      <Card className="gap-2 bg-terminal">
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="caption" className="font-semibold text-on-terminal">
            {shellName}
          </Text>
          <Text
            variant="caption"
            className="text-on-terminal/70"
            style={{ fontVariant: ['tabular-nums'] }}
          >
            {t('devices.expiresIn', { time: formatCountdown(remainingSeconds) })}
          </Text>
        </View>
        <Text
          selectable
          className="text-sm leading-[22px] text-on-terminal"
          style={MONOSPACE_STYLE}
        >
          {command.slice(0, tokenIndex)}
          <Text
            className="text-sm font-bold leading-[22px] text-terminal-accent"
            style={MONOSPACE_STYLE}
          >
            {command.slice(tokenIndex)}
          </Text>
        </Text>
      </Card>
      <View className="flex-row items-center gap-2">
        <Button
          className="flex-1"
          icon="copy-outline"
          label={t('devices.copy')}
          onPress={copyCommand}
        />
        <IconButton
          icon="share-outline"
          label={t('devices.share')}
          onPress={() => sharing.shareText(command)}
        />
      </View>
    </>
  );
}
