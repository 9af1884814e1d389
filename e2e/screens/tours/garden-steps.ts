import { createGarden, createTickResult } from '@/dev/in-memory-server/garden-fixtures';
import { createItems } from '@/dev/in-memory-server/item-fixtures';
import { createUser } from '@/dev/in-memory-server/user-handlers';
import type { Garden, GardenAction, ItemId } from '@/packages/api/types';
import { AREA_HEIGHT } from '@/packages/sprites/garden-layout';

import type { AppDriver } from '../app-driver';
import type { Step } from '../steps';

/** Each phase of the highlight sets its timer after a render, so the clock advances in steps. */
const CLOCK_STEP_MS = 50;
const AREA_HEIGHT_POINTS = AREA_HEIGHT * 3;
const FIRST_AREA_OFFSET = 150;

/** Reopens the Garden tab at `time`, on a garden with the given fields. */
export function showGarden({ time, plantCount, summary, ...fields }): Step {
  const garden = createGarden(plantCount, fields);
  return async (app) => {
    await app.openTab('teams');
    if (time) await app.setTime(time);
    await app.replaceResponses({
      'GET /garden': garden,
      'POST /garden/tick': createTickResult(garden, [], summary),
    });
    await app.openTab('garden');
  };
}

export function scrollToArea(areaIndex: number): Step {
  const offset = FIRST_AREA_OFFSET + areaIndex * AREA_HEIGHT_POINTS;
  return (app) =>
    app.page.getByTestId('garden-scroll-view').evaluate((element, scrollTop) => {
      element.scrollTop = scrollTop;
    }, offset);
}

export function setNewItems(itemIds: ItemId[]): Step {
  const items = createItems({ isEmpty: false, user: createUser(false) }, itemIds);
  return (app) => app.replaceResponses({ 'GET /items': { items } });
}

/** Opens the focus sheet of a compact layout. A regular layout has segments, and selects one. */
export async function pressFocusSelector(app: AppDriver) {
  const hasSegments = await app.page.getByRole('radiogroup').isVisible();
  if (hasSegments) await app.selectOption('garden.focus.names.harvest');
  else await app.pressButtons('garden.focus.buttonLabel');
}

export function advanceClock(durationMs: number): Step {
  return async (app) => {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += CLOCK_STEP_MS) {
      await app.page.clock.runFor(CLOCK_STEP_MS);
    }
  };
}

/** Restarts the app without Reduce Motion, pauses its clock, and sends a tick with `actions`. */
export function startHighlight(garden: Garden, actions: GardenAction[]): Step {
  return async (app) => {
    const { page } = app;
    await page.emulateMedia({ reducedMotion: 'no-preference' });
    await app.openScenario('full');
    await app.waitForButton('garden.slime.title');
    await app.pauseClock();
    await page.evaluate(
      (result) => {
        const server = globalThis.inMemoryServer;
        server.handlers['GET /garden'] = () => result.garden;
        server.handlers['POST /garden/tick'] = () => result;
        server.realtime.emitServerEvent('garden:actions', { actions: result.actions });
      },
      createTickResult(garden, actions),
    );
  };
}
