import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { spawnExpo } from '@roamwell/dev/expoCli';

const REPOSITORY_ROOT = fileURLToPath(new URL('../../..', import.meta.url));
const IGNORED_NAME = /^(node_modules|dist|test|\..*)$|\.test\.tsx?$|\.tsbuildinfo$/;

export const WEB_ROOT = join(REPOSITORY_ROOT, 'apps/mobile/.cache/web');

function listSourceFiles(directory: string): string[] {
  return readdirSync(directory, { withFileTypes: true })
    .filter(({ name }) => !IGNORED_NAME.test(name))
    .flatMap((entry) =>
      entry.isDirectory()
        ? listSourceFiles(join(directory, entry.name))
        : join(directory, entry.name),
    );
}

function hashSources(): string {
  const hash = createHash('sha256').update(
    readFileSync(join(REPOSITORY_ROOT, 'package-lock.json')),
  );
  for (const directory of ['apps/mobile', 'packages']) {
    for (const path of listSourceFiles(join(REPOSITORY_ROOT, directory)))
      hash.update(path).update(readFileSync(path));
  }
  return hash.digest('hex');
}

/** Exports the production browser app to `WEB_ROOT`, unless it is there for the current sources. */
export default async function buildWebApp(): Promise<void> {
  const stampPath = join(WEB_ROOT, `.${hashSources()}`);
  if (existsSync(stampPath)) return;
  const expo = spawnExpo(['export', '--platform', 'web', '--output-dir', WEB_ROOT], {
    cwd: join(REPOSITORY_ROOT, 'apps/mobile'),
    env: { EXPO_NO_DOTENV: '1', EXPO_PUBLIC_API_URL: '', EXPO_PUBLIC_MAP_TILE_URL: '' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const [exitCode] = await once(expo, 'exit');
  if (exitCode !== 0) throw new Error(`expo export exited with code ${exitCode}`);
  execFileSync(process.execPath, [
    join(REPOSITORY_ROOT, 'apps/mobile/compressWebBuild.js'),
    WEB_ROOT,
  ]);
  writeFileSync(stampPath, '');
}
