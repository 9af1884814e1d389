import { expect, test } from '@playwright/test';

import { getTab, openApp, pressButton } from './support/app';
import { TestUser } from './support/server';
import { NOON_TIME_ZONE } from './support/time-zone';

test.use({ timezoneId: NOON_TIME_ZONE });

async function openTeams(page, user) {
  await openApp(page, user);
  await getTab(page, 'Teams').click();
}

async function createTeamOfTwo() {
  const [owner, member] = [await TestUser.create('Ada'), await TestUser.create('Bao')];
  const team = await owner.callApi('POST /teams', { name: 'Moss Lab' });
  await member.callApi('POST /teams/join', { code: team.inviteCode });
  return { owner, member, team };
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

test('a second nudge to a teammate who has been idle for 30 hours is refused', async ({ page }) => {
  const { owner, member } = await createTeamOfTwo();
  await member.ingestEvents({ kind: 'prompt', at: new Date(Date.now() - 30 * 3_600_000) });
  await openTeams(page, owner);
  await pressButton(page, /Moss Lab/);
  await pressButton(page, 'Nudge Bao');
  await expect(page.getByText('You nudged Bao')).toBeVisible();

  await pressButton(page, 'Nudge Bao');

  await expect(page.getByText('Already nudged today')).toBeVisible();
  expect((await member.callApi('GET /inbox')).messages).toMatchObject([{ kind: 'nudge' }]);
});

test('a removed member cannot rejoin once the owner has rotated the code', async ({ page }) => {
  const { owner, member, team } = await createTeamOfTwo();
  await openTeams(page, owner);
  await pressButton(page, /Moss Lab/);

  await pressButton(page, /^Bao/);
  await pressButton(page, 'Remove from team');
  await pressButton(page, 'Remove');
  await pressButton(page, 'Get a new code');

  await expect(page.getByText(/^The new code is/)).toBeVisible();
  await expect(member.callApi('POST /teams/join', { code: team.inviteCode })).rejects.toThrow(
    'invalid_invite_code',
  );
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
    /Claude Code.*Portugal/,
  );
});
