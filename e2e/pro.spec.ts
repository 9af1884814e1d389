import { expect, test } from '@playwright/test';

import { openApp, pressButton, runDevAction } from './support/app';
import { callServer, TestUser } from './support/server';

test('a Pro hat is unequipped and locked when the subscription expires', async ({ page }) => {
  const user = await TestUser.create();
  const getHat = async () => (await user.callApi('GET /me')).slime.hat;
  await openApp(page, user);
  await pressButton(page, /^Wardrobe/);
  await pressButton(page, 'See plans');
  await pressButton(page, 'Subscribe to Pro');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Crown, Pro');
  await expect.poll(getHat).toBe('hat_crown');

  await runDevAction(page, 'Expire Pro');

  await expect(page.getByRole('button', { name: 'Crown, Locked, Pro' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Your slime/ })).not.toHaveAccessibleName(/Crown/);
  expect(await getHat()).toBeUndefined();
});

test('a purchase that completed with the app closed grants Pro on start', async ({ page }) => {
  const user = await TestUser.create();
  await callServer('POST /dev/purchases', {
    body: { userId: user.id, planId: 'mossbit_pro_monthly' },
  });

  await openApp(page, user);

  await pressButton(page, 'Settings');
  await pressButton(page, /^Mossbit Pro/);
  await expect(page.getByText('Monthly plan')).toBeVisible();
});
