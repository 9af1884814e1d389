import { expect, test } from '@playwright/test';

import { getTab, openApp, pressButton } from './support/app';
import { TestUser } from './support/server';

async function openTeams(page, user) {
  await openApp(page, user);
  await getTab(page, 'Teams').click();
}

async function createTeamOfTwo() {
  const [owner, member] = [await TestUser.create('Ada'), await TestUser.create('Bao')];
  const team = await owner.callApi('POST /teams', { name: 'Moss Lab' });
  await member.callApi('POST /teams/join', { code: team.inviteCode });
  return { owner, member };
}

test('a user who enters the code in lowercase is listed on both phones', async ({
  page,
  browser,
}) => {
  test.slow(true, 'It starts the app twice.');
  await openTeams(page, await TestUser.create('Ada'));
  await pressButton(page, 'Create a team');
  await page.getByLabel('Team name').fill('Moss Lab');
  await pressButton(page, 'Create team');
  const inviteCode = await page.getByText(/^[A-Z2-9]{8}$/).innerText();
  const memberContext = await browser.newContext();
  const memberPage = await memberContext.newPage();
  await openTeams(memberPage, await TestUser.create('Bao'));

  await pressButton(memberPage, 'Join a team');
  await memberPage.getByLabel('Invite code').fill(inviteCode.toLowerCase());
  await pressButton(memberPage, 'Join team');

  await expect(memberPage.getByText('Bao', { exact: true })).toBeVisible();
  await expect(page.getByText('Bao', { exact: true })).toBeVisible();
  await memberContext.close();
});

test('kudos that cannot reach the server arrives once after a restart', async ({ page }) => {
  const { owner, member } = await createTeamOfTwo();
  await page.route('**/kudos', (route) => route.abort());
  await openTeams(page, owner);
  await pressButton(page, /Moss Lab/);
  await pressButton(page, 'Send kudos to Bao');
  await expect(page.getByText('Kudos waiting to send')).toBeVisible();
  await page.waitForFunction(() => localStorage.getItem('query-cache')?.includes('team-message'));

  await page.goto('about:blank');
  await page.unroute('**/kudos');
  const replay = page.waitForResponse((response) => response.url().endsWith('/kudos'));
  await page.goto('/');
  await replay;

  const { messages } = await member.callApi('GET /inbox');
  expect(messages).toMatchObject([{ kind: 'kudos', fromDisplayName: 'Ada' }]);
});

test('a coder who starts a session appears in an open Live Feed', async ({ page }) => {
  const displayName = `Coder ${Date.now()}`;
  const coder = await TestUser.create(displayName);
  await coder.callApi('PATCH /me', { feedVisible: true, countryCode: 'PT' });
  await openTeams(page, await TestUser.create('Ada'));
  await pressButton(page, /Live Feed/);
  await expect(page.getByText('coding right now', { exact: true })).toBeVisible();

  await coder.ingestEvents({ kind: 'prompt' });

  await expect(page.getByRole('button', { name: displayName })).toContainText(
    'Claude Code · Portugal',
  );
});
