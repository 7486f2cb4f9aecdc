import type { Page } from '@playwright/test';
import type { FeedbackMode } from '@roamwell/contracts/tracking';

import type { TestAccount } from '../../support/accounts';
import { getPosition } from '../../support/coordinates';
import type { TestCollar } from '../../support/mqttClients';
import { createFence } from '../../support/records';
import type { TestServer } from '../../support/testServer';
import { getTimestamp } from '../../support/trackedDog';
import { createLocatedDog } from './liveMap';

/** Biscuit, in the middle of the Safe square. */
export async function createFencedDog(server: TestServer, owner: TestAccount, name?: string) {
  await createFence(owner);
  return createLocatedDog(server, owner, getPosition(50, 50), name);
}

export function getBanner(page: Page, name = 'Biscuit') {
  return page.getByTestId('incident-banner').filter({ hasText: name });
}

export function sendFeedbackMode(
  server: TestServer,
  collar: TestCollar,
  feedbackMode: FeedbackMode,
) {
  const status = { ts: getTimestamp(server), batteryPct: 64, charging: false, feedbackMode };
  return collar.sendMessage({ type: 'collarStatus', ...status });
}

/** Moves the server's clock. The app reads it on the return to the foreground that follows. */
export async function advanceClocks(page: Page, server: TestServer, durationMs: number) {
  server.clock.advanceTime(durationMs);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}

/** A flight from (50,50) out to (170,80) and back, with a fix every 5 s of server time. */
export async function sendFlightAndReturn(server: TestServer, collar: TestCollar) {
  const event = await collar.sendDanger({ ...getPosition(50, 50), motionStress: true });
  for (const [index, eastM] of [50, 90, 130, 170, 130, 90].entries()) {
    await collar.sendFix(getPosition(eastM, 50 + index * 10 - (index > 3 ? 20 : 0)), {
      speedMps: 8,
    });
    server.clock.advanceTime(5000);
  }
  return event;
}
