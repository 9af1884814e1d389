import { act, screen } from '@testing-library/react-native';

import { createGarden, createTickResult } from '../in-memory-server/garden-fixtures';
import { createHandlersForGarden } from '../in-memory-server/garden-handlers';
import { createItems } from '../in-memory-server/item-fixtures';

import { createTestContext, renderScreen } from './render-app';

export function advanceTime(durationMs = 100) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the Garden tab, and resolves after its first tick. */
export async function renderGarden(
  garden = createGarden(1),
  getTickResult = () => createTickResult(garden),
) {
  const handlers = { ...createHandlersForGarden(garden), 'POST /garden/tick': getTickResult };
  const { server } = renderScreen('Garden', createTestContext({ handlers }));
  await screen.findByTestId('garden-scene');
  await advanceTime();
  return server;
}

export function createContextWithNewItems(newItemIds) {
  const context = createTestContext();
  const { handlers, state } = context.server;
  handlers['GET /items'] = () => ({ items: createItems(state, newItemIds) });
  return context;
}
