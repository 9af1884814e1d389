import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useUpdateUser, useUser } from '@/packages/api/queries/user';
import { DisplayNameField } from '@/packages/components/display-name-field';
import { Button } from '@/packages/components/ui/button';
import { SlimeColorPicker } from '@/packages/sprites/slime-color-picker';

import { GreetingScene } from './greeting-scene';
import { NewAccountNotice } from './new-account-notice';
import { OnboardingFrame } from './onboarding-frame';

export function ProfileStep({ onSaved }: { onSaved: () => void }): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({ defaultValues: { displayName: '' } });
  const displayName = useWatch({ control, name: 'displayName' });
  const [slimeColor, setSlimeColor] = useState(useUser().slimeColor);
  const updateUser = useUpdateUser({ suppressErrorToast: true });

  const submitForm = handleSubmit(() =>
    updateUser.mutate({ displayName, slimeColor }, { onSuccess: onSaved }),
  );

  return (
    <OnboardingFrame
      stepNumber={1}
      title={t('onboarding.profileTitle')}
      description={t('onboarding.profileDescription')}
      scene={<GreetingScene displayName={displayName} slimeColor={slimeColor} />}
    >
      <SlimeColorPicker value={slimeColor} onChange={setSlimeColor} />
      <DisplayNameField control={control} error={updateUser.error} onSubmitEditing={submitForm} />
      <Button label={t('common.continue')} isLoading={updateUser.isPending} onPress={submitForm} />
      <NewAccountNotice />
    </OnboardingFrame>
  );
}
