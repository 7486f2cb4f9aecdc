import type { HealthReminder } from '@roamwell/contracts/healthReminders';

import type { Appearance } from '@/src/components/ui/Icon';
import { i18n } from '@/src/i18n';

const APPEARANCES = {
  warn: { icon: 'warning-outline', tone: 'warning' },
  info: { icon: 'eye-outline', tone: 'rest' },
  recovered: { icon: 'checkmark-circle-outline', tone: 'safe' },
  newNormal: { icon: 'refresh-outline', tone: 'neutral' },
  corrected: { icon: 'arrow-undo-outline', tone: 'neutral' },
} as const;

/** An open reminder shows its severity, and a closed one its outcome. */
export function getReminderAppearance({
  status,
  severity,
}: HealthReminder): Appearance & { label: string } {
  const state = status === 'open' ? severity : status;
  return { ...APPEARANCES[state], label: i18n.t(`health:reminders.states.${state}`) };
}
