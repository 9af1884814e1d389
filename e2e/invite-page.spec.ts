import { expect, test } from '@playwright/test';

import { SERVER_URL } from './support/addresses';
import { TestUser } from './support/server';

test("a team's invite page shows the code and links to the app", async ({ page }) => {
  const owner = await TestUser.create();
  const { inviteCode, inviteUrl } = await owner.callApi('POST /teams', { name: 'Moss Lab' });

  await page.goto(inviteUrl);

  await expect(page.getByText(inviteCode)).toBeVisible();
  await expect(page.getByRole('link', { name: 'Open in Mossbit' })).toHaveAttribute(
    'href',
    `mossbit://join/${inviteCode}`,
  );
});

test('the invite page links to both stores', async ({ page }) => {
  await page.goto(`${SERVER_URL}/join#H4TK9WQE`);
  await expect(page.getByText('H4TK9WQE')).toBeVisible();

  await expect(page.getByRole('link', { name: 'App Store' })).toHaveAttribute(
    'href',
    'https://apps.apple.com/app/id0000000000',
  );
  await expect(page.getByRole('link', { name: 'Google Play' })).toHaveAttribute(
    'href',
    'https://play.google.com/store/apps/details?id=app.mossbit',
  );
});

test.describe('without JavaScript', () => {
  test.use({ javaScriptEnabled: false });

  test('the invite page says where the code is, and offers the app', async ({ page }) => {
    await page.goto(`${SERVER_URL}/join#H4TK9WQE`);

    await expect(page.getByRole('main')).toContainText('Copy the 8 characters after the #', {
      useInnerText: true,
    });
    await expect(page.getByRole('link', { name: 'App Store' })).toBeVisible();
  });
});

test('no request of the invite page holds the code', async ({ page }) => {
  const requests = [];
  page.on('request', (request) => requests.push([request.url(), request.headers()]));

  await page.goto(`${SERVER_URL}/join#H4TK9WQE`);

  await expect(page.getByText('H4TK9WQE')).toBeVisible();
  expect(JSON.stringify(requests)).not.toContain('H4TK9WQE');
});

test('the invite page keeps a lowercase code across a change of language', async ({ page }) => {
  await page.goto(`${SERVER_URL}/join#h4tk9wqe`);

  await page.getByRole('link', { name: '한국어' }).click();

  await expect(page.getByRole('link', { name: 'Mossbit에서 열기' })).toBeVisible();
  await expect(page.getByText('H4TK9WQE', { exact: true })).toBeVisible();
});

for (const fragment of ['', 'H4TK9WQ', 'H4TK9WQE/settings', 'H4TK9WQ0']) {
  test(`the invite page refuses the code "${fragment}"`, async ({ page }) => {
    await page.goto(`${SERVER_URL}/join#${fragment}`);

    await expect(page.getByText('We couldn’t read the code in this link.')).toBeVisible();
    await expect(page.getByText('Open in Mossbit')).toBeHidden();
  });
}
