import {
  goBack,
  goOffline,
  openTab,
  pressButtons,
  pressClose,
  pressTree,
  restoreRoutes,
  waitForError,
  waitForText,
  type Step,
} from '../steps';

import type { Tour } from './tour';

/** The screens that load data. `lastSteps` run on each. */
function listDataStates(...lastSteps: Step[]) {
  return {
    Garden: lastSteps,
    Wardrobe: [pressButtons('garden.wardrobe'), ...lastSteps],
    Decor: [goBack, pressButtons('garden.decor'), ...lastSteps],
    Forest: [goBack, openTab('forest'), ...lastSteps],
    Activity: [openTab('activity'), ...lastSteps],
    Teams: [openTab('teams'), ...lastSteps],
    Inbox: [pressButtons('teams.inbox.title'), ...lastSteps],
    'Live Feed': [goBack, pressButtons('feed.title'), ...lastSteps],
    Settings: [goBack, pressButtons('common.settings'), ...lastSteps],
    'Blocked users': [pressButtons('settings.blocked.title'), ...lastSteps],
    Paywall: [goBack, pressButtons('settings.pro.title'), ...lastSteps],
  };
}

/** The screens that open from another screen's data. Continues from `listDataStates`. */
function listNestedDataStates(...lastSteps: Step[]) {
  return {
    'Link a computer': [
      pressClose,
      restoreRoutes('GET /devices', 'GET /teams', 'GET /forest/{month}', 'GET /activity'),
      pressButtons('devices.add'),
      ...lastSteps,
    ],
    'Team Detail': [goBack, goBack, pressButtons(/Night Owls/), ...lastSteps],
    'Team report': [
      restoreRoutes('GET /teams/{id}'),
      pressButtons('teams.report.title'),
      ...lastSteps,
    ],
    'Day Detail': [goBack, goBack, openTab('forest'), pressTree(0), ...lastSteps],
    'Weekly Recap': [goBack, openTab('activity'), pressButtons('recap.title'), ...lastSteps],
  };
}

/** A response without its required fields makes rendering throw. */
const crashApp: Step = (app) => app.replaceResponses({ 'GET /activity': {} });

export const DATA_STATE_TOURS: Tour[] = [
  {
    name: 'empty',
    scenario: 'empty',
    states: {
      ...listDataStates(),
      'Weekly Recap': [pressClose, goBack, openTab('activity'), pressButtons('recap.title')],
    },
  },
  {
    name: 'loading',
    scenario: 'loading',
    isFirstPageOnly: true,
    states: { ...listDataStates(), ...listNestedDataStates() },
  },
  {
    name: 'error',
    scenario: 'error',
    states: {
      ...listDataStates(waitForError),
      ...listNestedDataStates(waitForError),
      Crash: [crashApp, waitForText('common.crashTitle')],
    },
  },
  {
    name: 'offline',
    scenario: 'full',
    isVisualOnly: true,
    isFirstPageOnly: true,
    states: { ...listDataStates(), Garden: [goOffline], ...listNestedDataStates() },
  },
  {
    name: 'offline-uncached',
    scenario: 'loading',
    isFirstPageOnly: true,
    states: { ...listDataStates(), Garden: [goOffline, waitForText('common.notCachedTitle')] },
  },
];
