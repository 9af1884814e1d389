import { screen } from '@testing-library/react-native';
import { clearInitialURL, getLinkingURL } from 'expo-linking';

import { fillField, pressButton } from '@/dev/testing/actions';
import { createTestContext, renderApp, renderScreen } from '@/dev/testing/render-app';

it('opens a created team with its invite code', async () => {
  renderScreen('Teams', createTestContext({ scenario: 'empty' }));

  await pressButton('Create a team');
  await fillField('Team name', 'Moss Lab');
  await pressButton('Create team');

  expect(await screen.findByRole('heading', { name: 'Moss Lab' })).toBeVisible();
  expect(screen.getByText('Q2JV7ELC')).toBeVisible();
});

it('lists a created team after going back', async () => {
  renderScreen('Teams', createTestContext({ scenario: 'empty' }));
  await pressButton('Create a team');
  await fillField('Team name', 'Moss Lab');
  await pressButton('Create team');
  await screen.findByText('Q2JV7ELC');

  await pressButton('Back');

  expect(await screen.findByRole('button', { name: /Moss Lab/ })).toBeVisible();
});

it.each([
  ['a lowercase code', 'm5gw6tyf'],
  [
    'a pasted invite',
    'Join my team “Early Birds” on Mossbit! https://mossbit.example/join#M5GW6TYF Or enter',
  ],
])('lists the user in the team that they join with %s', async (_input, text) => {
  renderScreen('JoinTeam');

  await fillField('Invite code', text);
  await pressButton('Join team');

  expect(await screen.findByRole('heading', { name: 'Early Birds' })).toBeVisible();
  expect(screen.getByText('Robin')).toBeVisible();
});

it('keeps an unknown code and shows why it was refused', async () => {
  renderScreen('JoinTeam');

  await fillField('Invite code', 'ABCD2345');
  await pressButton('Join team');

  expect(await screen.findByText(/No team has that code/)).toBeVisible();
  expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('ABCD2345');
});

it('fills in the code of an invite link', async () => {
  jest.mocked(getLinkingURL).mockReturnValueOnce('mossbit://join/M5GW6TYF');

  renderApp();

  expect(await screen.findByLabelText('Invite code')).toHaveDisplayValue('M5GW6TYF');
});

it('clears an invite link once it has opened the form', async () => {
  jest.mocked(getLinkingURL).mockReturnValueOnce('mossbit://join/M5GW6TYF');
  jest.mocked(clearInitialURL).mockClear();

  renderApp();
  await screen.findByLabelText('Invite code');

  expect(clearInitialURL).toHaveBeenCalledTimes(1);
});

it.each([
  [false, 'Add more teams with Pro'],
  [true, 'You’ve reached your team limit. Leave a team to add another.'],
])('explains the team limit when isPro is %s', async (isPro, expectedText) => {
  const context = createTestContext({ user: { isPro } });
  context.server.failRoute('POST /teams/join', 409, 'team_limit_reached');
  renderScreen('JoinTeam', context, { code: 'M5GW6TYF' });

  await pressButton('Join team');

  expect(await screen.findByText(expectedText)).toBeVisible();
});

it('offers Pro in place of Create and Join at the team limit', async () => {
  const context = createTestContext();
  const { handlers } = context.server;
  const listTeams = handlers['GET /teams'];
  handlers['GET /teams'] = (request) => ({ ...listTeams(request), canAddTeam: false });

  renderScreen('Teams', context);

  expect(await screen.findByText('Add more teams with Pro')).toBeVisible();
  expect(screen.queryByText(/^(Create|Join)$/)).toBeNull();
});
