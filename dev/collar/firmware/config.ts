import { isDeepStrictEqual } from 'node:util';

import type { BeaconSettings } from '@roamwell/contracts/beacons';
import type { ConfigMessage } from '@roamwell/contracts/collarMessages';
import { DEFAULT_FENCE_FEEDBACK, type FenceFeedback } from '@roamwell/contracts/feedback';
import type { Polygon } from '@roamwell/contracts/fences';
import { preparePolygon } from '@roamwell/domain/geometry';
import type { ZoneFence } from '@roamwell/domain/zones';

export type StoredFence = ZoneFence & { version: number; polygon: Polygon };

export type StoredConfig = {
  /** The last accepted version, or 0. */
  version: number;
  /** An unchanged fence, and an unchanged list, keep their object identity across configs. */
  fences: StoredFence[];
  beacons: BeaconSettings[];
  fenceFeedback: FenceFeedback;
  pausedUntilMs: number;
  dangerModeEnabled: boolean;
};

export const EMPTY_CONFIG: StoredConfig = {
  version: 0,
  fences: [],
  beacons: [],
  fenceFeedback: DEFAULT_FENCE_FEEDBACK,
  pausedUntilMs: 0,
  dangerModeEnabled: true,
};

const MISSING_POLYGON_REASON = 'The collar is missing a fence shape';

/** Returns null when `message` omits a polygon that `storedFences` does not hold. */
function resolveFences(storedFences: StoredFence[], message: ConfigMessage): StoredFence[] | null {
  const storedById = new Map(storedFences.map((fence) => [fence.id, fence]));
  const fences: StoredFence[] = [];
  for (const { polygon, ...fields } of message.fences) {
    const stored = storedById.get(fields.id);
    const isUnchanged =
      stored &&
      isDeepStrictEqual(stored, { ...stored, ...fields, polygon: polygon ?? stored.polygon });
    if (isUnchanged) fences.push(stored);
    else if (polygon) fences.push({ ...fields, polygon, prepared: preparePolygon(polygon) });
    else return null;
  }
  const isSameList =
    fences.length === storedFences.length &&
    fences.every((fence) => storedById.get(fence.id) === fence);
  return isSameList ? storedFences : fences;
}

/** A rejected `message` leaves `version` and `fences` as they were; its other fields still apply. */
export function applyConfig(
  config: StoredConfig,
  message: ConfigMessage,
  storageFailure: string | null,
): { config: StoredConfig; rejectionReason: string | null } {
  const settings = {
    beacons: message.beacons,
    fenceFeedback: message.fenceFeedback,
    pausedUntilMs: message.pausedUntil ? Date.parse(message.pausedUntil) : 0,
    dangerModeEnabled: message.dangerModeEnabled,
  };
  const fences = storageFailure ? null : resolveFences(config.fences, message);
  if (!fences) {
    return {
      config: { ...config, ...settings },
      rejectionReason: storageFailure ?? MISSING_POLYGON_REASON,
    };
  }
  return { config: { ...settings, version: message.configVersion, fences }, rejectionReason: null };
}
