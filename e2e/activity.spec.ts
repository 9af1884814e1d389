import { expect, test } from '@playwright/test';
import { PNG } from 'pngjs';

import { SERVER_URL } from './support/addresses';
import { getTab, openApp, pressButton, runDevAction } from './support/app';
import { TestUser } from './support/server';
import { NOON_TIME_ZONE } from './support/time-zone';

test.use({ timezoneId: NOON_TIME_ZONE });

/** Opens a tab as a new user who has one active session and one minute of coding. */
async function openTabAfterCoding(page, tabName) {
  const user = await TestUser.create();
  await user.ingestEvents({ kind: 'edit', language: 'Go', files: 1 });
  await openApp(page, user);
  await getTab(page, tabName).click();
  return user;
}

async function allowAlerts(page) {
  const registration = page.waitForResponse('**/push-tokens');
  await pressButton(page, /Turn on alerts/);
  await registration;
}

function getSessionList(page) {
  return page.getByRole('group', { name: 'Agent sessions' });
}

function getLanguageList(page) {
  return page.getByRole('group', { name: 'Languages' });
}

test('a waiting event sends a push and changes the chip', async ({ page }) => {
  const user = await openTabAfterCoding(page, 'Activity');
  await allowAlerts(page);

  await user.ingestEvents({ kind: 'waiting' });

  await expect(
    page.getByRole('button', { name: /^Notification: Claude Code.*shop/ }),
  ).toBeVisible();
  await expect(getSessionList(page)).toContainText('Waiting');
});

test('tapping the push opens its session', async ({ page }) => {
  const user = await openTabAfterCoding(page, 'Activity');
  await allowAlerts(page);
  await getTab(page, 'Forest').click();
  await user.ingestEvents({ kind: 'waiting' });

  await pressButton(page, /^Notification:/);

  await expect(page.getByText('Needs your approval or answer on laptop')).toBeInViewport();
});

test('airplane mode shows cached stats under the offline banner', async ({ page }) => {
  await openTabAfterCoding(page, 'Activity');
  await getLanguageList(page).waitFor();

  await runDevAction(page, 'Go offline');

  await expect(page.getByRole('alert')).toContainText('You’re offline');
  await expect(getLanguageList(page)).toContainText('Go');
});

test('cached stats survive a restart while the server is unreachable', async ({ page }) => {
  await openTabAfterCoding(page, 'Activity');
  await page.waitForFunction(() => localStorage.getItem('query-cache')?.includes('bestStreak'));
  await page.route(`${SERVER_URL}/**`, (route) => route.abort());

  await page.goto('/');
  await getTab(page, 'Activity').click();

  await expect(page.getByRole('alert')).toContainText(/You’re offline|Can’t reach Mossbit/);
  await expect(getLanguageList(page)).toContainText('Go');
});

test("Share on Forest opens the sheet with this month's card", async ({ page }) => {
  await openTabAfterCoding(page, 'Forest');
  const month = new Date().toLocaleDateString('en', {
    year: 'numeric',
    month: 'long',
    timeZone: NOON_TIME_ZONE,
  });

  await pressButton(page, 'Share');

  const dataUri = await page.getByRole('dialog').locator('img').getAttribute('src');
  const { width, height } = PNG.sync.read(Buffer.from(dataUri!.split(',')[1], 'base64'));
  expect({ width, height }).toEqual({ width: 360, height: 450 });
  await expect(page.getByTestId('share-card')).toContainText(`${month}1 tree`);
});
