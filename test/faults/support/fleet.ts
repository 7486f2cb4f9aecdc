import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';

import { expect, onTestFinished } from 'vitest';

import { getPosition } from '../../support/coordinates';
import { connectCollar } from '../../support/mqttClients';
import { createTrackedDog, getTimestamp } from '../../support/trackedDog';

const COLLAR_COUNT = 6;
const SEND_INTERVAL_MS = 10;
const RECONNECT_DELAY_MS = 100;
export const ALERT_KINDS = ['danger', 'fenceExit', 'lowBattery'];

/** Runs a collar as the protocol requires: it sends each message again until its PUBACK. */
async function startCollar(server, signal) {
  const trackedDog = await createTrackedDog(server);
  const acknowledgedFixTimes = [];
  const buffer = [];
  let { collar } = trackedDog;
  let eastM = 50;
  let lastFixMs = 0;

  function bufferFix() {
    lastFixMs = Math.max(lastFixMs + 1, server.clock.getNow().getTime());
    const ts = new Date(lastFixMs).toISOString();
    buffer.push({ type: 'fix', ts, ...getPosition(eastM, 50), accuracyM: 5, speedMps: 1 });
  }

  async function sendMessages() {
    while (!signal.aborted) {
      if (buffer.length === 0) bufferFix();
      try {
        collar ??= await connectCollar(server, trackedDog.credentials);
        await collar.sendMessage(buffer[0]);
        const { type, ts } = buffer.shift();
        if (type === 'fix') acknowledgedFixTimes.push(ts);
        await setTimeout(SEND_INTERVAL_MS);
      } catch {
        collar = undefined;
        await setTimeout(RECONNECT_DELAY_MS);
      }
    }
    await collar?.close();
  }

  return {
    ...trackedDog,
    acknowledgedFixTimes,
    stopped: sendMessages(),
    /** Buffers one cause for each of `ALERT_KINDS`. */
    bufferAlertCauses() {
      const ts = getTimestamp(server);
      eastM = 150;
      bufferFix();
      buffer.push(
        { type: 'danger', eventId: randomUUID(), ts, speedMps: 9, feedbackLowered: true },
        { type: 'collarStatus', ts, batteryPct: 15, charging: false },
      );
    },
  };
}

/** Starts households whose collars send fixes until `verifyDelivery` or the end of the test. */
export async function startFleet(server) {
  const controller = new AbortController();
  onTestFinished(() => controller.abort());
  const dogs = await Promise.all(
    Array.from({ length: COLLAR_COUNT }, () => startCollar(server, controller.signal)),
  );

  /** Waits until each collar has emptied its buffer and sent new fixes. */
  async function waitForProgress() {
    const expectedCounts = dogs.map((dog) => dog.acknowledgedFixTimes.length + 5);
    const hasProgressed = () =>
      dogs.every((dog, index) => dog.acknowledgedFixTimes.length >= expectedCounts[index]);
    await expect.poll(hasProgressed).toBe(true);
  }

  /** Ends every delay, backoff and lease, and returns the notifications that are left. */
  async function expediteNotifications() {
    const { db } = server.context;
    const selectIds = db.selectFrom('notifications').select('id');
    await db
      .updateTable('notifications')
      .set({ dueAt: new Date(0) })
      .where('id', 'in', selectIds.forUpdate().skipLocked())
      .execute();
    return selectIds.execute();
  }

  await waitForProgress();
  return {
    dogs,
    waitForProgress,
    bufferAlertCauses: () => dogs.forEach((dog) => dog.bufferAlertCauses()),
    /** Asserts that every acknowledged fix is stored, and every alert is stored and e-mailed once. */
    async verifyDelivery(listMail) {
      await waitForProgress();
      controller.abort();
      await Promise.all(dogs.map(({ stopped }) => stopped));
      await expect.poll(expediteNotifications, { interval: 200 }).toEqual([]);
      for (const { owner, acknowledgedFixTimes, listFixes, listAlertKinds } of dogs) {
        expect((await listFixes()).map(({ ts }) => ts)).toEqual(acknowledgedFixTimes);
        expect(await listAlertKinds()).toEqual(ALERT_KINDS);
        const mail = listMail().filter(({ to }) => to === owner.user.email);
        expect(mail).toHaveLength(ALERT_KINDS.length);
        expect(new Set(mail.map(({ subject }) => subject)).size).toBe(ALERT_KINDS.length);
      }
    },
  };
}
