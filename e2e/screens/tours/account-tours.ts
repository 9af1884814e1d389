import { SIGN_IN_CODE } from '@/dev/in-memory-server/user-handlers';

import {
  failRoute,
  fillField,
  goBack,
  openTab,
  pressButtons,
  pressClose,
  restoreRoutes,
  selectOption,
  updateUser,
  waitForText,
} from '../steps';

import {
  advanceMinutes,
  denyAlerts,
  linkComputer,
  purchasePro,
  reachTeamLimit,
  replaceSubscription,
  reportFirstEvent,
  searchCountries,
  waitForPrices,
} from './account-steps';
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
      'Email not sent': [
        failRoute('POST /auth/request', 503, 'mail_unavailable'),
        fillField('auth.emailLabel', 'robin@example.com'),
        pressButtons('auth.sendCode'),
        waitForText('errors.mail_unavailable'),
      ],
      Code: [
        restoreRoutes('POST /auth/request'),
        pressButtons('auth.sendCode'),
        fillField('auth.codeLabel', '074'),
      ],
      'Wrong code': [
        fillField('auth.codeLabel', '074548'),
        waitForText('errors.invalid_sign_in_code'),
      ],
      'Code resent': [pressButtons('auth.resendCode'), waitForText('auth.codeResent')],
      Profile: [
        advanceMinutes(1),
        updateUser({ displayName: '' }),
        fillField('auth.codeLabel', SIGN_IN_CODE),
        waitForText('onboarding.profileTitle'),
      ],
      'No name': [selectOption('items.colors.pink'), pressButtons('common.continue')],
      Command: [
        fillField('common.displayName.label', 'Robin'),
        pressButtons('common.continue'),
        waitForText('devices.copy'),
      ],
      Linked: [linkComputer],
      'First prompt help': [advanceMinutes(1), waitForText('devices.helpTitle')],
      'Before the first prompt': [
        pressButtons('onboarding.openGarden'),
        waitForText('devices.firstEventTitle'),
      ],
      'Help sheet': [pressButtons('devices.firstEventTitle')],
    },
  },
  {
    name: 'computers',
    scenario: 'empty',
    states: {
      'Computer limit': [
        failRoute('POST /devices/pairing', 409, 'device_limit_reached'),
        pressButtons('common.settings', 'devices.add'),
        waitForText('errors.device_limit_reached'),
      ],
      'Pairing help': [
        restoreRoutes('POST /devices/pairing'),
        goBack,
        pressButtons('devices.add'),
        selectOption(/Windows/),
        waitForText('devices.copy'),
        advanceMinutes(1),
        waitForText('devices.helpTitle'),
      ],
      Expired: [advanceMinutes(15), waitForText('devices.expired')],
      Reporting: [linkComputer, reportFirstEvent],
      Computer: [pressButtons('common.done', /MacBook Pro/)],
      Rename: [pressButtons('devices.rename')],
      Revoke: [pressClose, pressButtons(/MacBook Pro/, 'devices.revoke')],
    },
  },
  {
    name: 'settings',
    scenario: 'full',
    states: {
      Settings: [pressButtons('common.settings'), waitForText(/MacBook Pro/)],
      'Alerts denied': [denyAlerts],
      Name: [pressButtons('settings.profile.editName')],
      'Second computer': [
        pressClose,
        pressButtons('devices.add'),
        waitForText('devices.copy'),
        linkComputer,
      ],
      'No country': [goBack, pressButtons('settings.country.title'), searchCountries('zz')],
      Country: [searchCountries('')],
      'Blocked users': [goBack, pressButtons('settings.blocked.title')],
      'Your data': [goBack, pressButtons('settings.data.title')],
      'Sign out': [goBack, pressButtons('common.signOut')],
      'Delete account': [pressClose, pressButtons('settings.delete.title')],
      'Delete with Pro': [updateUser({ isPro: true }), waitForText('settings.delete.billingTitle')],
      'Confirm deletion': [pressButtons('settings.delete.action')],
    },
  },
  {
    name: 'paywall',
    scenario: 'full',
    states: {
      Offers: [pressButtons('common.settings', 'settings.pro.title'), waitForPrices],
      Failed: [purchasePro('fail', 'paywall.notices.failed')],
      Unverified: [
        failRoute('POST /subscription'),
        purchasePro('succeed', 'paywall.notices.unverified'),
      ],
      Welcome: [
        restoreRoutes('POST /subscription'),
        pressButtons('paywall.checkAgain'),
        waitForText('paywall.welcome.title'),
      ],
      'Other store': [
        pressClose,
        replaceSubscription({ platform: 'android', willRenew: false }),
        pressButtons('settings.pro.title'),
        waitForText('paywall.subscriber.otherStore'),
      ],
    },
  },
  {
    name: 'paywall-wordings',
    scenario: 'full',
    isVisualOnly: true,
    isFirstPageOnly: true,
    states: {
      'From an item': [
        pressButtons('garden.wardrobe', 'items.names.hat_pirate', 'wardrobe.unlockWithPro'),
        waitForPrices,
      ],
      'From the team limit': [
        pressClose,
        goBack,
        reachTeamLimit,
        openTab('teams'),
        pressButtons('teams.limit.title'),
        waitForPrices,
      ],
      'From a watermark': [
        pressClose,
        openTab('activity'),
        pressButtons('recap.title', 'recap.watermarkTitle'),
        waitForPrices,
      ],
      'From a locked day': [
        pressClose,
        goBack,
        openTab('forest'),
        pressButtons('forest.previousMonth', 'activity.locked.unlockDays_other'),
        waitForPrices,
      ],
      Canceled: [purchasePro('cancel', 'paywall.notices.canceled')],
      'Restore canceled': [
        pressButtons('paywall.restore'),
        waitForText('paywall.notices.restoreCanceled'),
      ],
      Pending: [purchasePro('defer', 'paywall.notices.pending')],
      'Nothing to restore': [
        pressButtons('paywall.restore'),
        waitForText('paywall.notices.nothingToRestore'),
      ],
      'Another account': [
        failRoute('POST /subscription', 409, 'purchase_claimed'),
        purchasePro('succeed', 'errors.purchase_claimed'),
      ],
      'Expired purchase': [
        restoreRoutes('POST /subscription'),
        replaceSubscription({ isPro: false }),
        pressButtons('paywall.restore'),
        waitForText('paywall.notices.expired'),
      ],
    },
  },
];
