import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const MAX_BUNDLE_SIZE_BYTES = 7_000_000;
/** A source map names each file by its path from the repository's root. */
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|tests|node_modules\/(sql\.js|react-native-web))\//;

// The output of `expo export --source-maps`, which compiles the bytecode as a release build does.
const outputDirectory = process.argv[2] ?? 'dist';

function readJsonFile<TContent>(filePath: string): TContent {
  return JSON.parse(readFileSync(path.join(outputDirectory, filePath), 'utf8'));
}

const { fileMetadata } = readJsonFile<{ fileMetadata: Record<string, { bundle: string }> }>(
  'metadata.json'
);

for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
  const sizeBytes = statSync(path.join(outputDirectory, bundle)).size;
  const { sources } = readJsonFile<{ sources: string[] }>(`${bundle}.map`);
  const developmentSources = sources.filter(source => DEVELOPMENT_SOURCE_PATTERN.test(source));
  console.log(`${platform}: ${sizeBytes} bytes, ${sources.length} modules`);

  assert(sizeBytes < MAX_BUNDLE_SIZE_BYTES, `${bundle} exceeds ${MAX_BUNDLE_SIZE_BYTES} bytes`);
  assert(sources.includes('/index.tsx'), `${bundle}.map does not list /index.tsx`);
  assert(developmentSources.length === 0, `${bundle} contains ${developmentSources.join(', ')}`);
}
