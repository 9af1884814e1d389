import { act, screen, waitFor } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';

import { HttpError } from '@/dev/in-memory-server/handler-types';
import { fillField, pressButton } from '@/dev/testing/actions';
import { createTestContext, renderApp, renderScreen } from '@/dev/testing/render-app';

const OWNED_TEAM = { teamId: 'team-0' };
const JOINED_TEAM = { teamId: 'team-1' };

describe('adding a team', () => {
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
    ['a pasted invite', 'Join my team “Early Birds” on Mossbit! mossbit://join/M5GW6TYF Or enter'],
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

  it.each([
    [false, 'Add more teams with Pro'],
    [true, 'You’ve reached your team limit. Leave a team to add another.'],
  ])('explains the team limit when isPro is %s', async (isPro, expectedText) => {
    const handlers = {
      'POST /teams/join': () => Promise.reject(new HttpError(409, 'team_limit_reached')),
    };
    renderScreen('JoinTeam', createTestContext({ handlers, user: { isPro } }), {
      code: 'M5GW6TYF',
    });

    await pressButton('Join team');

    expect(await screen.findByText(expectedText)).toBeVisible();
  });
});

describe('Team Detail', () => {
  it("shows a member's minutes, streak and last-active time", async () => {
    renderScreen('TeamDetail', undefined, OWNED_TEAM);

    expect(await screen.findByText('2h 5m')).toBeVisible();
    expect(screen.getByLabelText('8-day streak')).toBeVisible();
    expect(screen.getByText('40 min ago')).toBeVisible();
  });

  it('shares the invite as text with a deep link', async () => {
    const { services } = renderScreen('TeamDetail', undefined, OWNED_TEAM);

    await pressButton('Invite teammates');

    expect(services.sharing.sharedContents).toMatchObject([
      { kind: 'text', content: expect.stringContaining('mossbit://join/H4TK9WQE') },
    ]);
  });

  it('lets the owner rotate the invite code', async () => {
    renderScreen('TeamDetail', undefined, OWNED_TEAM);

    await pressButton('Rotate invite code');
    await pressButton('Get a new code');

    expect(await screen.findByText('X9PL3DUS')).toBeVisible();
  });

  it('offers to rotate the code after removing a member', async () => {
    renderScreen('TeamDetail', undefined, OWNED_TEAM);

    await pressButton(/^Sam/);
    await pressButton('Remove from team');
    await pressButton('Remove');
    await pressButton('Get a new code');

    expect(await screen.findByText('X9PL3DUS')).toBeVisible();
    expect(screen.queryByText('Sam')).toBeNull();
  });

  it("hides the owner's controls from other members", async () => {
    renderScreen('TeamDetail', undefined, JOINED_TEAM);

    await pressButton(/^Lucas/);

    expect(screen.getByRole('button', { name: 'Block' })).toBeVisible();
    expect(screen.queryByText('Remove from team')).toBeNull();
    expect(screen.queryByText('Rotate invite code')).toBeNull();
  });

  it('returns to a list without the team after leaving', async () => {
    renderScreen('Teams');
    await pressButton(/Night Owls/);

    await pressButton('Leave team');
    await pressButton('Leave');

    expect(await screen.findByText('2 of 5 teams')).toBeVisible();
    expect(screen.queryByText('Night Owls')).toBeNull();
  });

  it('hides the cached team from a member who has been removed', async () => {
    const { server } = renderScreen('TeamDetail', undefined, JOINED_TEAM);
    await screen.findByText('Lucas');
    server.handlers['GET /teams/{id}'] = () => Promise.reject(new HttpError(404, 'not_found'));

    await act(async () =>
      server.realtime.emitServerEvent('resource:change', { resources: ['teams'] }),
    );

    expect(await screen.findByText('You’re no longer in this team')).toBeVisible();
    expect(screen.queryByText('Lucas')).toBeNull();
  });
});

describe('weekly report', () => {
  beforeEach(() => jest.setSystemTime(new Date(2027, 3, 28, 12)));

  it('steps back to an earlier week', async () => {
    renderScreen('TeamReport', undefined, OWNED_TEAM);
    await screen.findByText('Apr 26 – May 2');

    await pressButton('Previous week');

    expect(await screen.findByText('Apr 19 – Apr 25')).toBeVisible();
  });

  it('stops at the last free week and offers Pro', async () => {
    const context = createTestContext();
    const getReport = context.server.handlers['GET /teams/{id}/report'];
    context.server.handlers['GET /teams/{id}/report'] = (request) => ({
      ...getReport(request),
      isEarlierWeekLocked: true,
    });

    renderScreen('TeamReport', context, OWNED_TEAM);

    expect(await screen.findByText('See earlier weeks with Pro')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Previous week' })).toBeDisabled();
  });
});

describe('Inbox', () => {
  it('still highlights new messages after marking them as read', async () => {
    const { server } = renderScreen('Inbox');

    await waitFor(() => expect(server.getRequestBodies('POST /inbox/read')).toHaveLength(1));
    await act(() => jest.advanceTimersByTimeAsync(1000));

    expect(screen.getByText('민서 sent you kudos')).toBeVisible();
    expect(screen.getAllByText('New ·')).toHaveLength(2);
  });

  it('clears the unread count once it has been opened', async () => {
    renderScreen('Teams');

    await pressButton('Inbox, 2 unread');
    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'Inbox' })).toBeVisible();
  });
});
