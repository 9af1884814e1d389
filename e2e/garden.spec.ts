import { expect, test } from '@playwright/test';

import { openApp, pressButton } from './support/app';
import { TestUser } from './support/server';
import { NOON_TIME_ZONE } from './support/time-zone';

test.use({ timezoneId: NOON_TIME_ZONE });

/** Records the slime's label on each change of the page, because polling can miss a short action. */
function recordSlimeLabels(page) {
  return page.evaluateHandle(() => {
    const labels = [];
    new MutationObserver(() => {
      labels.push(document.querySelector('[aria-label^="Your slime"]')?.ariaLabel);
    }).observe(document.body, { subtree: true, attributeFilter: ['aria-label'] });
    return labels;
  });
}

test("a commit makes a new user's slime plant", async ({ page }) => {
  const user = await TestUser.create();
  await openApp(page, user);
  await page.getByRole('button', { name: /^0 energy today/ }).waitFor();
  const slimeLabels = await recordSlimeLabels(page);

  await user.ingestEvents({ kind: 'commit' });

  await expect
    .poll(() => slimeLabels.jsonValue())
    .toContainEqual(expect.stringMatching(/^Your slime: Planting/));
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
