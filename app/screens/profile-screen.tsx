import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useUser } from '@/packages/api/queries/user';
import { OnboardingFrame } from '@/packages/features/onboarding/onboarding-frame';
import { ProfileForm } from '@/packages/features/onboarding/profile-form';
import { AnimatedSlime } from '@/packages/sprites/animated-slime';
import { SlimeColorPicker } from '@/packages/sprites/slime-color-picker';

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { slime } = useUser();
  const [color, setColor] = useState(slime.color);

  return (
    <OnboardingFrame
      stepNumber={2}
      title={t('onboarding.profileTitle')}
      description={t('onboarding.profileDescription')}
      scene={<AnimatedSlime slime={{ ...slime, color }} hopCount={color} />}
    >
      <SlimeColorPicker value={color} onChange={setColor} />
      <ProfileForm slimeColor={color} onSaved={() => navigation.navigate('LinkComputer')} />
    </OnboardingFrame>
  );
}
