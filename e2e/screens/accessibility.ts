import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { AppDriver } from './app-driver';
import { TOURS } from './tours';

const CHECKED_TOURS = TOURS.filter((tour) => !tour.isVisualOnly);

const CHECKS = [
  {
    colorScheme: 'light',
    rules: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'],
    tours: CHECKED_TOURS,
  },
  // Only the contrast depends on the color scheme, and the full screens use every color.
  {
    colorScheme: 'dark',
    rules: ['color-contrast'],
    tours: CHECKED_TOURS.filter((tour) => tour.scenario === 'full'),
  },
];

async function listViolations(app: AppDriver, rules: string[]) {
  await app.waitUntilRendered();
  const { violations } = await new AxeBuilder({ page: app.page })
    .options({ runOnly: rules, resultTypes: ['violations'] })
    // The default mode opens a second page for each run, which only iframes need.
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`),
  );
}

for (const { colorScheme, rules, tours } of CHECKS) {
  test.describe(`in ${colorScheme} mode`, () => {
    test.use({ colorScheme });

    for (const { name, scenario, states } of tours) {
      test(`${name} has no axe violations`, async ({ page }) => {
        const app = new AppDriver(page, 'en');
        await app.openScenario(scenario);

        for (const [stateName, steps] of Object.entries(states)) {
          for (const runStep of steps) await runStep(app);

          expect.soft(await listViolations(app, rules), stateName).toEqual([]);
        }
      });
    }
  });
}
