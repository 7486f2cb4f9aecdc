import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { setTimeout } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

import { waitForListener } from '@roamwell/api/core/startupError';

import { getLocalHost, isLoopbackHost } from './addresses';
import { spawnExpo } from './expoCli';
import type { DevSettings } from './settings';
import type { DevStack } from './stack';

const APP_DIRECTORY = fileURLToPath(new URL('app', import.meta.url));
const STATUS_POLL_INTERVAL_MS = 200;

type AppServer = {
  /** Resolves once Expo answers requests. Stays pending if Expo exits first. */
  ready: Promise<void>;
  exited: Promise<unknown>;
  close: () => Promise<void>;
};

/** Returns `appPort` once it is known to be free, or a free port for 0. Expo would prompt instead. */
export async function resolveAppPort({ host, appPort }: DevSettings): Promise<number> {
  const listener = createServer().listen(appPort, host);
  await waitForListener(once(listener, 'listening'), 'APP_PORT', appPort);
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}

async function waitForResponse(url: string): Promise<void> {
  while (!(await fetch(url, { method: 'HEAD' }).catch(() => undefined)))
    await setTimeout(STATUS_POLL_INTERVAL_MS, undefined, { ref: false });
}

/** Starts Expo's development server for dev/app. */
export function startAppServer({ host, appPort }: DevSettings, stack: DevStack): AppServer {
  const hostType = isLoopbackHost(host) ? 'localhost' : 'lan';
  const expo = spawnExpo(['start', '--port', String(appPort), '--host', hostType], {
    cwd: APP_DIRECTORY,
    env: {
      EXPO_PUBLIC_API_PORT: String(stack.apiPort),
      EXPO_PUBLIC_CONSOLE_PORT: String(stack.consolePort),
    },
  });
  const exited = once(expo, 'exit');
  // Also runs after an uncaught exception, which would otherwise leave Expo holding its port.
  process.once('exit', () => expo.kill());
  return {
    ready: waitForResponse(`http://${getLocalHost(host)}:${appPort}/status`),
    exited,
    async close() {
      expo.kill();
      await exited;
    },
  };
}
