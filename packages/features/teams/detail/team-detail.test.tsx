import { act, screen } from '@testing-library/react-native';

import { HttpError } from '@/dev/in-memory-server/handler-types';
import { pressButton } from '@/dev/testing/actions';
import { createTestContext, renderScreen } from '@/dev/testing/render-app';

const OWNED_TEAM = { teamId: 'team-0' };
const JOINED_TEAM = { teamId: 'team-1' };

describe('Team Detail', () => {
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

    await pressButton('Invite teammates');

    expect(services.sharing.sharedContents).toMatchObject([
      { kind: 'text', content: expect.stringContaining('https://mossbit.example/join#H4TK9WQE') },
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

  it('does not call a report cached in an earlier week "This week"', async () => {
    const { services } = renderScreen('TeamReport', undefined, OWNED_TEAM);
    await screen.findByText('Apr 26 – May 2');
    await act(async () => services.connectivity.setOnline(false));

    jest.setSystemTime(new Date(2027, 4, 3, 12));
    await act(() => jest.advanceTimersByTimeAsync(5000));

    expect(screen.getByRole('heading', { name: 'Apr 26 – May 2' })).toBeVisible();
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
