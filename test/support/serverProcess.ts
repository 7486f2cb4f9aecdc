import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { setTimeout } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

import { systemClock } from '@roamwell/api/core/clock';
import { connectDatabase } from '@roamwell/api/db/database';

const MAIN_PATH = fileURLToPath(new URL('../../apps/api/src/main.ts', import.meta.url));

export async function findFreePorts(portCount: number) {
  const servers = Array.from({ length: portCount }, () => createServer().listen(0, '127.0.0.1'));
  await Promise.all(servers.map((server) => once(server, 'listening')));
  const ports = servers.map((server) => (server.address() as AddressInfo).port);
  await Promise.all(servers.map((server) => once(server.close(), 'close')));
  return ports;
}

/** A restartable child process. `start` rejects with its output if it exits before `isReady`. */
export function createChildProcess(
  [command, ...args]: string[],
  env: NodeJS.ProcessEnv,
  isReady: () => Promise<boolean>,
) {
  let child: ChildProcess | undefined;
  let closed: Promise<unknown[]> | undefined;
  let output = '';

  return {
    /** Standard output and standard error of every run. */
    getOutput: () => output,
    async start() {
      const startedChild = spawn(command, args, { env, stdio: ['ignore', 'pipe', 'pipe'] });
      await once(startedChild, 'spawn');
      const killChild = () => startedChild.kill();
      process.once('exit', killChild);
      child = startedChild;
      closed = once(child, 'close').finally(() => process.off('exit', killChild));
      startedChild.stdout.on('data', (chunk) => (output += chunk));
      startedChild.stderr.on('data', (chunk) => (output += chunk));
      while (!(await isReady().catch(() => false))) {
        const exitStatus = await Promise.race([closed, setTimeout(100)]);
        if (exitStatus) throw new Error(`Exited with code ${exitStatus[0]}: ${output}`);
      }
    },
    /** Resolves to `[exitCode, signal]`. */
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child?.kill(signal);
      return closed;
    },
  };
}

/**
 * Starts the production entry point as a child process, on free ports that survive a restart. The
 * result works with `createOwner`, `createTrackedDog` and the MQTT clients.
 */
export async function startServerProcess(
  environment: { DATABASE_URL: string; SMTP_URL: string } & Record<string, string>,
  nodeArguments = ['--import', 'tsx', MAIN_PATH],
) {
  const [httpPort, mqttPort] = await findFreePorts(2);
  const baseUrl = `http://127.0.0.1:${httpPort}`;
  const child = createChildProcess(
    [process.execPath, ...nodeArguments],
    {
      PATH: process.env.PATH,
      PUBLIC_URL: baseUrl,
      MAIL_FROM: 'alerts@roamwell.test',
      PORT: String(httpPort),
      MQTT_PORT: String(mqttPort),
      LOG_LEVEL: 'warn',
      USER_RATE_LIMIT: '1000000',
      ADDRESS_RATE_LIMIT: '1000000',
      ...environment,
    },
    async () => (await fetch(`${baseUrl}/healthz`)).ok,
  );
  await child.start();
  const db = await connectDatabase(environment.DATABASE_URL);

  return {
    ...child,
    baseUrl,
    mqttUrl: `mqtt://127.0.0.1:${mqttPort}`,
    clock: systemClock,
    /** The test's own database connection. */
    context: { db, clock: systemClock },
    async close() {
      await child.stop('SIGKILL');
      await db.destroy();
    },
  };
}
