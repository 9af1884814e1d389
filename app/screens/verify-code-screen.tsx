import { useRoute, type RouteProp } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CodeForm } from '@/packages/features/auth/code-form';
import { OnboardingFrame } from '@/packages/features/onboarding/onboarding-frame';
import { OnboardingScene } from '@/packages/features/onboarding/onboarding-scene';
import { AnimatedSlime } from '@/packages/sprites/animated-slime';
import { Sprite } from '@/packages/sprites/sprite';

import type { StackParamList } from '../navigation/routes';

export function VerifyCodeScreen(): ReactNode {
  const { t } = useTranslation();
  const { email } = useRoute<RouteProp<StackParamList, 'VerifyCode'>>().params;

  return (
    <OnboardingFrame
      hasBackButton
      title={t('auth.codeTitle')}
      description={t('auth.codeDescription', { email })}
      scene={
        <OnboardingScene>
          <AnimatedSlime slime={{ color: 0, sproutLevel: 1 }} />
          <Sprite name="decor/decor_mailbox" />
        </OnboardingScene>
      }
    >
      <CodeForm email={email} />
    </OnboardingFrame>
  );
}
