// Usage: tsx art/contact-sheet.ts [name prefix...] [--scale 5] [--background '#8ed06b']
import { parseArgs } from 'node:util';

import { writePng } from './output/png';
import { layOutSheet } from './output/sheet-layout';
import { allSprites } from './sprites';

const OUTPUT_PATH = 'screenshots/contact-sheet.png';

const { values: options, positionals: prefixes } = parseArgs({
  allowPositionals: true,
  options: {
    scale: { type: 'string', default: '5' },
    background: { type: 'string', default: '#8ed06b' },
  },
});

const rasters = (prefixes.length > 0 ? prefixes : ['']).flatMap((prefix) => {
  const entries = Object.entries(allSprites).filter(([name]) => name.startsWith(prefix));
  if (entries.length === 0) throw new Error(`no sprite name starts with prefix "${prefix}"`);
  return entries.map(([, raster]) => raster);
});

writePng(OUTPUT_PATH, layOutSheet(rasters, options.background), Number(options.scale));
console.log(`Wrote ${rasters.length} sprites to ${OUTPUT_PATH}.`);
