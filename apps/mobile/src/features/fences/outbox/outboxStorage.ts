import { deviceStorage, RETAINED_KEY_PREFIX } from '@/src/services/deviceStorage';

import type { FenceEdit } from './fenceEdits';

/** This key names no user. It is removed when a session ends, so it belongs to the current one. */
const VERSION_1_KEY = 'roamwell.fenceOutbox.v1';

function getStorageKey(userId: string): string {
  return `${RETAINED_KEY_PREFIX}fenceOutbox.v2.${userId}`;
}

async function readEdits(key: string): Promise<FenceEdit[]> {
  return JSON.parse((await deviceStorage.getItem(key)) ?? '[]') as FenceEdit[];
}

export async function storeEdits(userId: string, edits: FenceEdit[]): Promise<void> {
  if (edits.length > 0) await deviceStorage.setItem(getStorageKey(userId), JSON.stringify(edits));
  else await deviceStorage.removeItem(getStorageKey(userId));
  await deviceStorage.removeItem(VERSION_1_KEY);
}

export async function loadEdits(userId: string): Promise<FenceEdit[]> {
  const edits = await readEdits(getStorageKey(userId));
  if (edits.length > 0) return edits;
  const version1Edits = await readEdits(VERSION_1_KEY);
  // After a failed migration, the next `storeEdits` completes it.
  if (version1Edits.length > 0) await storeEdits(userId, version1Edits).catch(() => undefined);
  return version1Edits;
}
