import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '@/packages/platform/services';

import { useApi, useAuthSessionStore } from '../auth-context';
import { unwrapResponse } from '../client';
import type { SignInRequest, SignInResult } from '../types';

export function useRequestSignInCode(): UseMutationResult<void, Error, string> {
  const api = useApi();
  const { localization } = useServices();
  return useMutation({
    meta: { suppressErrorToast: true },
    mutationFn(email) {
      const body = { email, locale: localization.getLocale() };
      return unwrapResponse(api.POST('/auth/request', { body }));
    },
  });
}

export function useSignIn(): UseMutationResult<SignInResult, Error, SignInRequest> {
  const api = useApi();
  const store = useAuthSessionStore();
  const { localization } = useServices();
  return useMutation({
    meta: { suppressErrorToast: true },
    mutationFn(credentials) {
      const body = {
        ...credentials,
        locale: localization.getLocale(),
        timeZone: localization.getTimeZone(),
      };
      return unwrapResponse(api.POST('/auth/verify', { body }));
    },
    onSuccess: ({ token, user }) => store.saveSession({ token, userId: user.id }),
  });
}

export function useSignOut(): UseMutationResult<void, Error, void> {
  const store = useAuthSessionStore();
  return useMutation({ mutationFn: () => store.signOut() });
}
