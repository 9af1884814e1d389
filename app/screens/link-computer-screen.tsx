import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useUser } from '@/packages/api/queries/user';
import { Button } from '@/packages/components/ui/button';
import { PairingFlow } from '@/packages/features/devices/pairing-flow';
import { PairingStatus } from '@/packages/features/devices/pairing-status';
import { OnboardingFrame } from '@/packages/features/onboarding/onboarding-frame';
import { AnimatedSlime } from '@/packages/sprites/animated-slime';

export function LinkComputerScreen({ onFinish }: { onFinish: () => void }): ReactNode {
  const { t } = useTranslation();
  const { slime, hasActivity } = useUser();

  useEffect(() => {
    if (hasActivity) onFinish();
  }, [hasActivity, onFinish]);

  return (
    <OnboardingFrame
      hasBackButton
      stepNumber={3}
      title={t('devices.linkTitle')}
      description={t('devices.linkDescription')}
      scene={<AnimatedSlime slime={slime} />}
    >
      <PairingFlow>
        <PairingStatus awaitedStep="firstEvent" />
      </PairingFlow>
      <View className="grow justify-end">
        <Button variant="ghost" size="compact" label={t('onboarding.skip')} onPress={onFinish} />
      </View>
    </OnboardingFrame>
  );
}
