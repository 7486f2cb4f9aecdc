import { setTimeout } from 'node:timers/promises';

import { accountEndpoints } from '@roamwell/contracts/accounts';
import { commandEndpoints } from '@roamwell/contracts/commands';
import { getFixTopic } from '@roamwell/contracts/topics';
import { afterAll, expect, onTestFinished, test } from 'vitest';

import { createMember } from '../../support/accounts';
import { getPosition } from '../../support/coordinates';
import { connectApp, connectCollar } from '../../support/mqttClients';
import { createTrackedDog, getTimestamp } from '../../support/trackedDog';
import { expectOrderedFixes } from '../fixes';
import { startDeployment } from './deployment';

const DOG_COUNT = 9;
const FIX_INTERVAL_MS = 50;

const { nodes, replicas, close } = await startDeployment({ nodeCount: 3 });
afterAll(close);
const [server] = replicas;

/** Like a collar, it keeps each fix until its PUBACK. After a failure it tries the next node. */
function startReporting({ credentials }, firstNodeIndex) {
  const reporter = { collar: undefined, acknowledgedFixCount: 0, stop: stopReporting };
  let nodeIndex = firstNodeIndex;
  let isStopped = false;

  async function reportFixes() {
    let ts = getTimestamp(server);
    while (!isStopped) {
      try {
        const { mqttUrl } = nodes[nodeIndex % nodes.length];
        reporter.collar ??= await connectCollar({ ...server, mqttUrl }, credentials);
        await reporter.collar.sendFix(getPosition(50, 50), { ts });
        reporter.acknowledgedFixCount++;
        ts = new Date(Date.parse(ts) + FIX_INTERVAL_MS).toISOString();
      } catch {
        reporter.collar = undefined;
        nodeIndex++;
      }
      await setTimeout(FIX_INTERVAL_MS);
    }
  }

  const stopped = reportFixes();
  function stopReporting() {
    isStopped = true;
    return stopped;
  }
  onTestFinished(() => void stopReporting());
  return reporter;
}

async function waitForProgress(getCounts) {
  const initialCounts = getCounts();
  await expect
    .poll(() => Math.min(...getCounts().map((count, index) => count - initialCounts[index])))
    .toBeGreaterThan(10);
}

test('a cluster loses nothing and keeps working when a node is killed under load', async () => {
  const trackedDogs = await Promise.all(
    Array.from({ length: DOG_COUNT }, () => createTrackedDog(server)),
  );
  const reporters = trackedDogs.map(startReporting);
  // This dog's collar and both replicas start on the first node, and its app on the last.
  const [{ owner, dog, credentials }] = trackedDogs;
  const fixTopic = getFixTopic(credentials.id);
  const member = await createMember(server, owner);
  const app = await connectApp({ baseUrl: nodes[2].webMqttUrl }, member, [fixTopic]);
  const getCounts = () => [
    app.getMessages(fixTopic).length,
    ...reporters.map(({ acknowledgedFixCount }) => acknowledgedFixCount),
  ];
  await waitForProgress(getCounts);

  await nodes[0].kill();
  await waitForProgress(getCounts);

  for (const { baseUrl } of replicas) {
    await expect.poll(async () => (await fetch(`${baseUrl}/healthz`)).status).toBe(200);
  }
  const body = { dogId: dog.id, kind: 'recall' };
  const { id: commandId } = await owner.call(commandEndpoints.createCommand, { body });
  await expect
    .poll(() => reporters[0].collar?.downlinkMessages)
    .toContainEqual(expect.objectContaining({ commandId }));
  await member.call(accountEndpoints.signOut);
  await app.closed;

  await Promise.all(reporters.map(({ stop }) => stop()));
  for (const [index, { acknowledgedFixCount }] of reporters.entries()) {
    await expectOrderedFixes(server, [trackedDogs[index]], acknowledgedFixCount);
  }
});
