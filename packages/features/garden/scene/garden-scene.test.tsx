import { fireEventAsync, screen, waitFor, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { getAnimatedStyle, useReducedMotion } from 'react-native-reanimated';

import { createAgentSession } from '@/dev/in-memory-server/agent-session-fixtures';
import { createGarden, createTickResult } from '@/dev/in-memory-server/garden-fixtures';
import { pressButton } from '@/dev/testing/actions';
import { advanceTime, renderGarden } from '@/dev/testing/garden';
import { createTestContext, renderScreen } from '@/dev/testing/render-app';
import type { AgentSession } from '@/packages/api/types';

function querySprites(name: string | RegExp) {
  return within(screen.getByTestId('garden-scene')).queryAllByTestId(name, {
    includeHiddenElements: true,
  });
}

function enableMotion() {
  jest.mocked(useReducedMotion).mockReturnValue(false);
}

function resizeScene(layout: { width: number; height: number }) {
  return fireEventAsync(screen.getByTestId('garden-scroll-view'), 'layout', {
    nativeEvent: { layout },
  });
}

beforeEach(() => jest.setSystemTime(new Date(2027, 3, 28, 12)));

afterEach(() => jest.mocked(useReducedMotion).mockReturnValue(true));

it('draws as many creatures as the server counts', async () => {
  await renderGarden();

  const counts = [/butterfly/, /creature\/bee/, /creature\/bird/].map(
    (name) => querySprites(name).length,
  );

  expect(counts).toEqual([2, 2, 1]);
});

it('draws the other plants when one has a kind that this release does not know', async () => {
  const garden = createGarden(5);
  garden.plots[1].plantKind = 'unknown_kind';

  await renderGarden(garden);

  expect(querySprites('sway/tulip')).toHaveLength(1);
});

it('lights the cottage when the clock reaches dusk', async () => {
  jest.setSystemTime(new Date(2027, 3, 28, 16, 59));
  await renderGarden();
  expect(querySprites('light/cottage')).toHaveLength(0);

  jest.setSystemTime(new Date(2027, 3, 28, 17, 0));
  await advanceTime(1000);

  expect(querySprites('light/cottage')).toHaveLength(1);
});

it('scrolls a selected plot back into view when its details cover it', async () => {
  await renderGarden();
  await resizeScene({ width: 390, height: 600 });
  await pressButton('Tulip, Seedling, plot 1');

  await resizeScene({ width: 390, height: 400 });

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 121, animated: false });
});

it('scrolls the first plots into a short viewport', async () => {
  await renderGarden();

  await resizeScene({ width: 320, height: 330 });

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 43, animated: false });
});

it('scrolls the first plots above a notice that would cover them', async () => {
  const garden = createGarden(5, { sproutLevel: 2 });
  await renderGarden(garden, () => createTickResult(garden, [], { previousSproutLevel: 1 }));

  await resizeScene({ width: 320, height: 414 });

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 89, animated: false });
});

describe('the highlight', () => {
  function renderPlanting(summary = {}) {
    const garden = createGarden(1);
    return renderGarden(garden, () =>
      createTickResult(garden, [{ kind: 'plant', plot: garden.plots[0] }], summary),
    );
  }

  it('shows the slime planting a plot that is still empty', async () => {
    enableMotion();
    await renderPlanting();

    expect(await screen.findByLabelText('Your slime: Planting Tulip')).toBeVisible();
    expect(screen.getByLabelText('Empty plot, plot 1')).toBeVisible();
  });

  it('delays a notice until it ends', async () => {
    enableMotion();
    await renderPlanting({ previousSproutLevel: 1 });
    expect(screen.queryByText('Your sprout grew!')).toBeNull();

    await pressButton('Skip');

    expect(screen.getByText('Your sprout grew!')).toBeVisible();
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
    await fireEventAsync.press(screen.getByLabelText('Forest'));
    await advanceTime();

    const { before, after } = await measureParticleStyles();

    expect(after).toEqual(before);
  });

  it('stops under Reduce Motion', async () => {
    await renderGarden();

    const { before, after } = await measureParticleStyles();

    expect(after).toEqual(before);
  });
});

describe('live agents', () => {
  async function renderSessions(...overrides: Partial<AgentSession>[]) {
    const sessions = overrides.map((session, index) =>
      createAgentSession({ id: `session-${index}`, tool: 'codex', project: 'shop', ...session }),
    );
    renderScreen(
      'Garden',
      createTestContext({ handlers: { 'GET /sessions': () => ({ sessions }) } }),
    );
    await waitFor(() => expect(querySprites(/^agent\//)).not.toHaveLength(0));
  }

  it.each([
    ['active', 'agent/codex-work'],
    ['waiting', 'agent/codex-wave'],
    ['idle', 'agent/codex-nap'],
  ] as const)('draws a session that is %s as %s', async (state, expectedSprite) => {
    await renderSessions({ state });

    expect(querySprites(expectedSprite)).toHaveLength(1);
  });

  it('adds at most three gardeners', async () => {
    await renderSessions({}, {}, {}, {});

    expect(screen.getAllByRole('button', { name: /gardener for/ })).toHaveLength(3);
  });

  it('adds none for an ended session', async () => {
    await renderSessions({ state: 'ended' }, { state: 'idle' });

    expect(screen.getAllByRole('button', { name: /gardener for/ })).toHaveLength(1);
  });

  it('labels a session that has no project', async () => {
    await renderSessions({ project: '' });

    await pressButton(/^Codex gardener/);

    expect(screen.getByRole('heading', { name: 'No project' })).toBeVisible();
  });

  it('names the session on a tap', async () => {
    await renderSessions({ state: 'waiting', reason: 'permission' });

    await pressButton('Codex gardener for shop, Waiting');

    expect(screen.getByRole('heading', { name: 'shop' })).toBeVisible();
    expect(screen.getByText(/^Codex · Waiting/)).toBeVisible();
  });
});

describe('a large garden', () => {
  async function scrollScene(offset: number) {
    const scrollView = screen.getByTestId('garden-scroll-view');
    await resizeScene({ width: 430, height: 720 });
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

  it('replaces the weather with a shortcut to the newest area once scrolled', async () => {
    await renderGarden(createGarden(258));
    expect(screen.getByLabelText(/^Spring/)).toBeVisible();
    await scrollScene(576);

    await pressButton('Area 2/13. Go to the newest area');

    expect(screen.queryByLabelText(/^Spring/)).toBeNull();
    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 6927, animated: false });
  });

  it('mounts the plots that scroll into view and unmounts the others', async () => {
    await renderGarden(createGarden(600));

    await scrollScene(5952);

    expect(screen.getByLabelText(/, plot 241$/)).toBeVisible();
    expect(screen.queryByLabelText(/, plot 1$/)).toBeNull();
  });
});
