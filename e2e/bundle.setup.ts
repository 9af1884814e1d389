import { expect, test } from '@playwright/test';

const BUNDLE_TIMEOUT_MS = 600_000;

// Metro builds the bundle on the first request, which must not count against a flow's timeout.
test('the preview loads', async ({ page }) => {
  test.setTimeout(BUNDLE_TIMEOUT_MS);

  await expect(() => page.goto('/')).toPass();

  await expect(page.getByLabel('Email', { exact: true })).toBeVisible();
});
