import type { CollarSync, PendingChange, SyncState } from '@roamwell/contracts/collars';
import type { FenceSync } from '@roamwell/contracts/fences';

import { listDifferingSettings } from './collarSettings';
import { type ConfigState, getDesiredSettings } from './configState';

const DEFAULT_FAILURE_REASON = 'The collar could not store these fences';

export type FenceChanges = {
  /** The config version of the household's most recently saved fence, or 0 with no fence. */
  latestConfigVersion: number;
  deletions: { id: string; name: string; configVersion: number }[];
};

function getSyncResult(
  { rejection }: ConfigState,
  isConfirmed: boolean,
): { state: SyncState; failureReason: string | null } {
  if (isConfirmed) return { state: 'synced', failureReason: null };
  if (!rejection) return { state: 'pending', failureReason: null };
  return { state: 'failed', failureReason: rejection.reason ?? DEFAULT_FAILURE_REASON };
}

/** A fence deleted after the returned version may still be on the collar. */
export function getConfirmedDeletionVersion(state: ConfigState): number {
  return Math.max(state.acceptedVersion, state.baseVersion);
}

export function buildCollarSync(
  state: ConfigState,
  { latestConfigVersion, deletions }: FenceChanges,
  nowMs: number,
): CollarSync {
  const pendingDeletions = deletions
    .filter(({ configVersion }) => configVersion > getConfirmedDeletionVersion(state))
    .map(({ id, name }) => ({ id, name }));
  const pendingChanges: PendingChange[] = listDifferingSettings(
    getDesiredSettings(state),
    state.settingsHistory.map(({ settings }) => settings),
    nowMs,
  );
  if (state.beaconsVersion > state.answeredVersion) pendingChanges.unshift('beacons');
  if (latestConfigVersion > state.acceptedVersion || pendingDeletions.length > 0) {
    pendingChanges.unshift('fences');
  }
  const isConfirmed = state.acceptedVersion > 0 && pendingChanges.length === 0;
  return { ...getSyncResult(state, isConfirmed), pendingChanges, pendingDeletions };
}

function combineSyncStates(states: SyncState[]): SyncState {
  if (states.includes('failed')) return 'failed';
  return states.length === 0 || states.includes('pending') ? 'pending' : 'synced';
}

export function buildFenceSync(
  fence: { id: string; version: number; configVersion: number },
  pairedCollars: { id: string; dogId: string; configState: ConfigState }[],
): FenceSync {
  const collars = pairedCollars.map(({ id, dogId, configState }) => ({
    collarId: id,
    dogId,
    ...getSyncResult(configState, fence.configVersion <= configState.acceptedVersion),
  }));
  const syncState = combineSyncStates(collars.map(({ state }) => state));
  return { id: fence.id, version: fence.version, syncState, collars };
}
