import type {
  CommandMessage,
  ConfigMessage,
  DownlinkMessage,
  ReportedFix,
  UplinkOf,
} from '@roamwell/contracts/collarMessages';
import type { CommandKind } from '@roamwell/contracts/commands';
import type { FeedbackEvent, FenceFeedback } from '@roamwell/contracts/feedback';
import type { FeedbackMode } from '@roamwell/contracts/tracking';
import { STATIC_DURING_DANGER_REASON } from '@roamwell/domain/danger';

import { createActivityRecorder } from './activityRecorder';
import { type BeaconReading, createBeaconEnforcer } from './beaconEnforcer';
import { createBeaconReporter } from './beaconReporter';
import { createCommandFilter } from './commandFilter';
import { applyConfig, EMPTY_CONFIG, type StoredConfig } from './config';
import type { StressReading } from './dangerDetector';
import { createDangerMode } from './dangerMode';
import type { PulseHistory } from './feedbackLimiter';
import { createFenceEnforcer } from './fenceEnforcer';
import { createUplinkBuffer, type PendingUplink } from './uplinkBuffer';

const FIRMWARE_VERSION = '1.0.0-sim';
const MOVING_FIX_INTERVAL_MS = 2000;
const RESTING_FIX_INTERVAL_MS = 4000;
const STATUS_INTERVAL_MS = 60_000;
const EXPIRED_COMMAND_REASON = 'The command arrived too late';
const FEEDBACK_OVERRIDE_MS: Partial<Record<CommandKind, number>> = { recall: 30_000, stay: 60_000 };

export type PowerReading = { batteryPct: number; charging: boolean };

export type FirmwareEvent =
  | ({ type: 'fenceFeedback' | 'beaconFeedback' } & FenceFeedback)
  | {
      type: 'commandExecuted' | 'commandExpired' | 'commandRefused';
      kind: CommandKind;
      intensity?: number;
    }
  | { type: 'dangerDetected'; eventId: string; feedbackLowered: boolean }
  | { type: 'configAccepted'; configVersion: number; fenceCount: number }
  | { type: 'configRejected'; configVersion: number; reason: string }
  | { type: 'configErased' };

type FirmwareOptions = { createEventId: () => string; onEvent: (event: FirmwareEvent) => void };

export type FirmwareState = {
  isClaimed: boolean;
  config: StoredConfig;
  feedbackMode: FeedbackMode;
  isInDanger: boolean;
  bufferedMessageCount: number;
  rejectsNextConfig: boolean;
};

export type Firmware = {
  /** Returns the first message of a new connection. */
  startSession: () => UplinkOf<'sessionStart'>;
  handleDownlink: (message: DownlinkMessage, nowMs: number) => void;
  handleFix: (fix: ReportedFix, stress: StressReading, beaconReadings: BeaconReading[]) => void;
  handlePowerReading: (reading: PowerReading, nowMs: number) => void;
  getNextUplink: () => PendingUplink | null;
  getState: (nowMs: number) => FirmwareState;
  /** Fault injection: the next config is rejected with `reason`. Null clears the fault. */
  setStorageFailure: (reason: string | null) => void;
  /** Fault injection: a reboot with corrupt config storage. The caller must reconnect. */
  eraseConfig: () => void;
};

/** The collar's logic. It has no I/O, timer or clock, so it behaves the same with no connection. */
export function createFirmware({ createEventId, onEvent }: FirmwareOptions): Firmware {
  const buffer = createUplinkBuffer();
  const pulseHistory: PulseHistory = { timesMs: [] };
  const fenceEnforcer = createFenceEnforcer(pulseHistory);
  const beaconEnforcer = createBeaconEnforcer(pulseHistory);
  const beaconReporter = createBeaconReporter();
  const commandFilter = createCommandFilter();
  let dangerMode = createDangerMode(createEventId);
  let activityRecorder = createActivityRecorder();
  let config = EMPTY_CONFIG;
  let isClaimed = false;
  let isCharging = false;
  let overrideUntilMs = 0;
  /** The reply to the highest config version of this connection. */
  let sessionConfigAck: UplinkOf<'configAck'> | null = null;
  let storageFailure: string | null = null;
  let lastReportedFix: ReportedFix | null = null;
  let lastStatus: UplinkOf<'collarStatus'> | null = null;

  function isFeedbackSuppressed(nowMs: number): boolean {
    return isCharging || nowMs < config.pausedUntilMs || nowMs < overrideUntilMs;
  }

  /** Suppression disarms fences and beacons, so that its end cannot start feedback. */
  function applySuppression(nowMs: number): void {
    if (!isFeedbackSuppressed(nowMs)) return;
    fenceEnforcer.disarmFences();
    beaconEnforcer.disarmBeacons();
  }

  function getFeedbackMode(nowMs: number): FeedbackMode {
    if (isFeedbackSuppressed(nowMs)) return 'off';
    const isLowered = dangerMode.isActive(nowMs) || dangerMode.isAwaitingReturn(config);
    return isLowered || fenceEnforcer.isToneOnly(nowMs) ? 'toneOnly' : 'normal';
  }

  function storeConfig(nextConfig: StoredConfig): void {
    config = nextConfig;
    fenceEnforcer.setFences(config.fences);
    beaconEnforcer.setBeacons(config.beacons);
  }

  function handleConfig(message: ConfigMessage): void {
    const { configVersion } = message;
    if (sessionConfigAck && configVersion <= sessionConfigAck.configVersion) {
      if (configVersion === sessionConfigAck.configVersion) buffer.addMessage(sessionConfigAck);
      return;
    }
    if (isClaimed && !message.claimed) {
      buffer.clearMessages();
      lastStatus = null;
      activityRecorder = createActivityRecorder();
      dangerMode = createDangerMode(createEventId);
    }
    isClaimed = message.claimed;
    dangerMode.resumeFeedback(message.resumedDangerEventId);

    const isStored = configVersion === config.version;
    // A release deletes fences and stores none, so it cannot fail.
    const failure = isStored || !isClaimed ? null : storageFailure;
    if (failure) storageFailure = null;
    const { config: nextConfig, rejectionReason: reason } = applyConfig(config, message, failure);
    storeConfig(nextConfig);
    sessionConfigAck = {
      type: 'configAck',
      configVersion,
      accepted: !reason,
      ...(reason && { reason }),
    };
    buffer.addMessage(sessionConfigAck);
    if (reason) onEvent({ type: 'configRejected', configVersion, reason });
    else if (!isStored)
      onEvent({ type: 'configAccepted', configVersion, fenceCount: config.fences.length });
  }

  function handleCommand(command: CommandMessage, nowMs: number): void {
    const { commandId, kind, intensity } = command;
    const verdict = commandFilter.admitCommand(command, nowMs);
    // The first delivery's result is buffered until its PUBACK, so a duplicate needs no reply.
    if (verdict === 'duplicate') return;
    const isExpired = verdict === 'expired';
    if (isExpired || (kind === 'static' && dangerMode.isStaticBlocked(nowMs))) {
      const reason = isExpired ? EXPIRED_COMMAND_REASON : STATIC_DURING_DANGER_REASON;
      buffer.addMessage({ type: 'commandAck', commandId, status: 'failed', reason });
      onEvent({ type: isExpired ? 'commandExpired' : 'commandRefused', kind, intensity });
      return;
    }
    buffer.addMessage({ type: 'commandAck', commandId, status: 'delivered' });
    overrideUntilMs = Math.max(overrideUntilMs, nowMs + (FEEDBACK_OVERRIDE_MS[kind] ?? 0));
    onEvent({ type: 'commandExecuted', kind, intensity });
    buffer.addMessage({ type: 'commandAck', commandId, status: 'executed' });
  }

  function recordActivity({ ts, activityState = null }: ReportedFix): void {
    const sample = activityRecorder.recordReading(
      isCharging ? null : activityState,
      Date.parse(ts),
    );
    if (sample) buffer.addMessage({ type: 'activitySamples', samples: [sample] });
  }

  function isFixReportDue(fix: ReportedFix): boolean {
    if (dangerMode.isActive(Date.parse(fix.ts))) return true;
    if (!lastReportedFix || fix.activityState !== lastReportedFix.activityState) return true;
    const intervalMs =
      fix.activityState === 'rest' ? RESTING_FIX_INTERVAL_MS : MOVING_FIX_INTERVAL_MS;
    return Date.parse(fix.ts) - Date.parse(lastReportedFix.ts) >= intervalMs;
  }

  function giveFeedback(
    source: FeedbackEvent['source'],
    feedback: FenceFeedback,
    ts: string,
  ): void {
    buffer.addMessage({ type: 'feedback', eventId: createEventId(), ts, source, ...feedback });
    onEvent({ type: `${source}Feedback`, ...feedback });
  }

  return {
    getNextUplink: buffer.getNextUplink,
    startSession() {
      sessionConfigAck = null;
      beaconReporter.clearReports();
      return { type: 'sessionStart', firmware: FIRMWARE_VERSION, configVersion: config.version };
    },
    handleDownlink(message, nowMs) {
      if (message.type === 'config') handleConfig(message);
      else handleCommand(message, nowMs);
      applySuppression(nowMs);
    },
    handleFix(fix, stress, readings) {
      if (!isClaimed) return;
      recordActivity(fix);
      const { event, isToneOnly } = dangerMode.evaluateFix(fix, stress, config);
      if (event) {
        buffer.addMessage(event);
        const { eventId, feedbackLowered } = event;
        onEvent({ type: 'dangerDetected', eventId, feedbackLowered });
      }
      const setting: FenceFeedback = isToneOnly ? { kind: 'tone' } : config.fenceFeedback;
      const nowMs = Date.parse(fix.ts);
      const activeSetting = isFeedbackSuppressed(nowMs) ? null : setting;
      const feedback = fenceEnforcer.evaluateFix(fix, activeSetting);
      if (feedback || isFixReportDue(fix)) {
        buffer.addMessage({ type: 'fix', ...fix });
        lastReportedFix = fix;
      }
      if (feedback) giveFeedback('fence', feedback, fix.ts);

      beaconReporter.collectAcks(config.beacons, readings).forEach(buffer.addMessage);
      const scan = { readings, isResting: fix.activityState === 'rest', nowMs };
      const beaconFeedback = beaconEnforcer.evaluateScan(scan, activeSetting);
      if (beaconFeedback) giveFeedback('beacon', beaconFeedback, fix.ts);
    },
    handlePowerReading({ batteryPct, charging }, nowMs) {
      isCharging = charging;
      applySuppression(nowMs);
      const feedbackMode = getFeedbackMode(nowMs);
      const isCurrent =
        lastStatus?.batteryPct === batteryPct &&
        lastStatus.charging === charging &&
        lastStatus.feedbackMode === feedbackMode &&
        nowMs - Date.parse(lastStatus.ts) < STATUS_INTERVAL_MS;
      if (!isClaimed || isCurrent) return;
      const ts = new Date(nowMs).toISOString();
      lastStatus = { type: 'collarStatus', ts, batteryPct, charging, feedbackMode };
      buffer.addMessage(lastStatus);
    },
    getState: (nowMs) => ({
      isClaimed,
      config,
      feedbackMode: getFeedbackMode(nowMs),
      isInDanger: dangerMode.isActive(nowMs),
      bufferedMessageCount: buffer.getMessageCount(),
      rejectsNextConfig: storageFailure !== null,
    }),
    setStorageFailure(reason) {
      storageFailure = reason;
    },
    eraseConfig() {
      storeConfig(EMPTY_CONFIG);
      // A buffered acknowledgement would confirm fences that the collar no longer holds.
      buffer.clearMessages(['configAck', 'beaconAck']);
      onEvent({ type: 'configErased' });
    },
  };
}
