import { getErrorCode } from '@/packages/api/api-error';

import { i18n } from '.';

export function translateError(error: unknown): string {
  // A newer server may send a code that this release does not know.
  return i18n.t([`errors.${getErrorCode(error)}`, 'errors.internal_error']);
}
