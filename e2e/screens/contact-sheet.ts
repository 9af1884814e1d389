import type { Browser } from '@playwright/test';

const MAX_SHEET_WIDTH = 2000;
const GAP = 8;
const ROW_COUNT = 2;

export interface Screenshot {
  label: string;
  png: Buffer;
}

function createSheetHtml(screenshots: Screenshot[], width: number) {
  const figures = screenshots.map(
    ({ label, png }) => `
      <div>
        <p>${label}</p>
        <img width="${width}" src="data:image/png;base64,${png.toString('base64')}">
      </div>`,
  );
  return `
    <style>
      body { display: flex; flex-wrap: wrap; gap: ${GAP}px; margin: ${GAP}px; background: #475569 }
      p { margin: 4px 0; color: white; font: bold 16px sans-serif }
    </style>
    ${figures.join('')}`;
}

/** Writes `<pathPrefix>-1.png` and onward, with `screenshots` at `width` pixels each. */
export async function writeContactSheets(
  browser: Browser,
  screenshots: Screenshot[],
  { pathPrefix, width }: { pathPrefix: string; width: number },
) {
  const columnCount = Math.floor(MAX_SHEET_WIDTH / (width + GAP));
  const countPerSheet = columnCount * ROW_COUNT;
  const viewport = { width: columnCount * (width + GAP) + GAP, height: 1 };
  const page = await browser.newPage({ viewport, deviceScaleFactor: 1 });
  for (let index = 0; index * countPerSheet < screenshots.length; index++) {
    const batch = screenshots.slice(index * countPerSheet, (index + 1) * countPerSheet);
    await page.setContent(createSheetHtml(batch, width));
    await page.screenshot({ path: `${pathPrefix}-${index + 1}.png`, fullPage: true });
  }
  await page.close();
}
