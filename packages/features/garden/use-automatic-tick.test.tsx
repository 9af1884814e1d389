import { focusManager } from '@tanstack/react-query';
import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { createGarden } from '@/dev/in-memory-server/garden-fixtures';
import { HttpError } from '@/dev/in-memory-server/handler-types';
import type { InMemoryServer } from '@/dev/in-memory-server/in-memory-server';
import { advanceTime, renderGarden } from '@/dev/testing/garden';

function countTicks(server: InMemoryServer) {
  return server.getRequestBodies('POST /garden/tick').length;
}

async function reportActivity(server: InMemoryServer) {
  await act(async () =>
    server.realtime.emitServerEvent('resource:change', { resources: ['activity'] }),
  );
  await advanceTime();
}

describe('the tick', () => {
  it('runs once on open', async () => {
    expect(countTicks(await renderGarden())).toBe(1);
  });

  it('runs on return from the background', async () => {
    const server = await renderGarden();

    await act(async () => focusManager.setFocused(false));
    await act(async () => focusManager.setFocused(true));
    await advanceTime();

    expect(countTicks(server)).toBe(2);
  });

  it.each([
    [24, 1],
    [25, 2],
  ])('with %i energy for an action of 25 has run %i times', async (energy, expectedCount) => {
    const garden = createGarden(1);
    const server = await renderGarden(garden);

    garden.energy = energy;
    await reportActivity(server);

    expect(countTicks(server)).toBe(expectedCount);
  });

  it('does not run while another tab is open', async () => {
    const garden = createGarden(1);
    const server = await renderGarden(garden);
    await fireEventAsync.press(screen.getByLabelText('Forest'));

    garden.energy = 25;
    await reportActivity(server);

    expect(countTicks(server)).toBe(1);
  });

  it('fetches the actions of a scheduled tick', async () => {
    const server = await renderGarden();

    await act(async () => server.realtime.emitServerEvent('garden:actions', { actions: [] }));
    await advanceTime();

    expect(countTicks(server)).toBe(2);
  });

  it('runs again on reconnection after a failure', async () => {
    const server = await renderGarden(createGarden(1), () => {
      throw new HttpError(500, 'internal_error');
    });

    await act(async () => server.realtime.connect());
    await advanceTime();

    expect(countTicks(server)).toBe(2);
  });
});
