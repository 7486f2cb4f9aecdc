import { runTransaction } from '@roamwell/api/core/transaction';
import { createAlerts } from '@roamwell/api/services/alerts/alerts';
import type { AlertContent } from '@roamwell/contracts/alerts';

import type { TestServer } from './testServer';

type ZonePayload = Extract<AlertContent, { kind: 'fenceExit' }>['payload'];

export const LOW_BATTERY = {
  kind: 'lowBattery',
  payload: { batteryPct: 20, thresholdPct: 20 },
} as const;

export function buildZoneContent(
  kind: 'fenceExit' | 'restrictedEntry' = 'fenceExit',
  overrides: Partial<ZonePayload> = {},
) {
  const fenceName = kind === 'fenceExit' ? 'Yard' : 'Pond';
  const payload: ZonePayload = { cause: 'movement', fenceName, isPast: false, returnedAt: null };
  return { kind, payload: { ...payload, ...overrides } };
}

/** Creates an alert with its notifications, as a rule would. The default is a fence exit now. */
export async function createAlert(
  server: TestServer,
  dog: { id: string; householdId: string },
  overrides: Partial<Pick<AlertContent, 'kind' | 'ts' | 'payload'>> = {},
) {
  const ts = server.context.clock.getNow().toISOString();
  const content = { ...buildZoneContent(), ts, ...overrides } as AlertContent;
  const [alert] = await runTransaction(server.context, (transaction) =>
    createAlerts(transaction, [{ dogId: dog.id, householdId: dog.householdId, content }]),
  );
  return alert;
}
