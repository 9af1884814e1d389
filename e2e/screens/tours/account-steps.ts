import { createDevice } from '@/dev/in-memory-server/device-handlers';

import type { AppDriver } from '../app-driver';
import type { Step } from '../steps';

export function advanceMinutes(minuteCount): Step {
  return (app) => app.page.clock.fastForward(minuteCount * 60_000);
}

/** Presses Subscribe, with `behavior` as the outcome of the store's payment sheet. */
export function purchasePro(behavior): Step {
  return async (app) => {
    await app.page.evaluate(
      (value) => globalThis.devServices.billing.setPurchaseBehavior(value),
      behavior,
    );
    await app.pressButtons('paywall.subscribe');
  };
}

export function replaceSubscription(fields): Step {
  const subscription = {
    isPro: true,
    planId: 'mossbit_pro_monthly',
    expiresAt: '2027-05-10T12:00:00Z',
    ...fields,
  };
  return (app) =>
    app.replaceResponses({ 'GET /subscription': subscription, 'POST /subscription': subscription });
}

export function searchCountries(text): Step {
  return (app) => app.page.getByRole('searchbox').fill(text);
}

export async function reachTeamLimit(app: AppDriver) {
  const teamList = await app.page.evaluate(() =>
    globalThis.inMemoryServer.handlers['GET /teams'](),
  );
  await app.replaceResponses({ 'GET /teams': { ...teamList, canAddTeam: false } });
}

export async function linkComputer(app: AppDriver) {
  const lastSeenAt = await app.page.evaluate(() => new Date().toISOString());
  const devices = [{ ...createDevice('MacBook Pro', 'macos'), id: 'new-device', lastSeenAt }];
  await app.replaceResponses({ 'GET /devices': { devices } });
}

export async function denyAlerts(app: AppDriver) {
  await app.page.evaluate(() => {
    globalThis.devServices.push.promptResult = 'denied';
  });
  await app.pressButtons('alerts.requestTitle');
  await app.waitForText('alerts.deniedTitle');
}
