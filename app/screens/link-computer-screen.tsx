import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useUser } from '@/packages/api/queries/user';
import { Button } from '@/packages/components/ui/button';
import { LinkedDeviceCard } from '@/packages/features/devices/linked-device-card';
import { PairingCommand } from '@/packages/features/devices/pairing-command';
import { PairingStatus } from '@/packages/features/devices/pairing-status';
import { useNewDevice } from '@/packages/features/devices/use-new-device';
import { AgentLineup } from '@/packages/features/garden/intro/agent-lineup';
import { EnergyRates } from '@/packages/features/garden/intro/energy-rates';
import { OnboardingFrame } from '@/packages/features/onboarding/onboarding-frame';
import { OnboardingScene } from '@/packages/features/onboarding/onboarding-scene';

export function LinkComputerScreen({ onFinish }: { onFinish: () => void }): ReactNode {
  const { t } = useTranslation();
  const { hasActivity } = useUser();
  const device = useNewDevice();

  useEffect(() => {
    if (hasActivity) onFinish();
  }, [hasActivity, onFinish]);

  return (
    <OnboardingFrame
      hasBackButton
      stepNumber={3}
      title={t(device ? 'onboarding.readyTitle' : 'devices.linkTitle')}
      description={device ? undefined : t('devices.linkDescription')}
      scene={
        <OnboardingScene>
          <AgentLineup isAwake={device !== undefined} />
        </OnboardingScene>
      }
    >
      {device ? (
        <>
          <LinkedDeviceCard device={device} />
          <PairingStatus awaitedStep="firstEvent" />
          <EnergyRates />
        </>
      ) : (
        <PairingCommand />
      )}
      <View className="grow justify-end">
        <Button
          variant="ghost"
          size="compact"
          label={t(device ? 'onboarding.openGarden' : 'onboarding.skip')}
          onPress={onFinish}
        />
      </View>
    </OnboardingFrame>
  );
}
