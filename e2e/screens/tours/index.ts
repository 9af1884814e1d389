import { ACCOUNT_TOURS } from './account-tours';
import { DATA_STATE_TOURS } from './data-state-tours';
import { GARDEN_TOURS } from './garden-tours';
import { STATS_TOURS } from './stats-tours';
import { TEAM_TOURS } from './team-tours';

export const TOURS = [
  ...ACCOUNT_TOURS,
  ...GARDEN_TOURS,
  ...STATS_TOURS,
  ...TEAM_TOURS,
  ...DATA_STATE_TOURS,
];
