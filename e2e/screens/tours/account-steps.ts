import { createAgentSession } from '@/dev/in-memory-server/agent-session-fixtures';

import type { AppDriver } from '../app-driver';
import type { Step } from '../steps';

export function advanceMinutes(minuteCount): Step {
  return (app) => app.page.clock.fastForward(minuteCount * 60_000);
}

/** Subscribes with `behavior` as the outcome of the payment sheet, and waits for `messageKey`. */
export function purchasePro(behavior, messageKey): Step {
  return async (app) => {
    await app.page.evaluate(
      (value) => globalThis.devServices.billing.setPurchaseBehavior(value),
      behavior,
    );
    await app.pressButtons('paywall.subscribe');
    await app.waitForText(messageKey);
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

function getPageTimestamp(app: AppDriver) {
  return app.page.evaluate(() => new Date().toISOString());
}

export async function linkComputer(app: AppDriver) {
  const createdAt = await getPageTimestamp(app);
  const device = { id: 'new', name: 'MacBook Pro', os: 'macos', createdAt, lastSeenAt: createdAt };
  await app.replaceResponses({ 'GET /devices': { devices: [device] } });
  await app.waitForText('devices.steps.pairing.done');
}

export async function reportFirstEvent(app: AppDriver) {
  const session = createAgentSession({ lastEventAt: await getPageTimestamp(app) });
  await app.replaceResponses({ 'GET /sessions': { sessions: [session] } });
  await app.waitForText('devices.steps.firstEvent.done');
}

export function waitForPrices(app: AppDriver) {
  return app.waitForButton('paywall.subscribe');
}

export async function denyAlerts(app: AppDriver) {
  await app.page.evaluate(() => {
    globalThis.devServices.push.promptResult = 'denied';
  });
  await app.pressButtons('alerts.requestTitle');
  await app.waitForText('alerts.deniedTitle');
}
