import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { IS_HERMES_COMPILER_AVAILABLE } from '../../scripts/hermes-compiler';

/** The output of `npm run build:native`. */
const EXPORT_DIRECTORY = path.join(__dirname, '../../dist');
const MAX_BYTECODE_SIZE_BYTES = 6_000_000;

const itWithBytecode = IS_HERMES_COMPILER_AVAILABLE ? it : it.skip;

function readExportedJson(filePath) {
  return JSON.parse(readFileSync(path.join(EXPORT_DIRECTORY, filePath), 'utf8'));
}

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  const bundlePath = readExportedJson('metadata.json').fileMetadata[platform].bundle;
  const { sources } = readExportedJson(`${bundlePath}.map`);

  it('contains the phone entry point', () => {
    expect(sources).toContain('/index.ts');
  });

  it('contains no development or test file', () => {
    const pattern = /^\/(dev|test|e2e|benchmarks|src\/.*__tests__)\//;

    expect(sources.filter((source) => pattern.test(source))).toEqual([]);
  });

  itWithBytecode('is at most 6 MB of Hermes bytecode', () => {
    expect(path.extname(bundlePath)).toBe('.hbc');
    expect(statSync(path.join(EXPORT_DIRECTORY, bundlePath)).size).toBeLessThanOrEqual(
      MAX_BYTECODE_SIZE_BYTES,
    );
  });
});
