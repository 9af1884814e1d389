import { focusManager } from '@tanstack/react-query';
import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { getAnimatedStyle, useReducedMotion } from 'react-native-reanimated';

import { createGarden, createTickResult } from '@/dev/in-memory-server/garden-fixtures';
import { createHandlersForGarden } from '@/dev/in-memory-server/garden-handlers';
import { HttpError } from '@/dev/in-memory-server/handler-types';
import type { InMemoryServer } from '@/dev/in-memory-server/in-memory-server';
import { pressButton } from '@/dev/testing/actions';
import { createTestContext, renderScreen } from '@/dev/testing/render-app';

function advanceTime(durationMs = 100) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function renderGarden(
  garden = createGarden(1),
  getTickResult = () => createTickResult(garden),
) {
  const handlers = { ...createHandlersForGarden(garden), 'POST /garden/tick': getTickResult };
  const { server } = renderScreen('Garden', createTestContext({ handlers }));
  await screen.findByTestId('garden-scene');
  await advanceTime();
  return server;
}

function countTicks(server: InMemoryServer) {
  return server.getRequestBodies('POST /garden/tick').length;
}

async function reportActivity(server: InMemoryServer) {
  await act(async () =>
    server.realtime.emitServerEvent('resource:change', { resources: ['activity'] }),
  );
  await advanceTime();
}

async function openForestTab() {
  await fireEventAsync.press(screen.getByLabelText('Forest'));
  await advanceTime();
}

function enableMotion() {
  jest.mocked(useReducedMotion).mockReturnValue(false);
}

afterEach(() => jest.mocked(useReducedMotion).mockReturnValue(true));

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
    await openForestTab();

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

describe('the highlight', () => {
  function renderPlanting() {
    const garden = createGarden(1);
    return renderGarden(garden, () =>
      createTickResult(garden, [{ kind: 'plant', plot: garden.plots[0] }]),
    );
  }

  it('shows the slime planting a plot that is still empty', async () => {
    enableMotion();
    await renderPlanting();

    expect(await screen.findByLabelText('Your slime: Planting Tulip')).toBeVisible();
    expect(screen.getByLabelText('Empty plot, plot 1')).toBeVisible();
  });

  it('shows the result on a tap', async () => {
    enableMotion();
    await renderPlanting();

    await pressButton('Skip');

    expect(screen.getByLabelText('Tulip, Seedling, plot 1')).toBeVisible();
  });

  it('shows the result at once under Reduce Motion', async () => {
    await renderPlanting();

    expect(screen.getByLabelText('Tulip, Seedling, plot 1')).toBeVisible();
  });
});

describe('cards', () => {
  function renderAbsence(elapsedSeconds: number) {
    const garden = createGarden(1);
    const actionCounts = { plant: 3, water: 1200, prune: 0, harvest: 0, build: 0 };
    const summary = { elapsedSeconds, energyEarned: 2420, energySpent: 2415, actionCounts };
    return renderGarden(garden, () => createTickResult(garden, [], summary));
  }

  it('tell what was earned during an absence and what it became', async () => {
    await renderAbsence(3600);

    expect(screen.getByText('2,420 energy earned, 2,415 spent')).toBeVisible();
    expect(screen.getByText('1,200 watered')).toBeVisible();
    expect(screen.queryByText(/pruned/)).toBeNull();
  });

  it('are left out after a short absence', async () => {
    await renderAbsence(60);

    expect(screen.queryByText('While you were away')).toBeNull();
  });

  it('close on Close', async () => {
    await renderAbsence(3600);

    await pressButton('Close');

    expect(screen.queryByText('While you were away')).toBeNull();
  });

  it('celebrate a new sprout level', async () => {
    const garden = createGarden(5, { sproutLevel: 2 });

    await renderGarden(garden, () => createTickResult(garden, [], { previousSproutLevel: 1 }));

    expect(screen.getByText('Level 2, with 5 plants in your garden')).toBeVisible();
  });
});

describe('the scene clock', () => {
  async function measureParticleStyles() {
    const particles = screen.getByTestId('particle-sheet', { includeHiddenElements: true });
    const before = getAnimatedStyle(particles);
    await advanceTime(1000);
    return { before, after: getAnimatedStyle(particles) };
  }

  it('moves the scene while the tab is visible', async () => {
    enableMotion();
    await renderGarden();

    const { before, after } = await measureParticleStyles();

    expect(after).not.toEqual(before);
  });

  it('stops while the tab is hidden', async () => {
    enableMotion();
    await renderGarden();
    await openForestTab();

    const { before, after } = await measureParticleStyles();

    expect(after).toEqual(before);
  });

  it('stops under Reduce Motion', async () => {
    await renderGarden();

    const { before, after } = await measureParticleStyles();

    expect(after).toEqual(before);
  });
});

describe('a large garden', () => {
  async function scrollScene(offset: number) {
    const scrollView = screen.getByTestId('garden-scroll-view');
    await fireEventAsync(scrollView, 'layout', {
      nativeEvent: { layout: { width: 430, height: 720 } },
    });
    await fireEventAsync.scroll(scrollView, { nativeEvent: { contentOffset: { y: offset } } });
  }

  /** The most host views at any of `offsets`. */
  async function countViews(plantCount: number, offsets: number[]) {
    await renderGarden(createGarden(plantCount));
    const counts = [];
    for (const offset of offsets) {
      await scrollScene(offset);
      counts.push(
        screen.getByTestId('garden-scene').findAll(({ type }) => typeof type === 'string').length,
      );
    }
    await screen.unmountAsync();
    return Math.max(...counts);
  }

  it('of 600 plants mounts at most twice the views of one with 40', async () => {
    const smallCount = await countViews(40, [0]);
    const largeCount = await countViews(600, [5760, 5856, 5952, 6048, 6144, 6240]);

    expect(largeCount).toBeLessThanOrEqual(2 * smallCount);
  });

  it('mounts the plots that scroll into view and unmounts the others', async () => {
    await renderGarden(createGarden(600));

    await scrollScene(5952);

    expect(screen.getByLabelText(/, plot 241$/)).toBeVisible();
    expect(screen.queryByLabelText(/, plot 1$/)).toBeNull();
  });
});
