import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '@/packages/platform/services';

import { useApi, useAuthSessionStore } from '../auth-context';
import { unwrapResponse } from '../client';
import type { UserUpdate } from '../types';

import { USER_KEY, USER_SCOPE } from './user';

const EXPORT_FILE_NAME = 'mossbit-export.json';

interface SettingOptions<Value> {
  savedValue: Value;
  createUpdate: (value: Value) => UserUpdate;
  onError?: () => void;
}

/**
 * Returns a setting's value and its setter. The value is the requested one while the request is
 * pending and `savedValue` otherwise, so a failure reverts it.
 */
export function useSetting<Value>({
  savedValue,
  createUpdate,
  onError,
}: SettingOptions<Value>): [Value, (value: Value) => void] {
  const api = useApi();
  const queryClient = useQueryClient();
  const mutation = useMutation({
    scope: USER_SCOPE,
    mutationFn: (value: Value) => unwrapResponse(api.PATCH('/me', { body: createUpdate(value) })),
    onSuccess: (user) => queryClient.setQueryData(USER_KEY, user),
    onError,
  });
  return [mutation.isPending ? mutation.variables : savedValue, mutation.mutate];
}

/** Downloads all of the user's data and opens the share sheet with the file. */
export function useExportAccount(): UseMutationResult<void, Error, void> {
  const api = useApi();
  const { sharing } = useServices();
  return useMutation({
    async mutationFn() {
      const accountExport = await unwrapResponse(api.GET('/me/export'));
      await sharing.shareJsonFile(EXPORT_FILE_NAME, JSON.stringify(accountExport, null, 2));
    },
  });
}

export function useDeleteAccount(onDeleted: () => void): UseMutationResult<void, Error, void> {
  const api = useApi();
  const store = useAuthSessionStore();
  return useMutation({
    meta: { suppressErrorToast: true },
    mutationFn: () => unwrapResponse(api.DELETE('/me')),
    async onSuccess() {
      await store.clearSession();
      onDeleted();
    },
  });
}
