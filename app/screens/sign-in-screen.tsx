import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LegalLinks } from '@/packages/components/legal-links';
import { Text } from '@/packages/components/ui/text';
import { EmailForm } from '@/packages/features/auth/email-form';
import { WelcomeGarden } from '@/packages/features/garden/intro/welcome-garden';
import { OnboardingFrame } from '@/packages/features/onboarding/onboarding-frame';
import { useIsCompactHeight } from '@/packages/lib/use-is-compact-height';

/** The points that the form needs at the default text size. The scene takes the rest. */
const FORM_HEIGHTS = { regular: 374, compact: 324 };
const MIN_SCENE_HEIGHT = 240;

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const formHeight = useIsCompactHeight() ? FORM_HEIGHTS.compact : FORM_HEIGHTS.regular;
  const freeHeight = height - insets.top - insets.bottom - formHeight * Math.max(fontScale, 1);

  return (
    <OnboardingFrame
      title={t('auth.title')}
      description={t('auth.description')}
      scene={<WelcomeGarden height={Math.max(freeHeight, MIN_SCENE_HEIGHT)} />}
    >
      <EmailForm onCodeSent={(email) => navigation.navigate('VerifyCode', { email })} />
      <View className="grow justify-end">
        <Text variant="caption" className="text-center">
          {t('auth.newUserHint')}
        </Text>
        <LegalLinks />
      </View>
    </OnboardingFrame>
  );
}
