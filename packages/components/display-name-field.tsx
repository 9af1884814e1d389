import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { splitFormError } from '@/packages/lib/form-error';

import { ErrorBanner } from './error-banner';
import { TextField } from './ui/text-field';

interface DisplayNameFieldProps {
  control: Control<{ displayName: string }>;
  /** The error of the request that saves the name. */
  error: Error | null;
  autoFocus?: boolean;
  onSubmitEditing: () => void;
}

export function DisplayNameField({ error, ...fieldProps }: DisplayNameFieldProps): ReactNode {
  const { t } = useTranslation();
  const { fieldMessage, bannerError } = splitFormError(error, [
    'invalid_display_name',
    'name_not_allowed',
  ]);

  return (
    <>
      <TextField
        name="displayName"
        label={t('common.displayName.label')}
        placeholder={t('common.displayName.placeholder')}
        requiredMessage={t('errors.invalid_display_name')}
        errorMessage={fieldMessage}
        autoComplete="nickname"
        autoCorrect={false}
        enterKeyHint="done"
        {...fieldProps}
      />
      <ErrorBanner error={bannerError} />
    </>
  );
}
