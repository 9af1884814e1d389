import {
  goBack,
  goOffline,
  openTab,
  pressButtons,
  pressClose,
  waitForError,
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

export const DATA_STATE_TOURS: Tour[] = [
  {
    name: 'empty',
    scenario: 'empty',
    states: {
      ...listDataStates(),
      'Weekly recap': [pressClose, goBack, openTab('activity'), pressButtons('recap.title')],
    },
  },
  { name: 'loading', scenario: 'loading', states: listDataStates() },
  { name: 'error', scenario: 'error', states: listDataStates(waitForError) },
  { name: 'offline', scenario: 'full', states: { ...listDataStates(), Garden: [goOffline] } },
];
