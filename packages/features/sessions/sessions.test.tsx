import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import {
  createAgentSession,
  createParallelSessions,
} from '@/dev/in-memory-server/agent-session-fixtures';
import { pressButton } from '@/dev/testing/actions';
import { createTestContext, renderScreen } from '@/dev/testing/render-app';

const WAITING_SESSION = createAgentSession({ state: 'waiting', reason: 'permission' });
const FINISHED_TURN_SESSION = createAgentSession({
  id: 'finished',
  state: 'waiting',
  reason: 'turn_finished',
});
const PARALLEL_SESSIONS = createParallelSessions([...'abcdefghijklmnopqrst']);

function setSessions(server, sessions) {
  server.handlers['GET /sessions'] = () => ({ sessions });
}

function renderSessions(sessions, tabName = 'Activity', params = undefined) {
  const context = createTestContext();
  setSessions(context.server, sessions);
  return renderScreen(tabName, context, params);
}

async function emitWaitingEvent(session) {
  const { server } = renderSessions([createAgentSession()]);
  await screen.findByText('Active');
  setSessions(server, [session]);
  await act(async () => server.realtime.emitServerEvent('session:waiting', session));
}

it('changes the chip when a session starts waiting', async () => {
  await emitWaitingEvent(WAITING_SESSION);

  expect(await screen.findByText('Waiting')).toBeVisible();
});

it('announces a new wait to screen readers', async () => {
  await emitWaitingEvent(WAITING_SESSION);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Claude Code is waiting');
});

it('does not announce a finished turn', async () => {
  jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

  await emitWaitingEvent(FINISHED_TURN_SESSION);

  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});

it('counts waiting sessions on the Activity tab', async () => {
  renderSessions([WAITING_SESSION, createAgentSession({ id: 'other' })]);

  expect(await screen.findByLabelText('Activity, 1 waiting')).toBeVisible();
});

it('shows a finished turn without a badge', async () => {
  renderSessions([FINISHED_TURN_SESSION]);

  expect(await screen.findByText('Your turn')).toBeVisible();
  expect(screen.queryByLabelText('Activity, 1 waiting')).toBeNull();
});

it.each([
  ['idle', 'Idle'],
  ['ended', 'Ended'],
] as const)('shows the %s state with no socket event', async (state, expected) => {
  const { server } = renderSessions([createAgentSession({ stateChangesInSeconds: 20 })]);
  await screen.findByText('Active');
  setSessions(server, [createAgentSession({ state })]);

  await act(() => jest.advanceTimersByTimeAsync(21_000));

  expect(await screen.findByText(expected)).toBeVisible();
});

it('stops showing an agent as working once its cached state expires offline', async () => {
  const { services } = renderSessions([createAgentSession({ stateChangesInSeconds: 20 })]);
  await screen.findByText('Claude Code is working');
  await act(async () => services.connectivity.setOnline(false));

  await act(() => jest.advanceTimersByTimeAsync(90_000));

  expect(screen.queryByText('Claude Code is working')).toBeNull();
});

it('opens the most urgent session from the bar on another tab', async () => {
  renderSessions([FINISHED_TURN_SESSION, WAITING_SESSION], 'Forest');

  await pressButton(/Claude Code is waiting/);

  expect(await screen.findByText('Needs your approval or answer on MacBook Pro')).toBeVisible();
});

it('lists earlier sessions on request', async () => {
  renderScreen('Activity');

  await pressButton('Show 2 more');

  expect(screen.getByText('Ended')).toBeVisible();
});

it('collapses 20 sessions to the 5 most urgent', async () => {
  renderSessions(PARALLEL_SESSIONS);

  const chips = await screen.findAllByText(/^(Waiting|Your turn|Active|Idle|Ended)$/);

  expect(chips.map((chip) => chip.props.children)).toEqual([
    'Waiting',
    'Waiting',
    'Your turn',
    'Your turn',
    'Active',
  ]);
});

it('lists a requested session that is not among the most urgent', async () => {
  renderSessions(PARALLEL_SESSIONS, 'Activity', { sessionId: 't' });

  expect(await screen.findByText(/^Ran on build-server/)).toBeVisible();
});
