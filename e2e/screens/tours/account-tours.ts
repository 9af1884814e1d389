import { SIGN_IN_CODE } from '@/dev/in-memory-server/user-handlers';

import {
  fillField,
  goBack,
  linkComputer,
  pressButtons,
  pressClose,
  selectOption,
  setPurchaseBehavior,
  updateUser,
  waitForText,
} from '../steps';
import type { Tour } from './tour';

export const ACCOUNT_TOURS: Tour[] = [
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
];
