import { expect, test } from '@playwright/test';

import { openApp, pressButton } from './support/app';
import { TestUser } from './support/server';

test('a first commit unlocks the cap, which the slime can then wear', async ({ page }) => {
  const user = await TestUser.create();
  await openApp(page, user);

  await user.ingestEvents({ kind: 'commit' });
  await pressButton(page, /unlocked! Cap/);
  await pressButton(page, 'Cap, New, First commit');

  await expect.poll(async () => (await user.callApi('GET /me')).slime.hat).toBe('hat_cap');
});

test('the bench chosen in Decor stands on the tapped plot', async ({ page }) => {
  await openApp(page, await TestUser.create());
  await pressButton(page, 'Decor');

  await pressButton(page, 'Bench, Starter');
  await pressButton(page, 'Place in garden');
  await pressButton(page, 'Empty plot, plot 2');

  await expect(page.getByRole('button', { name: 'Bench, plot 2' })).toBeVisible();
});
