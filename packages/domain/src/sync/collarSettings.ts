import type { ConfigMessage } from '@roamwell/contracts/collarMessages';
import type { PendingChange } from '@roamwell/contracts/collars';
import { DEFAULT_FENCE_FEEDBACK } from '@roamwell/contracts/feedback';

/** The per-dog config fields, which a collar applies even when it rejects the fences. */
export type CollarSettings = Omit<
  ConfigMessage,
  'type' | 'configVersion' | 'claimed' | 'fences' | 'beacons'
>;

/** What a collar holds before its first config and after its release. */
export const DEFAULT_COLLAR_SETTINGS: CollarSettings = {
  fenceFeedback: DEFAULT_FENCE_FEEDBACK,
  pausedUntil: null,
  dangerModeEnabled: true,
  resumedDangerEventId: null,
};

type SettingName = Exclude<PendingChange, 'fences' | 'beacons'>;
type SettingReader = (settings: CollarSettings, nowMs: number) => string | boolean | null;

/** Each reader returns a primitive that is equal whenever the collar behaves equally at `nowMs`. */
const SETTING_READERS: Record<SettingName, SettingReader> = {
  fenceFeedback: ({ fenceFeedback }) => `${fenceFeedback.kind}:${fenceFeedback.intensity}`,
  pause: ({ pausedUntil }, nowMs) =>
    pausedUntil !== null && Date.parse(pausedUntil) > nowMs ? pausedUntil : null,
  dangerMode: ({ dangerModeEnabled }) => dangerModeEnabled,
  dangerResume: ({ resumedDangerEventId }) => resumedDangerEventId,
};

/** Returns the settings in which any of `candidates` differs from `desired`. */
export function listDifferingSettings(
  desired: CollarSettings,
  candidates: CollarSettings[],
  nowMs: number,
): SettingName[] {
  return (Object.keys(SETTING_READERS) as SettingName[]).filter((name) => {
    const readSetting = SETTING_READERS[name];
    return candidates.some(
      (candidate) => readSetting(candidate, nowMs) !== readSetting(desired, nowMs),
    );
  });
}
