// Checks the production bundles in the directory that `expo export --source-maps` wrote.
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const MAX_BYTECODE_BYTES = 7_500_000;
const ENTRY_SOURCE = '/apps/mobile/index.ts';
const NON_PRODUCTION_SOURCE_PATTERN = /^\/apps\/mobile\/((dev|test|e2e)\/|.*\.test\.tsx?$)/;

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function findViolations(sources, byteCount) {
  const violations = sources
    .filter((source) => NON_PRODUCTION_SOURCE_PATTERN.test(source))
    .map((source) => `contains the non-production module ${source}`);
  // Without this check, a change in the format of source paths would make the pattern match nothing.
  if (!sources.includes(ENTRY_SOURCE)) violations.push(`source map does not list ${ENTRY_SOURCE}`);
  if (byteCount > MAX_BYTECODE_BYTES) violations.push(`exceeds ${MAX_BYTECODE_BYTES} bytes`);
  return violations;
}

const outputDirectory = process.argv[2];
const { fileMetadata } = readJson(path.join(outputDirectory, 'metadata.json'));

for (const platform of PLATFORMS) {
  const bundlePath = path.join(outputDirectory, fileMetadata[platform].bundle);
  const { sources } = readJson(`${bundlePath}.map`);
  const byteCount = statSync(bundlePath).size;

  console.log(`${platform}: ${sources.length} modules, ${byteCount} bytes of bytecode`);
  for (const violation of findViolations(sources, byteCount)) {
    console.error(`${platform}: bundle ${violation}`);
    process.exitCode = 1;
  }
}
