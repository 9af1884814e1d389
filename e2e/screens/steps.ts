import type { AppDriver } from './app-driver';

const PREFETCH_DURATION_MS = 3000;

export type Step = (app: AppDriver) => Promise<unknown>;

export function pressButtons(...labels): Step {
  return (app) => app.pressButtons(...labels);
}

export function openTab(name): Step {
  return (app) => app.openTab(name);
}

export function selectOption(label): Step {
  return (app) => app.selectOption(label);
}

export function fillField(label, text): Step {
  return (app) => app.fillField(label, text);
}

export function waitForText(label): Step {
  return (app) => app.waitForText(label);
}

export function failRoute(route, status?, code?): Step {
  return (app) => app.failRoute(route, status, code);
}

export function restoreRoutes(...routes): Step {
  return (app) => app.restoreRoutes(routes);
}

export function updateUser(changes): Step {
  return (app) => app.updateUser(changes);
}

/** Presses a tree of the Forest tab, which opens its day. */
export function pressTree(index): Step {
  return (app) => app.page.getByRole('group').getByRole('button').nth(index).click();
}

export const goBack = pressButtons('common.back');

export const pressClose = pressButtons('common.close');

export function waitForError(app: AppDriver) {
  return app.waitForButton('common.retry');
}

export async function goOffline(app: AppDriver) {
  await app.page.clock.runFor(PREFETCH_DURATION_MS);
  await app.openDevMenu();
  await app.pressButtons(/Go offline/);
}
