import { hostname } from 'node:os';

import { expect, test as baseTest } from '@playwright/test';

import { getTab, pressButton, runDevAction } from './support/app';
import { TestComputer } from './support/computer';
import { createEmail, getSignInCode } from './support/server';

const MAX_DEVICE_NAME_LENGTH = 60;

const test = baseTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  computer: async ({}, provideFixture) => {
    const computer = new TestComputer();
    await provideFixture(computer);
    computer.removeHomeDirectory();
  },
});

async function createAccount(page) {
  const email = createEmail();
  await page.goto('/');
  await page.getByLabel('Email', { exact: true }).fill(email);
  await pressButton(page, 'Email me a code');
  await expect.poll(() => getSignInCode(email)).toBeDefined();
  await page.getByLabel('6-digit code').fill(await getSignInCode(email));
  await page.getByLabel('Your name').fill('Robin');
  await pressButton(page, 'Continue');
}

test('the one-line command and a first edit lead to the garden', async ({ page, computer }) => {
  await createAccount(page);
  computer.runCommand(await page.getByText(/^curl /).innerText());
  await expect(page.getByText(/^Linked to /)).toBeVisible();

  computer.reportEdit();

  await expect(getTab(page, 'Garden')).toBeVisible();
  await pressButton(page, 'Settings');
  await expect(page.getByRole('button', { name: 'Last seen' })).toContainText(
    hostname().split('.')[0].slice(0, MAX_DEVICE_NAME_LENGTH),
  );
});

test('skipping the hook opens an empty garden with the install card', async ({ page }) => {
  await createAccount(page);

  await pressButton(page, 'Skip for now');

  await expect(page.getByRole('button', { name: 'Link your computer' })).toBeVisible();
});

test('a test login stays signed in after a restart', async ({ page }) => {
  await page.goto('/');
  await runDevAction(page, 'casual@mossbit.test');
  await getTab(page, 'Garden').waitFor();

  await page.goto('/');

  await expect(getTab(page, 'Garden')).toBeVisible();
});
