import type { Team, TeamMember } from '@/packages/api/types';

import { createActivity } from './activity-fixtures';
import { HttpError, type Handlers, type ServerState } from './handler-types';
import {
  createJoinableTeamRecord,
  createTeam,
  createTeamRecords,
  createTeamReport,
  createTeamSummary,
  type TeamRecord,
} from './team-fixtures';

const ROTATED_INVITE_CODE = 'X9PL3DUS';

const BLOCKED_MEMBER_FIELDS = {
  canSendKudos: false,
  kudosErrorCode: 'user_blocked',
  canNudge: false,
  nudgeErrorCode: 'user_blocked',
} as const;

function createOwnMember(state: ServerState): TeamMember {
  const { id: userId, displayName, slime, createdAt: joinedAt } = state.user;
  const { today, streak } = createActivity(state);
  return {
    userId,
    displayName,
    slime,
    joinedAt,
    todayMinutes: today.minutes,
    streak,
    lastActiveAt: state.isEmpty ? undefined : new Date().toISOString(),
    isCodingNow: !state.isEmpty,
    canSendKudos: false,
    kudosErrorCode: 'cannot_send_to_self',
    canNudge: false,
    nudgeErrorCode: 'cannot_send_to_self',
  };
}

export function createTeamHandlers(state: ServerState, blockedUserIds: Set<string>): Handlers {
  const initialRecords = state.isEmpty ? [] : createTeamRecords(state.user.id);
  const records = new Map(initialRecords.map((record) => [record.id, record]));

  function getRecord(id: string): TeamRecord {
    const record = records.get(id);
    if (!record) throw new HttpError(404, 'not_found');
    return record;
  }

  function getTeam(id: string): Team {
    const record = getRecord(id);
    const teammates = record.teammates.map((member) =>
      blockedUserIds.has(member.userId) ? { ...member, ...BLOCKED_MEMBER_FIELDS } : member,
    );
    return createTeam({ ...record, teammates }, createOwnMember(state));
  }

  function saveRecord(record: TeamRecord): Team {
    records.set(record.id, record);
    return getTeam(record.id);
  }

  return {
    'GET /teams': () => {
      const teamLimit = state.user.isPro ? 20 : 5;
      const teams = [...records.keys()].map(getTeam).map(createTeamSummary);
      return { teams, teamLimit, canAddTeam: teams.length < teamLimit };
    },
    'POST /teams': ({ body: { name } }) =>
      saveRecord({
        id: `team-${Date.now()}`,
        name,
        ownerId: state.user.id,
        inviteCode: 'Q2JV7ELC',
        teammates: [],
      }),
    'POST /teams/join': ({ body }) => {
      const record = createJoinableTeamRecord();
      if (body.code.toUpperCase() !== record.inviteCode)
        throw new HttpError(404, 'invalid_invite_code');
      return saveRecord(record);
    },
    'GET /teams/{id}': ({ params }) => getTeam(params.id),
    'GET /teams/{id}/report': ({ params, query }) =>
      createTeamReport(getTeam(params.id), Number(query.get('weeksAgo')), state.user),
    'POST /teams/{id}/invite-code': ({ params }) =>
      saveRecord({ ...getRecord(params.id), inviteCode: ROTATED_INVITE_CODE }),
    'DELETE /teams/{id}/members/{userId}': ({ params }) => {
      const record = getRecord(params.id);
      record.teammates = record.teammates.filter(({ userId }) => userId !== params.userId);
      if (params.userId === state.user.id) records.delete(params.id);
    },
    'POST /teams/{id}/kudos': () => {},
    'POST /teams/{id}/nudges': ({ params, body }) => {
      const member = getRecord(params.id).teammates.find(({ userId }) => userId === body.toUserId);
      if (!member) throw new HttpError(404, 'not_found');
      if (member.nudgeErrorCode) throw new HttpError(409, member.nudgeErrorCode);
      Object.assign(member, { canNudge: false, nudgeErrorCode: 'already_nudged' });
    },
  };
}
