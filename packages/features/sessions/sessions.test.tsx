import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import {
  createAgentSession,
  createParallelSessions,
} from '@/dev/in-memory-server/agent-session-fixtures';
import { pressButton } from '@/dev/testing/actions';
import { createTestContext, renderScreen } from '@/dev/testing/render-app';

const WAITING_SESSION = createAgentSession({ state: 'waiting', reason: 'permission' });

function setSessions(server, sessions) {
  server.handlers['GET /sessions'] = () => ({ sessions });
}

function renderSessions(sessions, tabName = 'Activity') {
  const context = createTestContext();
  setSessions(context.server, sessions);
  return renderScreen(tabName, context);
}

async function emitWaitingEvent() {
  const { server } = renderSessions([createAgentSession()]);
  await screen.findByText('Active');
  setSessions(server, [WAITING_SESSION]);
  await act(async () => server.realtime.emitServerEvent('session:waiting', WAITING_SESSION));
}

it('changes the chip when a session starts waiting', async () => {
  await emitWaitingEvent();

  expect(await screen.findByText('Waiting')).toBeVisible();
});

it('announces a new wait to screen readers', async () => {
  await emitWaitingEvent();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Claude Code is waiting');
});

it('counts waiting sessions on the Activity tab', async () => {
  renderSessions([WAITING_SESSION, createAgentSession({ id: 'other' })]);

  expect(await screen.findByLabelText('Activity, 1 waiting')).toBeVisible();
});

it('shows a finished turn without a badge', async () => {
  renderSessions([createAgentSession({ state: 'waiting', reason: 'turn_finished' })]);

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
  const finishedSession = createAgentSession({
    id: 'other',
    state: 'waiting',
    reason: 'turn_finished',
  });
  renderSessions([finishedSession, WAITING_SESSION], 'Forest');

  await pressButton(/Claude Code is waiting/);

  expect(await screen.findByText('Needs your approval or answer on MacBook Pro')).toBeVisible();
});

it('lists earlier sessions on request', async () => {
  renderScreen('Activity');

  await pressButton('Show 2 more');

  expect(screen.getByText('Ended')).toBeVisible();
});

it('collapses 20 sessions to the 5 most urgent', async () => {
  renderSessions(createParallelSessions([...'abcdefghijklmnopqrst']));

  const chips = await screen.findAllByText(/^(Waiting|Your turn|Active|Idle|Ended)$/);

  expect(chips.map((chip) => chip.props.children)).toEqual([
    'Waiting',
    'Waiting',
    'Your turn',
    'Your turn',
    'Active',
  ]);
});
