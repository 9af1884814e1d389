/** Exports the iOS and Android release bundles, and checks their size and their sources. */
import { execSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const OUTPUT_DIRECTORY = 'dist/release';
const MAX_BUNDLE_BYTES = 7_000_000;

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string }>;
}

function readJson<Content>(path: string): Content {
  return JSON.parse(readFileSync(path, 'utf8'));
}

function checkBundle(platform: string, bundlePath: string): void {
  const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
  const devSources = sources.filter((source) => source.startsWith('/dev/'));
  const { size } = statSync(bundlePath);

  if (!sources.includes('/index.ts')) throw new Error(`${platform} bundle lacks /index.ts`);
  if (devSources.length > 0) {
    throw new Error(`${platform} bundle includes ${devSources.join(', ')}`);
  }
  if (size > MAX_BUNDLE_BYTES) {
    throw new Error(`${platform} bundle has ${size} bytes: expected at most ${MAX_BUNDLE_BYTES}`);
  }
  console.log(`${platform}: ${size} bytes, nothing from dev/`);
}

execSync(
  `expo export --platform ios --platform android --source-maps --output-dir ${OUTPUT_DIRECTORY}`,
  { stdio: ['ignore', 'ignore', 'inherit'] },
);

const { fileMetadata } = readJson<ExportMetadata>(join(OUTPUT_DIRECTORY, 'metadata.json'));
for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
  checkBundle(platform, join(OUTPUT_DIRECTORY, bundle));
}
