import type { UplinkOf } from '@roamwell/contracts/collarMessages';

import { MINUTE_MS } from '../time';
import {
  type CollarSettings,
  DEFAULT_COLLAR_SETTINGS,
  listDifferingSettings,
} from './collarSettings';

const MIN_RESEND_DELAY_MS = 5000;
const MAX_RESEND_DELAY_MS = 10 * MINUTE_MS;
/** A slow cellular link. */
const TRANSFER_BYTES_PER_SECOND = 10_000;
/** Past this many unanswered versions, changes are coalesced into the next resend. */
const MAX_IN_FLIGHT_VERSIONS = 8;
/** A collar that reports an older version than these gets a full config. */
const MAX_SENT_VERSIONS = 64;

/** What the server requires of one collar, and what it knows that collar to hold. */
export type ConfigState = {
  desiredVersion: number;
  /** The version that last changed or retried the fences. An older rejection is obsolete. */
  fencesVersion: number;
  /** The version that last changed the beacons since the collar was paired, or 0. */
  beaconsVersion: number;
  /** The collar holds no fence or beacon that was deleted at or before this version. */
  baseVersion: number;
  /** The version whose fences the collar holds, or 0. */
  acceptedVersion: number;
  /** The newest version that the collar accepted or rejected, or 0. */
  answeredVersion: number;
  /** Ascending. Versions come from a global sequence, so only these can be acknowledged. */
  sentVersions: number[];
  /** Every set of settings that the collar may hold, oldest first. The last is the desired one. */
  settingsHistory: { version: number; settings: CollarSettings }[];
  rejection: { reason: string | null } | null;
  /** How often `desiredVersion` was sent in this session. */
  sendCount: number;
  /** When the config is due to be sent, or null once the collar has answered it. */
  sendAtMs: number | null;
};

export function createConfigState(): ConfigState {
  return {
    desiredVersion: 0,
    fencesVersion: 0,
    beaconsVersion: 0,
    baseVersion: 0,
    acceptedVersion: 0,
    answeredVersion: 0,
    sentVersions: [],
    settingsHistory: [{ version: 0, settings: DEFAULT_COLLAR_SETTINGS }],
    rejection: null,
    sendCount: 0,
    sendAtMs: null,
  };
}

export function getDesiredSettings({ settingsHistory }: ConfigState): CollarSettings {
  return settingsHistory[settingsHistory.length - 1].settings;
}

export function hasUnconfirmedFences(state: ConfigState): boolean {
  return state.acceptedVersion < state.fencesVersion;
}

function setDesiredVersion(state: ConfigState, version: number, nowMs: number): ConfigState {
  const inFlightCount = state.sentVersions.filter((sent) => sent > state.answeredVersion).length;
  const delayMs = inFlightCount < MAX_IN_FLIGHT_VERSIONS ? 0 : MIN_RESEND_DELAY_MS;
  return {
    ...state,
    desiredVersion: version,
    sendCount: 0,
    sendAtMs: Math.min(state.sendAtMs ?? Infinity, nowMs + delayMs),
  };
}

/** Keeps only the last of equal entries, which bounds the history of a silent collar. */
function deduplicateHistory(
  history: ConfigState['settingsHistory'],
  nowMs: number,
): ConfigState['settingsHistory'] {
  return history.filter(({ settings }, index) =>
    history
      .slice(index + 1)
      .every((later) => listDifferingSettings(later.settings, [settings], nowMs).length > 0),
  );
}

export function changeFences(state: ConfigState, version: number, nowMs: number): ConfigState {
  return { ...setDesiredVersion(state, version, nowMs), fencesVersion: version, rejection: null };
}

export function changeBeacons(state: ConfigState, version: number, nowMs: number): ConfigState {
  return { ...setDesiredVersion(state, version, nowMs), beaconsVersion: version };
}

/** Returns `state` itself when `changes` equal the desired settings. */
export function changeSettings(
  state: ConfigState,
  changes: Partial<CollarSettings>,
  version: number,
  nowMs: number,
): ConfigState {
  const previousSettings = getDesiredSettings(state);
  const settings = { ...previousSettings, ...changes };
  if (listDifferingSettings(settings, [previousSettings], nowMs).length === 0) return state;
  return {
    ...setDesiredVersion(state, version, nowMs),
    settingsHistory: deduplicateHistory([...state.settingsHistory, { version, settings }], nowMs),
  };
}

function resetAcknowledgements(state: ConfigState, version: number, nowMs: number): ConfigState {
  const resetState = { ...state, acceptedVersion: 0, answeredVersion: 0, sentVersions: [] };
  return changeFences(resetState, version, nowMs);
}

/** A claim or a release: nothing that was sent before `version` can be acknowledged any more. */
export function changePairing(
  state: ConfigState,
  settings: Partial<CollarSettings>,
  version: number,
  nowMs: number,
): ConfigState {
  const resetState = {
    ...resetAcknowledgements(state, version, nowMs),
    baseVersion: version,
    beaconsVersion: 0,
  };
  return changeSettings(resetState, { ...DEFAULT_COLLAR_SETTINGS, ...settings }, version, nowMs);
}

export function isConfigDue({ sendAtMs }: ConfigState, nowMs: number): boolean {
  return sendAtMs !== null && sendAtMs <= nowMs;
}

/** The resend waits for `byteLength` bytes to transfer, or copies would queue ahead of commands. */
export function markConfigSent(state: ConfigState, nowMs: number, byteLength = 0): ConfigState {
  const transferMs = Math.floor(byteLength / TRANSFER_BYTES_PER_SECOND) * 1000;
  const backoffMs = Math.min(MIN_RESEND_DELAY_MS * 2 ** state.sendCount, MAX_RESEND_DELAY_MS);
  const sentVersions = [...new Set([...state.sentVersions, state.desiredVersion])];
  return {
    ...state,
    sentVersions: sentVersions.slice(-MAX_SENT_VERSIONS),
    sendCount: state.sendCount + 1,
    sendAtMs: nowMs + transferMs + backoffMs,
  };
}

export function applyConfigAck(
  state: ConfigState,
  { configVersion: version, accepted, reason }: Omit<UplinkOf<'configAck'>, 'type'>,
): ConfigState {
  if (!state.sentVersions.includes(version) || version < state.acceptedVersion) return state;
  const answeredState: ConfigState = {
    ...state,
    answeredVersion: Math.max(state.answeredVersion, version),
    settingsHistory: state.settingsHistory.filter(
      (_entry, index, history) => (history[index + 1]?.version ?? Infinity) > version,
    ),
    sendAtMs: version === state.desiredVersion ? null : state.sendAtMs,
  };
  const hasCurrentFences = version >= state.fencesVersion;
  if (accepted) {
    const rejection = hasCurrentFences ? null : state.rejection;
    return { ...answeredState, acceptedVersion: version, rejection };
  }
  // A collar that rejects fences which it already holds is missing nothing.
  return hasCurrentFences && hasUnconfirmedFences(state)
    ? { ...answeredState, rejection: { reason: reason || null } }
    : answeredState;
}

/** True when `reportedVersion` shows that the collar no longer holds the fences that it accepted. */
export function hasLostConfig(state: ConfigState, reportedVersion: number): boolean {
  if (state.acceptedVersion === 0 || reportedVersion === state.acceptedVersion) return false;
  return reportedVersion < state.acceptedVersion || !state.sentVersions.includes(reportedVersion);
}

/** `version` is new, so that a late acknowledgement from before the loss cannot count. */
export function markConfigLost(state: ConfigState, version: number, nowMs: number): ConfigState {
  return { ...resetAcknowledgements(state, version, nowMs), baseVersion: state.acceptedVersion };
}

/** `reportedVersion` stands in for a lost acknowledgement. Check `hasLostConfig` first. */
export function applySessionStart(
  state: ConfigState,
  reportedVersion: number,
  nowMs: number,
): ConfigState {
  const nextState = applyConfigAck(state, { configVersion: reportedVersion, accepted: true });
  if (reportedVersion === nextState.desiredVersion && nextState.sendAtMs === null) return nextState;
  // A collar that holds no known config may also be back at its default settings.
  const resetHistory = nextState.acceptedVersion === 0 ? createConfigState().settingsHistory : [];
  return {
    ...nextState,
    settingsHistory: deduplicateHistory([...resetHistory, ...nextState.settingsHistory], nowMs),
    sendCount: 0,
    sendAtMs: nowMs,
  };
}
