import { act, screen } from '@testing-library/react-native';

import { pressButton } from '@/dev/testing/actions';
import { renderScreen } from '@/dev/testing/render-app';

const OWNED_TEAM = { teamId: 'team-0' };
const JOINED_TEAM = { teamId: 'team-1' };

it("shows a member's minutes, streak and last-active time", async () => {
  renderScreen('TeamDetail', undefined, OWNED_TEAM);

  expect(await screen.findByText('2h 5m')).toBeVisible();
  expect(screen.getByLabelText('8-day streak')).toBeVisible();
  expect(screen.getByText('40 min ago')).toBeVisible();
});

it('shows nobody as coding now while offline', async () => {
  const { services } = renderScreen('TeamDetail', undefined, OWNED_TEAM);
  await screen.findAllByText('Coding now');

  await act(async () => services.connectivity.setOnline(false));

  expect(screen.queryByText('Coding now')).toBeNull();
});

it('shares the invite as text with a web link', async () => {
  const { services } = renderScreen('TeamDetail', undefined, OWNED_TEAM);

  await pressButton('Invite');

  expect(services.sharing.sharedContents).toMatchObject([
    { kind: 'text', content: expect.stringContaining('https://mossbit.example/join#H4TK9WQE') },
  ]);
});

it('lets the owner rotate the invite code', async () => {
  renderScreen('TeamDetail', undefined, OWNED_TEAM);

  await pressButton('Team options');
  await pressButton('Change invite code');
  await pressButton('Get a new code');

  expect(await screen.findByText('X9PL3DUS')).toBeVisible();
});

it('offers to rotate the code after removing a member', async () => {
  renderScreen('TeamDetail', undefined, OWNED_TEAM);

  await pressButton(/^Sam/);
  await pressButton('Remove from team');
  await pressButton('Remove');
  await pressButton('Get a new code');

  expect(await screen.findByText('The new code is X9PL3DUS')).toBeVisible();
  expect(screen.queryByText('Sam')).toBeNull();
});

it('lets only the owner remove a member', async () => {
  renderScreen('TeamDetail', undefined, JOINED_TEAM);

  await pressButton(/^Lucas/);

  expect(screen.getByRole('button', { name: 'Block' })).toBeVisible();
  expect(screen.queryByText('Remove from team')).toBeNull();
});

it('lets only the owner rotate the invite code', async () => {
  renderScreen('TeamDetail', undefined, JOINED_TEAM);

  await pressButton('Team options');

  expect(screen.getByText('R7NC2VXA')).toBeVisible();
  expect(screen.queryByText('Change invite code')).toBeNull();
});

it('does not offer to block a member who is already blocked', async () => {
  renderScreen('TeamDetail', undefined, OWNED_TEAM);
  await pressButton(/^Sam/);
  await pressButton('Block');
  await pressButton('Block');
  await screen.findByText('Blocked Sam');

  await pressButton(/^Sam/);

  expect(screen.getByRole('button', { name: 'Report' })).toBeVisible();
  expect(screen.queryByText('Block')).toBeNull();
});

it('returns to a list without the team after leaving', async () => {
  renderScreen('Teams');
  await pressButton(/Night Owls/);

  await pressButton('Team options');
  await pressButton('Leave team');
  await pressButton('Leave');

  expect(await screen.findByText('2 of 5 teams')).toBeVisible();
  expect(screen.queryByText('Night Owls')).toBeNull();
});

it('hides the cached team from a member who has been removed', async () => {
  const { server } = renderScreen('TeamDetail', undefined, JOINED_TEAM);
  await screen.findByText('Lucas');
  server.failRoute('GET /teams/{id}', 404, 'not_found');

  await act(async () =>
    server.realtime.emitServerEvent('resource:change', { resources: ['teams'] }),
  );

  expect(await screen.findByText('You’re no longer in this team')).toBeVisible();
  expect(screen.queryByText('Lucas')).toBeNull();
});
