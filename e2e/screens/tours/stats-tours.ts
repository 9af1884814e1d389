import { goBack, openTab, pressButtons, pressTree, waitForText } from '../steps';
import type { Tour } from './tour';

export const STATS_TOURS: Tour[] = [
  {
    name: 'forest',
    scenario: 'full',
    states: {
      Forest: [openTab('forest')],
      'Day details': [pressTree(0)],
      'Locked days': [goBack, pressButtons('forest.previousMonth')],
      'Locked month': [pressButtons('forest.previousMonth')],
      'Share card': [
        pressButtons('forest.nextMonth', 'forest.nextMonth', 'common.share'),
        waitForText(/^Share image/),
      ],
    },
  },
  {
    name: 'activity',
    scenario: 'full',
    states: {
      Activity: [openTab('activity')],
      'Weekly recap': [pressButtons('recap.title')],
    },
  },
];
