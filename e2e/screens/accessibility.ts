import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { AppDriver } from './app-driver';
import { TOURS } from './tours';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];

/** Only the contrast depends on the color scheme. */
const DARK_RULES = ['color-contrast'];

async function listViolations(app: AppDriver, runOnly: string[]) {
  await app.waitUntilRendered();
  // By default, each run evaluates axe's source again.
  const isInjected = await app.page.evaluate(() => 'axe' in globalThis);
  const axeSource = isInjected ? 'void 0' : undefined;
  const { violations } = await new AxeBuilder({ page: app.page, axeSource })
    .options({ runOnly, resultTypes: ['violations'] })
    // The default mode opens a second page for each run, which only iframes need.
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`),
  );
}

for (const { name, scenario, states } of TOURS.filter((tour) => !tour.isVisualOnly)) {
  test(`${name} has no axe violations in light or dark`, async ({ page }) => {
    const app = new AppDriver(page, 'en');
    await app.openScenario(scenario);

    for (const [stateName, steps] of Object.entries(states)) {
      for (const runStep of steps) await runStep(app);

      expect.soft(await listViolations(app, WCAG_TAGS), `${stateName}, light`).toEqual([]);
      await page.emulateMedia({ colorScheme: 'dark' });
      expect.soft(await listViolations(app, DARK_RULES), `${stateName}, dark`).toEqual([]);
      await page.emulateMedia({ colorScheme: 'light' });
    }
  });
}
