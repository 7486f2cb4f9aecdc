// Exports the production app for every platform, and fails if a bundle holds dev or test code.
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { spawnExpo } from '@roamwell/dev/expoCli';

const APP_DIRECTORY = join(import.meta.dirname, '../../apps/mobile');
const OUTPUT_DIRECTORY = join(APP_DIRECTORY, '.cache/bundles');
const TOOLING_SOURCE =
  /^\/(dev|test|bench|apps\/mobile\/test)\/|^\/(apps|packages)\/.*\.test\.tsx?$/;

// The Hermes compiler has no Linux Arm build, and bytecode adds no modules.
const expo = spawnExpo(
  [
    'export',
    '--platform',
    'all',
    '--no-bytecode',
    '--source-maps',
    '--output-dir',
    OUTPUT_DIRECTORY,
  ],
  {
    cwd: APP_DIRECTORY,
    env: { EXPO_PUBLIC_API_URL: 'https://roamwell.example.com' },
    stdio: ['ignore', 'ignore', 'inherit'],
  },
);
const [exitCode] = await once(expo, 'exit');
assert.equal(exitCode, 0, `expo export exited with code ${exitCode}`);

for (const platform of ['ios', 'android', 'web']) {
  const bundleDirectory = join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const sources: string[] = readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) => JSON.parse(readFileSync(join(bundleDirectory, fileName), 'utf8')).sources,
    );
  assert.ok(
    sources.includes('/apps/mobile/src/AppRoot.tsx'),
    `The ${platform} source map does not list paths from the repository root`,
  );
  assert.deepEqual(
    sources.filter((source) => TOOLING_SOURCE.test(source)),
    [],
  );
  console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
}
