import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';

import type { PushPermission } from '@/packages/platform/push/push-service';
import { useServices } from '@/packages/platform/services';

const PERMISSION_KEY = ['push-permission'];

/** Read again on each return to the app, since the system's settings may have changed it. */
export function usePushPermission(): PushPermission | undefined {
  const { push } = useServices();
  return useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => push.getPermission(),
    networkMode: 'always',
    staleTime: 0,
  }).data;
}

export function useRequestPushPermission(): UseMutationResult<PushPermission, Error, void> {
  const { push } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => push.requestPermission(),
    onSuccess: (permission) => queryClient.setQueryData(PERMISSION_KEY, permission),
  });
}
