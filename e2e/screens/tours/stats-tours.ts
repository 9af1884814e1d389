import {
  goBack,
  openTab,
  pressButtons,
  pressClose,
  pressTree,
  selectOption,
  waitForText,
} from '../steps';

import { finishTurns, scrollToGroup, setCodingProfile } from './stats-steps';
import type { Tour } from './tour';

const SHARE_FOREST_STEPS = [pressButtons('common.share'), waitForText(/^Share image/)];

export const STATS_TOURS: Tour[] = [
  {
    name: 'forest',
    scenario: 'full',
    states: {
      Forest: [openTab('forest')],
      'Day details': [pressTree(0)],
      'Locked days': [goBack, pressButtons('forest.previousMonth')],
      'Locked day': [pressTree(22), pressButtons('activity.day.previous')],
      'Locked month': [goBack, pressButtons('forest.previousMonth')],
      'Share card': [pressButtons('forest.nextMonth', 'forest.nextMonth'), ...SHARE_FOREST_STEPS],
    },
  },
  {
    name: 'activity',
    scenario: 'full',
    states: {
      Activity: [openTab('activity')],
      'Waiting session': [pressButtons('activity.showMore', 'sessions.headline.waiting')],
      'Your turn': [finishTurns, pressButtons('sessions.headline.turnFinished')],
      'Weekly recap': [pressButtons('recap.title')],
    },
  },
  {
    name: 'first-day',
    scenario: 'full',
    isVisualOnly: true,
    states: {
      Activity: [
        setCodingProfile('firstDay'),
        openTab('activity'),
        waitForText('activity.streak.start'),
      ],
      'Weekly recap': [pressButtons('recap.title')],
      Forest: [goBack, openTab('forest')],
      'Share card': SHARE_FOREST_STEPS,
      'Day details': [pressClose, pressTree(-1)],
      'Day of rest': [pressButtons('activity.day.previous')],
    },
  },
  {
    name: 'heavy-user',
    scenario: 'full',
    isVisualOnly: true,
    states: {
      Activity: [setCodingProfile('heavy'), openTab('activity'), waitForText(/412/)],
      '30 days': [selectOption('activity.summary.last30Days'), scrollToGroup('radiogroup', 0)],
      Languages: [scrollToGroup('group', -3)],
      'Earlier weeks': [pressButtons('activity.calendar.previous'), scrollToGroup('group', -1)],
      'Waiting session': [pressButtons('sessions.headline.waiting')],
      'Weekly recap': [pressButtons('recap.title'), selectOption('recap.lastWeek')],
      'Recap card': [pressButtons('recap.share'), waitForText(/^Share image/)],
      Forest: [pressClose, goBack, openTab('forest')],
      'Share card': SHARE_FOREST_STEPS,
    },
  },
];
