import { act, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '@/dev/testing/actions';
import { createTestContext, renderScreen } from '@/dev/testing/render-app';

it('still lists messages as new after marking them as read', async () => {
  const { server } = renderScreen('Inbox');

  await waitFor(() => expect(server.getRequestBodies('POST /inbox/read')).toHaveLength(1));
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(screen.root).toHaveTextContent(/New민서 sent.*Amara sent.*EarlierSam sent/);
});

it('clears the unread count once it has been opened', async () => {
  renderScreen('Teams');

  await pressButton('Inbox, 2 unread');
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Inbox' })).toBeVisible();
});

it("shows a sender's repeated kudos as one row", async () => {
  renderScreen('Inbox');

  expect(await screen.findByText('Sam sent you 3 kudos')).toBeVisible();
});

it('sends kudos back', async () => {
  const { server } = renderScreen('Inbox');

  await pressButton('Send kudos to Sam');

  expect(server.getRequestBodies('POST /teams/{id}/kudos')).toMatchObject([
    { toUserId: 'coder-2' },
  ]);
});

it('offers no reply in a team that the user has left', async () => {
  const handlers = { 'GET /teams': () => ({ teams: [], teamLimit: 5, canAddTeam: true }) };
  renderScreen('Inbox', createTestContext({ handlers }));

  await screen.findByText('Sam sent you 3 kudos');

  expect(screen.queryByLabelText('Send kudos to Sam')).toBeNull();
});

it('blocks a sender', async () => {
  renderScreen('Inbox');

  await pressButton(/^Sam sent you/);
  await pressButton('Block');
  await pressButton('Block');

  expect(await screen.findByText('Blocked Sam')).toBeVisible();
});
