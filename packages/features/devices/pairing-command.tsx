import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getErrorCode } from '@/packages/api/api-error';
import { useCreatePairing } from '@/packages/api/queries/devices';
import { ErrorBanner } from '@/packages/components/error-banner';
import { Button } from '@/packages/components/ui/button';
import { Icon } from '@/packages/components/ui/icon';
import { SegmentedControl } from '@/packages/components/ui/segmented-control';
import { Skeleton, SkeletonGroup } from '@/packages/components/ui/skeleton';
import { Text } from '@/packages/components/ui/text';
import { useRemainingSeconds } from '@/packages/lib/use-remaining-seconds';

import { CommandActions } from './command-actions';
import { CommandCard, ExpiredCommandCard, type Shell } from './command-card';
import { LinkChecklist } from './link-checklist';

const SHELL_OPTIONS: { value: Shell; label: string }[] = [
  { value: 'unix', label: 'macOS / Linux' },
  { value: 'windows', label: 'Windows' },
];

function ManageDevicesButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      icon="laptop-outline"
      label={t('devices.manage')}
      onPress={() => navigation.dispatch(StackActions.popTo('Settings'))}
    />
  );
}

/** Creates a pairing token, and shows its command until it expires. */
function ShellCommand({ shell }: { shell: Shell }): ReactNode {
  const { t } = useTranslation();
  const { mutate: createPairing, data: pairing, error, submittedAt } = useCreatePairing();
  const remainingSeconds = useRemainingSeconds(submittedAt, pairing?.expiresInSeconds ?? 0);

  useEffect(() => createPairing(), [createPairing]);

  if (error) {
    return (
      <>
        <ErrorBanner error={error} />
        {getErrorCode(error) === 'device_limit_reached' ? (
          <ManageDevicesButton />
        ) : (
          <Button icon="refresh" label={t('common.retry')} onPress={createPairing} />
        )}
      </>
    );
  }
  if (!pairing) {
    return (
      <View>
        <SkeletonGroup>
          <Skeleton className="h-[124px]" />
          <Skeleton className="h-[52px] rounded-2xl" />
          <Skeleton className="h-28" />
        </SkeletonGroup>
      </View>
    );
  }

  const command = pairing.commands[shell];
  if (remainingSeconds <= 0) {
    return (
      <>
        <ExpiredCommandCard />
        <Button icon="refresh" label={t('devices.renew')} onPress={createPairing} />
      </>
    );
  }
  return (
    <>
      <CommandCard shell={shell} command={command} remainingSeconds={remainingSeconds} />
      <CommandActions command={command} />
      <LinkChecklist />
    </>
  );
}

export function PairingCommand(): ReactNode {
  const { t } = useTranslation();
  const [shell, setShell] = useState<Shell>('unix');

  return (
    <>
      <SegmentedControl
        label={t('devices.systemLabel')}
        options={SHELL_OPTIONS}
        value={shell}
        onChange={setShell}
      />
      <ShellCommand shell={shell} />
      <View className="flex-row items-center gap-2 px-1">
        <Icon name="lock-closed-outline" size={18} />
        <Text variant="caption" className="flex-1">
          {t('devices.privacyNote')}
        </Text>
      </View>
    </>
  );
}
