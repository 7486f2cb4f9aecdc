import { once } from 'node:events';

import { readSettings } from '@roamwell/api/core/settings';
import { runEntryPoint, StartupError } from '@roamwell/api/core/startupError';

import { getPublicHost, isLoopbackHost } from './addresses';
import { resolveAppPort, startAppServer } from './appServer';
import { DEMO_MEMBER, DEMO_OWNER } from './seed/demoData';
import { type DevSettings, devSettingsSchema } from './settings';
import { type DevStack, startDevStack } from './stack';

const LABEL_WIDTH = 19;
const PARENT_POLL_INTERVAL_MS = 200;
const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

function formatSummary({ host, appPort }: DevSettings, stack: DevStack): string {
  const publicHost = getPublicHost(host);
  const unclaimedCollars = stack.fleet.listCollars().filter(({ dogId }) => !dogId);
  const rows = [
    ['App', `http://${publicHost}:${appPort}`],
    ...(isLoopbackHost(host) ? [] : [['Expo Go (Android)', `exp://${publicHost}:${appPort}`]]),
    ['Collar console', `http://${publicHost}:${stack.consolePort}`],
    ['API', `http://${publicHost}:${stack.apiPort}`],
    ['MQTT', `mqtt://${publicHost}:${stack.mqttPort}`],
    [],
    ...[DEMO_OWNER, DEMO_MEMBER].map(({ displayName, email, password }) => [
      displayName,
      `${email} / ${password}`,
    ]),
    [],
    ...unclaimedCollars.map(({ serial }) => ['Unclaimed collar', serial]),
  ];
  const lines = rows.map(([label, value]) =>
    label ? `  ${label.padEnd(LABEL_WIDTH)}${value}` : '',
  );
  return ['Roamwell is running. Press Ctrl-C to stop.', '', ...lines, ''].join('\n');
}

/** Aborts on one of `STOP_SIGNALS`, or when the process `parentPid` exits. */
function createStopSignal(parentPid: number): AbortSignal {
  const controller = new AbortController();
  // The listeners stay registered: npm forwards a terminal's SIGINT, so it can arrive twice.
  for (const signal of STOP_SIGNALS) process.on(signal, () => controller.abort());
  // npm forwards SIGTERM only to its script shell, and dash exits without passing it on.
  setInterval(() => {
    if (process.ppid !== parentPid) controller.abort();
  }, PARENT_POLL_INTERVAL_MS).unref();
  return controller.signal;
}

await runEntryPoint(async () => {
  const parentPid = process.ppid;
  const environmentSettings = readSettings(devSettingsSchema);
  const settings = { ...environmentSettings, appPort: await resolveAppPort(environmentSettings) };
  const stack = await startDevStack(settings);
  const stopSignal = createStopSignal(parentPid);
  const appServer = startAppServer(settings, stack);
  void appServer.ready.then(() => console.log(formatSummary(settings, stack)));

  await Promise.race([once(stopSignal, 'abort'), appServer.exited]);
  await Promise.all([appServer.close(), stack.close()]);
  if (!stopSignal.aborted)
    throw new StartupError('Expo exited: fix the error above, then run npm run dev again.');
});
