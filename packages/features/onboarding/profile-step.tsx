import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useUpdateUser, useUser } from '@/packages/api/queries/user';
import { ErrorBanner } from '@/packages/components/error-banner';
import { Button } from '@/packages/components/ui/button';
import { TextField } from '@/packages/components/ui/text-field';
import { splitFormError } from '@/packages/lib/form-error';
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
  const { fieldMessage, bannerError } = splitFormError(updateUser.error, [
    'invalid_display_name',
    'name_not_allowed',
  ]);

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
      <TextField
        control={control}
        name="displayName"
        label={t('onboarding.nameLabel')}
        placeholder={t('onboarding.namePlaceholder')}
        requiredMessage={t('errors.invalid_display_name')}
        errorMessage={fieldMessage}
        autoComplete="nickname"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={submitForm}
      />
      <ErrorBanner error={bannerError} />
      <Button label={t('common.continue')} isLoading={updateUser.isPending} onPress={submitForm} />
      <NewAccountNotice />
    </OnboardingFrame>
  );
}
