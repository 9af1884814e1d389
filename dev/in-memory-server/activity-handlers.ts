import { addDays, getLocalDate, getWeekStart } from '@/packages/lib/calendar-dates';

import {
  createActivity,
  createForest,
  createSummary,
  createWeeklyRecap,
  getDailyStat,
  isDateLocked,
} from './activity-fixtures';
import { getCodingProfile } from './coding-profiles';
import { HttpError, type Handlers, type ServerState } from './handler-types';

export function createActivityHandlers(state: ServerState): Handlers {
  return {
    'GET /activity': () => createActivity(state),
    'GET /days/{date}': ({ params }) => {
      if (isDateLocked(state, params.date)) throw new HttpError(403, 'history_locked');
      return getDailyStat(state, params.date);
    },
    'GET /forest/{month}': ({ params }) => createForest(state, params.month),
    'GET /recaps': () => ({
      thisWeek: createWeeklyRecap(state, getLocalDate()),
      lastWeek: createWeeklyRecap(state, addDays(getWeekStart(getLocalDate()), -1)),
    }),
    'GET /summary': () => createSummary(state),
    'GET /sessions': () => ({ sessions: getCodingProfile(state).createSessions() }),
    'POST /push-tokens': () => {},
    'DELETE /push-tokens': () => {},
  };
}
