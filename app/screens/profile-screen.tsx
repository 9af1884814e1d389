import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ProfileStep } from '@/packages/features/onboarding/profile-step';

export function ProfileScreen(): ReactNode {
  const navigation = useNavigation();
  return <ProfileStep onSaved={() => navigation.navigate('LinkComputer')} />;
}
