import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCreatePairing } from '@/packages/api/queries/devices';
import type { PairingCommands } from '@/packages/api/types';
import { ErrorBanner } from '@/packages/components/error-banner';
import { Button } from '@/packages/components/ui/button';
import { Icon } from '@/packages/components/ui/icon';
import { SegmentedControl } from '@/packages/components/ui/segmented-control';
import { Skeleton, SkeletonGroup } from '@/packages/components/ui/skeleton';
import { Text } from '@/packages/components/ui/text';

import { CommandCard } from './command-card';
import { PairingStatus } from './pairing-status';

const SHELL_NAMES = { unix: 'Terminal', windows: 'PowerShell' };

/** Creates a pairing token and shows the one-line command that holds it. */
export function PairingCommand(): ReactNode {
  const { t } = useTranslation();
  const [shell, setShell] = useState<keyof PairingCommands>('unix');
  const { mutate: createPairing, data: pairing, error, submittedAt } = useCreatePairing();

  useEffect(() => createPairing(), [createPairing]);

  return (
    <>
      <SegmentedControl
        label={t('devices.systemLabel')}
        value={shell}
        onChange={setShell}
        options={[
          { value: 'unix', label: 'macOS / Linux' },
          { value: 'windows', label: 'Windows' },
        ]}
      />
      {pairing && (
        <CommandCard
          shellName={SHELL_NAMES[shell]}
          command={pairing.commands[shell]}
          expiresAtMs={submittedAt + pairing.expiresInSeconds * 1000}
          onRenew={createPairing}
        />
      )}
      {!pairing && !error && (
        <SkeletonGroup>
          <Skeleton className="h-32" />
          <Skeleton className="h-[52px] rounded-2xl" />
        </SkeletonGroup>
      )}
      <ErrorBanner error={error} />
      {error && <Button icon="refresh" label={t('common.retry')} onPress={createPairing} />}
      <View className="flex-row items-center gap-2">
        <Icon name="lock-closed-outline" size={18} />
        <Text variant="caption" className="flex-1">
          {t('devices.privacyNote')}
        </Text>
      </View>
      <PairingStatus awaitedStep="pairing" />
    </>
  );
}
