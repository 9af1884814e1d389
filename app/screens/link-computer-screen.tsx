import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevices } from '@/packages/api/queries/devices';
import { Button } from '@/packages/components/ui/button';
import { PushPermissionCard } from '@/packages/features/alerts/push-permission-card';
import { LinkChecklist } from '@/packages/features/devices/link-checklist';
import { PairingCommand } from '@/packages/features/devices/pairing-command';
import { AgentLineup } from '@/packages/features/garden/intro/agent-lineup';
import { EnergyRates } from '@/packages/features/garden/intro/energy-rates';
import { OnboardingFrame } from '@/packages/features/onboarding/onboarding-frame';
import { OnboardingScene } from '@/packages/features/onboarding/onboarding-scene';
import { useFirstEvent } from '@/packages/features/onboarding/use-first-event';

export function LinkComputerScreen({ onFinish }: { onFinish: () => void }): ReactNode {
  const { t } = useTranslation();
  const device = useDevices().data?.at(0);
  useFirstEvent(onFinish);

  return (
    <OnboardingFrame
      hasBackButton
      stepNumber={2}
      title={t(device ? 'onboarding.readyTitle' : 'devices.linkTitle')}
      description={device ? undefined : t('devices.linkDescription')}
      scene={
        <OnboardingScene>
          <AgentLineup isAwake={device !== undefined} />
        </OnboardingScene>
      }
      onSkip={onFinish}
    >
      {device ? (
        <>
          <LinkChecklist device={device} />
          <PushPermissionCard isVisibleWhenDenied={false} />
          <EnergyRates />
          <Button
            variant="secondary"
            className="mb-4 mt-auto"
            label={t('onboarding.openGarden')}
            onPress={onFinish}
          />
        </>
      ) : (
        <PairingCommand />
      )}
    </OnboardingFrame>
  );
}
