import { type ChildProcess, spawn, type SpawnOptions } from 'node:child_process';
import { createRequire } from 'node:module';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs the Expo CLI without contacting Expo's hosted services or opening a browser. */
export function spawnExpo(cliArguments: string[], options: SpawnOptions): ChildProcess {
  return spawn(process.execPath, [EXPO_CLI_PATH, ...cliArguments], {
    stdio: ['ignore', 'inherit', 'inherit'],
    ...options,
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      BROWSER: 'none',
      ...options.env,
    },
  });
}
