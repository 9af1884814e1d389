import {
  failRoute,
  fillField,
  goBack,
  goOffline,
  openTab,
  pressButtons,
  pressClose,
  updateUser,
  waitForText,
} from '../steps';

import { endMembership, reachTeamLimit } from './team-steps';
import type { Tour } from './tour';

const showPreviousWeek = pressButtons('teams.report.previous');

export const TEAM_TOURS: Tour[] = [
  {
    name: 'teams',
    scenario: 'full',
    states: {
      Teams: [openTab('teams'), waitForText('teams.yourTeams')],
      'Unknown code': [
        pressButtons('teams.join.action'),
        fillField('teams.join.label', 'ZZZZ9999'),
        pressButtons('teams.join.submit'),
      ],
      'Team limit': [
        failRoute('POST /teams/join', 409, 'team_limit_reached'),
        pressButtons('teams.join.submit'),
        waitForText('teams.limit.title'),
      ],
      'Teams at the limit': [goBack, reachTeamLimit, waitForText('teams.limit.title')],
      Inbox: [pressButtons('teams.inbox.title')],
      Sender: [pressButtons(/Sam/)],
      'Live Feed': [
        pressClose,
        goBack,
        updateUser({ feedVisible: true }),
        pressButtons('feed.title'),
        waitForText(/^Robin$/),
      ],
      Coder: [pressButtons(/はると/)],
      Report: [pressButtons('feed.moderation.report')],
      Block: [pressButtons('common.cancel', 'feed.moderation.block')],
    },
  },
  {
    name: 'team-detail',
    scenario: 'full',
    states: {
      '50 members': [openTab('teams'), pressButtons(/Weekend Open Source/)],
      Team: [goBack, pressButtons(/Night Owls/)],
      'Weekly report': [pressButtons('teams.report.title')],
      'Last free week': [showPreviousWeek, showPreviousWeek, showPreviousWeek],
      Menu: [goBack, pressButtons('teams.detail.menu')],
      'Rotate code': [pressButtons('teams.rotate.title')],
      Leave: [pressButtons('teams.rotate.keep', 'teams.leave.title')],
      Member: [pressClose, pressButtons(/^Sam/)],
      'Remove member': [pressButtons('teams.remove.action')],
      'Member removed': [pressButtons('teams.remove.confirm'), waitForText('teams.rotate.keep')],
      'Rejected and queued': [
        pressClose,
        failRoute('POST /teams/{id}/nudges', 409, 'already_nudged'),
        pressButtons(/^(Nudge Noor|Noor 님 콕|Noorさんに声)/),
        goOffline,
        pressButtons('teams.kudos.action'),
      ],
    },
  },
  {
    name: 'new-team',
    scenario: 'empty',
    states: {
      Create: [openTab('teams'), pressButtons('teams.create.title')],
      'New team': [
        fillField('teams.create.label', 'Moss Lab'),
        pressButtons('teams.create.submit'),
        waitForText('teams.invite.share'),
      ],
      'Empty report': [pressButtons('teams.report.title')],
      'No longer a member': [goBack, endMembership, waitForText('teams.detail.removedTitle')],
    },
  },
];
