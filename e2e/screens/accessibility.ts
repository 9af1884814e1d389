import AxeBuilder from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';

import { AppDriver } from './app-driver';
import { TOURS } from './tours';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];

async function listViolations(builder: AxeBuilder) {
  const { violations } = await builder.setLegacyMode().analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`),
  );
}

function createBuilder(page: Page) {
  return new AxeBuilder({ page }).options({ resultTypes: ['violations'] });
}

for (const { name, scenario, states } of TOURS) {
  test(`${name} meets WCAG AA in light and dark`, async ({ page }) => {
    const app = new AppDriver(page, 'en');
    await app.openScenario(scenario);

    for (const [stateName, steps] of Object.entries(states)) {
      for (const runStep of steps) await runStep(app);

      await page.emulateMedia({ colorScheme: 'light' });
      await app.waitUntilRendered();
      const lightViolations = await listViolations(createBuilder(page).withTags(WCAG_TAGS));
      expect.soft(lightViolations, `${stateName}, light`).toEqual([]);

      await page.emulateMedia({ colorScheme: 'dark' });
      await app.waitUntilRendered();
      const darkViolations = await listViolations(createBuilder(page).withRules('color-contrast'));
      expect.soft(darkViolations, `${stateName}, dark`).toEqual([]);
    }
  });
}
