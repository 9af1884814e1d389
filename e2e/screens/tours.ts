import type { Scenario } from '@/dev/in-memory-server/in-memory-server';
import { SIGN_IN_CODE } from '@/dev/in-memory-server/user-handlers';

import {
  fillField,
  goBack,
  goOffline,
  linkComputer,
  openTab,
  pressButtons,
  pressClose,
  pressTree,
  selectOption,
  setPurchaseBehavior,
  showGarden,
  unlockItems,
  updateUser,
  waitForError,
  waitForText,
  type Step,
} from './steps';

/** One start of the app. Each state's steps continue from the state before it. */
interface Tour {
  name: string;
  scenario: Scenario;
  /** True when the states differ only in their pictures, which axe does not check. */
  isVisualOnly?: boolean;
  states: Record<string, Step[]>;
}

const AWAY_SUMMARY = {
  elapsedSeconds: 8 * 3600,
  energyEarned: 378,
  energySpent: 358,
  actionCounts: { plant: 4, water: 127, prune: 3, harvest: 6, build: 3 },
  previousSproutLevel: 3,
};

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

export const TOURS: Tour[] = [
  {
    name: 'onboarding',
    scenario: 'empty',
    states: {
      'Sign in': [
        pressButtons('common.settings', 'common.signOut', 'common.signOut'),
        waitForText('auth.sendCode'),
      ],
      'No email': [pressButtons('auth.sendCode')],
      Code: [
        fillField('auth.emailLabel', 'robin@example.com'),
        pressButtons('auth.sendCode'),
        waitForText('auth.codeTitle'),
      ],
      'Wrong code': [
        fillField('auth.codeLabel', '000000'),
        waitForText('errors.invalid_sign_in_code'),
      ],
      Profile: [
        updateUser({ displayName: '' }),
        fillField('auth.codeLabel', SIGN_IN_CODE),
        waitForText('onboarding.profileTitle'),
      ],
      'No name': [selectOption('items.colors.pink'), pressButtons('common.continue')],
      Command: [
        fillField('onboarding.nameLabel', 'Robin'),
        pressButtons('common.continue'),
        waitForText('devices.copy'),
      ],
      Linked: [linkComputer, waitForText('devices.linked')],
    },
  },
  {
    name: 'garden',
    scenario: 'full',
    states: {
      Garden: [],
      Energy: [pressButtons('garden.energy.label')],
      Plant: [pressClose, pressButtons('items.plants.tulip')],
      Decor: [pressButtons('items.names.decor_bench')],
      'Remove decor': [pressButtons('garden.plot.remove')],
      'Move decor': [pressClose, pressButtons('garden.plot.move')],
      'Empty plot': [pressButtons('common.cancel', 'garden.plot.empty')],
      Slime: [pressButtons('garden.slime.title')],
      Agent: [pressButtons('garden.agent.label')],
      'New items': [pressClose, unlockItems],
      'Sprout level': [
        pressButtons('wardrobe.unlock.dismiss'),
        showGarden({ plantCount: 40, summary: AWAY_SUMMARY }),
      ],
      'Away summary': [pressClose],
    },
  },
  {
    name: 'seasons',
    scenario: 'full',
    isVisualOnly: true,
    states: {
      'Large garden': [showGarden({ plantCount: 98, weather: 'cloud' })],
      'Winter snow': [showGarden({ plantCount: 18, season: 'winter', weather: 'snow' })],
      'Autumn dusk': [showGarden({ plantCount: 18, season: 'autumn', time: '18:30' })],
      'Summer night': [showGarden({ plantCount: 18, season: 'summer', time: '22:00' })],
      'Rain at dawn': [showGarden({ plantCount: 6, weather: 'rain', time: '06:00' })],
    },
  },
  {
    name: 'wardrobe',
    scenario: 'full',
    states: {
      Hats: [pressButtons('garden.wardrobe')],
      'Locked item': [pressButtons('items.names.hat_wizard')],
      'Pro item': [pressButtons('items.names.hat_pirate')],
      Outfits: [pressClose, selectOption('wardrobe.types.outfit')],
      Colors: [pressButtons('items.slimeColor')],
      Decor: [goBack, pressButtons('garden.decor')],
      'Owned decor': [pressButtons('items.names.decor_fountain')],
      Seed: [selectOption('wardrobe.types.seed'), pressButtons('items.plants.sunflower')],
    },
  },
  {
    name: 'paywall',
    scenario: 'full',
    states: {
      Offers: [pressButtons('common.settings', 'settings.pro.title')],
      'Nothing to restore': [pressButtons('paywall.restore')],
      Failed: [setPurchaseBehavior('fail'), pressButtons('paywall.subscribe')],
      Pending: [setPurchaseBehavior('defer'), pressButtons('paywall.subscribe')],
      Welcome: [updateUser({ isPro: true }), waitForText('paywall.welcome.title')],
      Subscriber: [pressClose, pressButtons('settings.pro.title')],
    },
  },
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
  {
    name: 'settings',
    scenario: 'full',
    states: {
      Settings: [pressButtons('common.settings')],
      Name: [pressButtons('settings.profile.editName')],
      Computer: [pressClose, pressButtons(/MacBook Pro/)],
      Revoke: [pressButtons('devices.revoke')],
      'Link a computer': [pressClose, pressButtons('devices.add'), selectOption(/Windows/)],
      Country: [goBack, pressButtons('settings.country.title')],
      'Blocked users': [goBack, pressButtons('settings.blocked.title')],
      'Your data': [goBack, pressButtons('settings.data.title')],
      'Sign out': [goBack, pressButtons('common.signOut')],
      'Delete account': [pressClose, pressButtons('settings.delete.title')],
      'Confirm deletion': [pressButtons('settings.delete.action')],
    },
  },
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
