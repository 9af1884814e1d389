import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LegalLinks } from '@/packages/components/legal-links';
import { EmailForm } from '@/packages/features/auth/email-form';
import { OnboardingFrame } from '@/packages/features/onboarding/onboarding-frame';
import { WelcomeScene } from '@/packages/features/onboarding/welcome-scene';

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <OnboardingFrame
      title={t('auth.title')}
      description={t('auth.description')}
      scene={<WelcomeScene />}
      sceneFraction={0.42}
    >
      <EmailForm onCodeSent={(email) => navigation.navigate('VerifyCode', { email })} />
      <View className="grow justify-end">
        <LegalLinks />
      </View>
    </OnboardingFrame>
  );
}
