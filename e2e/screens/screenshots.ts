import { existsSync, rmSync } from 'node:fs';

import { test, type Page } from '@playwright/test';

import { AppDriver } from './app-driver';
import { writeContactSheets, type Screenshot } from './contact-sheet';
import { TOURS } from './tours';

const VARIANTS = [
  { locale: 'en', colorScheme: 'light', viewport: { width: 390, height: 844 } },
  { locale: 'ko', colorScheme: 'dark', viewport: { width: 320, height: 568 } },
  { locale: 'ja', colorScheme: 'light', viewport: { width: 430, height: 932 } },
] as const;

/**
 * Scrolls the content in view down a page. After its last page it returns to the top and returns
 * false, as it does for the same content from then on.
 */
function scrollToNextPage(page: Page) {
  return page.evaluate(() => {
    const MIN_DISTANCE = 24;
    const MAX_OFFSET = 2000;
    const sheet = document.querySelector('[aria-modal]');
    const candidates = sheet
      ? [...sheet.querySelectorAll('div')]
      : document.elementsFromPoint(innerWidth / 2, innerHeight * 0.6);
    const container = candidates.find((element) => getComputedStyle(element).overflowY === 'auto');
    if (!container || container.hasAttribute('data-captured')) return false;

    const offset = container.scrollTop;
    container.scrollTop += container.clientHeight * 0.9;
    if (container.scrollTop - offset >= MIN_DISTANCE && offset < MAX_OFFSET) return true;

    container.scrollTop = 0;
    container.toggleAttribute('data-captured');
    return false;
  });
}

/** Captures the screen, and again after each scroll down its content. */
async function capturePages(app: AppDriver, stateName: string, { directory, isFirstPageOnly }) {
  const screenshots: Screenshot[] = [];
  do {
    const label = screenshots.length ? `${stateName} (${screenshots.length + 1})` : stateName;
    await app.waitUntilRendered();
    const png = await app.page.screenshot({ path: `${directory}/${label}.png` });
    screenshots.push({ label, png });
  } while (!isFirstPageOnly && (await scrollToNextPage(app.page)));
  return screenshots;
}

function removeOldPictures(pathPrefix: string) {
  rmSync(pathPrefix, { recursive: true, force: true });
  for (let number = 1; existsSync(`${pathPrefix}-${number}.png`); number++) {
    rmSync(`${pathPrefix}-${number}.png`);
  }
}

for (const variant of VARIANTS) {
  const { locale, colorScheme, viewport } = variant;
  const variantName = `${locale}-${colorScheme}-${viewport.width}`;

  test.describe(variantName, () => {
    test.use(variant);

    for (const { name, scenario, isFirstPageOnly, states } of TOURS) {
      test(name, async ({ page, browser }) => {
        const pathPrefix = `screenshots/${variantName}/${name}`;
        const app = new AppDriver(page, locale);
        const screenshots: Screenshot[] = [];
        removeOldPictures(pathPrefix);
        await app.openScenario(scenario);

        for (const [stateName, steps] of Object.entries(states)) {
          for (const runStep of steps) await runStep(app);
          screenshots.push(
            ...(await capturePages(app, stateName, { directory: pathPrefix, isFirstPageOnly })),
          );
        }

        await writeContactSheets(browser, screenshots, { pathPrefix, width: viewport.width });
      });
    }
  });
}
