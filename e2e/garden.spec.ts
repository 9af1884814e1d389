import { expect, test } from '@playwright/test';

import { openApp, pressButton } from './support/app';
import { TestUser } from './support/server';

test("a commit makes a new user's slime plant within 5 seconds", async ({ page }) => {
  const user = await TestUser.create();
  await openApp(page, user);
  await page.getByRole('button', { name: /^0 energy today/ }).waitFor();

  await user.ingestEvents({ kind: 'commit' });

  // The planting lasts a second, so the page is checked on every frame.
  await page.waitForFunction(
    () => document.querySelector('[aria-label^="Your slime: Planting"]'),
    undefined,
    { timeout: 5000 },
  );
  await expect(page.getByRole('button', { name: /^(Tulip|Daisy|Strawberry), / })).toHaveCount(3);
});

test('the focus is kept after a restart', async ({ page }) => {
  await openApp(page, await TestUser.create());
  await page.getByRole('radio', { name: 'Harvest' }).click();
  await page.getByText('Harvesting seeds now comes first').waitFor();

  await page.goto('/');

  await expect(page.getByRole('radio', { name: 'Harvest' })).toBeChecked();
});

test('a bench moves to the tapped plot', async ({ page }) => {
  const user = await TestUser.create();
  await user.callApi('PUT /garden/plots/0/item', { itemId: 'decor_bench' });
  await openApp(page, user);
  await pressButton(page, 'Bench, plot 1');
  await pressButton(page, 'Move');

  await pressButton(page, 'Empty plot, plot 4');

  await expect(page.getByRole('button', { name: /^Bench, / })).toHaveAccessibleName(
    'Bench, plot 4',
  );
});
