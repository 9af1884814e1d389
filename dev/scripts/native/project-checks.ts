import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { readFileSync, rmSync } from 'node:fs';
import { after, before, describe, it } from 'node:test';

import { localeValues } from '@/packages/api/types';

import { describeTarget, type TargetDescription } from './xcode-targets';

const API_HOST = 'api.mossbit.example';
/** These take precedence over `.env`. */
const RELEASE_SETTINGS = {
  EXPO_PUBLIC_API_URL: `https://${API_HOST}`,
  APPLE_TEAM_ID: 'ABCDE12345',
};
const APP_GROUP_ENTITLEMENT = ['com.apple.security.application-groups', 'group.app.mossbit'];

const EXPECTED_TARGETS: Record<string, TargetDescription> = {
  Mossbit: {
    bundleId: 'app.mossbit',
    sourceDirectories: ['_shared'],
    embeddedProducts: [
      'MossbitWatch.app in Embed Watch Content',
      'MossbitWidget.appex in Embed Foundation Extensions',
    ],
    entitlements: [
      'aps-environment',
      'development',
      'com.apple.developer.associated-domains',
      `applinks:${API_HOST}`,
      'com.apple.developer.usernotifications.time-sensitive',
      ...APP_GROUP_ENTITLEMENT,
    ],
  },
  MossbitWidget: {
    bundleId: 'app.mossbit.widget',
    sourceDirectories: ['_shared', 'widget'],
    embeddedProducts: [],
    entitlements: APP_GROUP_ENTITLEMENT,
  },
  MossbitWatch: {
    bundleId: 'app.mossbit.watch',
    sourceDirectories: ['_shared', 'watch'],
    embeddedProducts: ['MossbitWatchWidget.appex in Embed Foundation Extensions'],
    entitlements: APP_GROUP_ENTITLEMENT,
  },
  MossbitWatchWidget: {
    bundleId: 'app.mossbit.watch.widget',
    sourceDirectories: ['_shared', 'watch-widget'],
    embeddedProducts: [],
    entitlements: APP_GROUP_ENTITLEMENT,
  },
};

function runCommand(command: string): string {
  return execSync(command, {
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, ...RELEASE_SETTINGS },
  });
}

function readAndroidFile(path: string): string {
  return readFileSync(`android/app/src/main/${path}`, 'utf8');
}

describe('expo prebuild', () => {
  const initialGitStatus = runCommand('git status --porcelain');

  before(() => runCommand('npx expo prebuild --no-install'));
  // Otherwise the next device build would reuse the projects with RELEASE_SETTINGS.
  after(() => {
    for (const directory of ['ios', 'android']) rmSync(directory, { recursive: true, force: true });
  });

  it('changes nothing that Git tracks', () => {
    assert.equal(runCommand('git status --porcelain'), initialGitStatus);
  });

  for (const [name, expected] of Object.entries(EXPECTED_TARGETS)) {
    it(`configures the Xcode target ${name}`, () => {
      assert.deepEqual(describeTarget(name), expected);
    });
  }

  it('permits the background refresh on iOS', () => {
    const infoPlist = readFileSync('ios/Mossbit/Info.plist', 'utf8');

    assert.match(infoPlist, /<string>processing</);
    assert.match(infoPlist, /<key>BGTaskSchedulerPermittedIdentifiers</);
  });

  it('verifies invite links on Android', () => {
    const manifest = readAndroidFile('AndroidManifest.xml');

    assert.match(manifest, /<intent-filter android:autoVerify="true"/);
    assert.ok(manifest.includes(`"https" android:host="${API_HOST}" android:path="/join"`));
  });

  it('declares the Android widget, which redraws every 30 minutes', () => {
    assert.match(
      readAndroidFile('AndroidManifest.xml'),
      /<receiver android:name="\.widget\.Summary"/,
    );
    assert.match(
      readAndroidFile('res/xml/widgetprovider_summary.xml'),
      /updatePeriodMillis="1800000"/,
    );
  });

  for (const locale of localeValues) {
    const directory = locale === 'en' ? 'values' : `values-b+${locale}`;
    it(`names the Android widget in ${directory}`, () => {
      assert.match(readAndroidFile(`res/${directory}/strings.xml`), /name="widget_name"/);
    });
  }
});

describe('autolinking', () => {
  it('finds both local modules for iOS', () => {
    const modules = runCommand('npx expo-modules-autolinking resolve --platform apple --json');

    assert.match(modules, /"StoreBillingModule"/);
    assert.match(modules, /"WatchContextModule"/);
  });

  it('finds the billing module for Android', () => {
    const modules = runCommand('npx expo-modules-autolinking resolve --platform android --json');

    assert.match(modules, /"app\.mossbit\.storebilling\.StoreBillingModule"/);
  });
});
