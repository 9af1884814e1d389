import {
  useMutation,
  useQueryClient,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useApi } from '../auth-context';
import { unwrapResponse, type ApiClient } from '../client';
import type { Device, Pairing } from '../types';
import { useApiQuery } from '../use-api-query';

const DEVICES_KEY = ['devices'];

export function createDevicesQuery(api: ApiClient): UseQueryOptions<Device[]> {
  return {
    queryKey: DEVICES_KEY,
    queryFn: async () => (await unwrapResponse(api.GET('/devices'))).devices,
  };
}

export function useDevices(): UseQueryResult<Device[]> {
  return useApiQuery(createDevicesQuery(useApi()));
}

/** A mutation, not a query, so that the token is never written to the persisted cache. */
export function useCreatePairing(): UseMutationResult<Pairing, Error, void> {
  const api = useApi();
  return useMutation({
    meta: { suppressErrorToast: true },
    mutationFn: () => unwrapResponse(api.POST('/devices/pairing')),
  });
}

export function useRenameDevice(id: string): UseMutationResult<Device, Error, string> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    meta: { suppressErrorToast: true },
    mutationFn: (name) =>
      unwrapResponse(api.PATCH('/devices/{id}', { params: { path: { id } }, body: { name } })),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: DEVICES_KEY }),
  });
}

export function useRevokeDevice(id: string): UseMutationResult<void, Error, void> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    meta: { suppressErrorToast: true },
    mutationFn: () => unwrapResponse(api.DELETE('/devices/{id}', { params: { path: { id } } })),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: DEVICES_KEY }),
  });
}
