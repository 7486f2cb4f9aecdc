import type { CollarSync, PendingChange } from '@roamwell/contracts/collars';

type SettingConfirmation = 'noCollar' | 'unconfirmed' | 'syncing' | 'confirmed';

export function getSettingConfirmation(
  collarSync: CollarSync | null,
  setting: PendingChange,
): SettingConfirmation {
  if (!collarSync) return 'noCollar';
  if (collarSync.pendingChanges.includes(setting)) return 'unconfirmed';
  // A new collar lists no change for a default setting, although it has confirmed nothing.
  return collarSync.state === 'pending' ? 'syncing' : 'confirmed';
}
