import { getErrorCode, type ApiErrorCode } from '@/packages/api/api-error';

import { translateError } from './i18n/translate-error';

interface FormError {
  fieldMessage: string | undefined;
  bannerError: Error | null;
}

/** An error with one of `fieldCodes` belongs beside the field, and any other in a banner. */
export function splitFormError(error: Error | null, fieldCodes: ApiErrorCode[]): FormError {
  return error && fieldCodes.includes(getErrorCode(error))
    ? { fieldMessage: translateError(error), bannerError: null }
    : { fieldMessage: undefined, bannerError: error };
}
