import { fillField, goBack, openTab, pressButtons, pressClose } from '../steps';
import type { Tour } from './tour';

export const TEAM_TOURS: Tour[] = [
  {
    name: 'teams',
    scenario: 'full',
    states: {
      Teams: [openTab('teams')],
      Create: [pressButtons('teams.create.action')],
      'Unknown code': [
        goBack,
        pressButtons('teams.join.action'),
        fillField('teams.join.label', 'ZZZZ9999'),
        pressButtons('teams.join.submit'),
      ],
      Inbox: [goBack, pressButtons('teams.inbox.title')],
      'Live Feed': [goBack, pressButtons('feed.title')],
      Coder: [pressButtons(/Sam/)],
      Report: [pressButtons('feed.moderation.report')],
      Block: [pressClose, pressButtons(/Sam/, 'feed.moderation.block')],
    },
  },
  {
    name: 'team-detail',
    scenario: 'full',
    states: {
      Team: [openTab('teams'), pressButtons(/Night Owls/)],
      Member: [pressButtons(/^Sam/)],
      'Remove member': [pressButtons('teams.remove.title')],
      'Rotate code': [pressClose, pressButtons('teams.rotate.title')],
      Leave: [pressClose, pressButtons('teams.leave.title')],
      'Weekly report': [pressClose, pressButtons('teams.report.title')],
      '50 members': [goBack, goBack, pressButtons(/Weekend Open Source/)],
    },
  },
];
