import {
  useMutation,
  useQueryClient,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useApi } from '../auth-context';
import { unwrapResponse, type ApiClient } from '../client';
import type { Team, TeamList, TeamReport } from '../types';
import { useApiQuery } from '../use-api-query';

const TEAM_LIST_KEY = ['teams', 'list'];

/** Teammates' activity sends no socket event, so teams are polled in the foreground. */
const TEAM_POLL_INTERVAL_MS = 60_000;

function getTeamKey(id: string): string[] {
  return ['teams', id];
}

export function createTeamsQuery(api: ApiClient): UseQueryOptions<TeamList> {
  return { queryKey: TEAM_LIST_KEY, queryFn: () => unwrapResponse(api.GET('/teams')) };
}

export function useTeams(): UseQueryResult<TeamList> {
  return useApiQuery({ ...createTeamsQuery(useApi()), refetchInterval: TEAM_POLL_INTERVAL_MS });
}

export function createTeamQuery(api: ApiClient, id: string): UseQueryOptions<Team> {
  return {
    queryKey: getTeamKey(id),
    queryFn: () => unwrapResponse(api.GET('/teams/{id}', { params: { path: { id } } })),
  };
}

export function useTeam(id: string): UseQueryResult<Team> {
  return useApiQuery({ ...createTeamQuery(useApi(), id), refetchInterval: TEAM_POLL_INTERVAL_MS });
}

export function createTeamReportQuery(
  api: ApiClient,
  id: string,
  weeksAgo: number,
): UseQueryOptions<TeamReport> {
  const params = { path: { id }, query: { weeksAgo } };
  return {
    queryKey: [...getTeamKey(id), 'report', weeksAgo],
    queryFn: () => unwrapResponse(api.GET('/teams/{id}/report', { params })),
  };
}

export function useTeamReport(id: string, weeksAgo: number): UseQueryResult<TeamReport> {
  return useApiQuery(createTeamReportQuery(useApi(), id, weeksAgo));
}

/** A mutation whose response is the changed team. */
function useTeamMutation<Variables>(
  mutationFn: (variables: Variables) => Promise<Team>,
): UseMutationResult<Team, Error, Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    meta: { suppressErrorToast: true },
    mutationFn,
    onSuccess: (team) => queryClient.setQueryData(getTeamKey(team.id), team),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: TEAM_LIST_KEY }),
  });
}

export function useCreateTeam(): UseMutationResult<Team, Error, string> {
  const api = useApi();
  return useTeamMutation((name) => unwrapResponse(api.POST('/teams', { body: { name } })));
}

export function useJoinTeam(): UseMutationResult<Team, Error, string> {
  const api = useApi();
  return useTeamMutation((code) => unwrapResponse(api.POST('/teams/join', { body: { code } })));
}

export function useRotateInviteCode(id: string): UseMutationResult<Team, Error, void> {
  const api = useApi();
  return useTeamMutation(() =>
    unwrapResponse(api.POST('/teams/{id}/invite-code', { params: { path: { id } } })),
  );
}

function deleteMember(api: ApiClient, path: { id: string; userId: string }): Promise<void> {
  return unwrapResponse(api.DELETE('/teams/{id}/members/{userId}', { params: { path } }));
}

export function useRemoveTeamMember(
  id: string,
  userId: string,
): UseMutationResult<void, Error, void> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    meta: { suppressErrorToast: true },
    mutationFn: () => deleteMember(api, { id, userId }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ['teams'] }),
  });
}

/** `onLeft` runs even if a socket event has already unmounted the caller. */
export function useLeaveTeam(
  id: string,
  userId: string,
  onLeft: () => void,
): UseMutationResult<void, Error, void> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    meta: { suppressErrorToast: true },
    mutationFn: () => deleteMember(api, { id, userId }),
    async onSuccess() {
      onLeft();
      await queryClient.invalidateQueries({ queryKey: TEAM_LIST_KEY });
      queryClient.removeQueries({ queryKey: getTeamKey(id) });
    },
  });
}
