import type { Appearance } from '@/src/components/ui/Icon';
import type { DogRecord } from '@/src/features/dogs/hooks/useDogs';
import { getSettingConfirmation } from '@/src/features/dogs/utils/getSettingConfirmation';
import { i18n } from '@/src/i18n';

const APPEARANCES = {
  on: { icon: 'checkmark-circle-outline', tone: 'safe' },
  off: { icon: 'remove-circle-outline', tone: 'neutral' },
  turningOn: { icon: 'time-outline', tone: 'warning' },
  turningOff: { icon: 'time-outline', tone: 'warning' },
  syncing: { icon: 'time-outline', tone: 'neutral' },
  noCollar: { icon: 'link-outline', tone: 'neutral' },
} as const;

function getConfirmation({ collarSync, dangerModeEnabled }: DogRecord): keyof typeof APPEARANCES {
  const confirmation = getSettingConfirmation(collarSync, 'dangerMode');
  if (confirmation === 'noCollar') return 'noCollar';
  if (confirmation === 'unconfirmed') return dangerModeEnabled ? 'turningOn' : 'turningOff';
  if (!dangerModeEnabled) return 'off';
  return confirmation === 'confirmed' ? 'on' : 'syncing';
}

/** The Danger mode setting as far as the collar has confirmed it. */
export function describeDangerMode(dog: DogRecord): Appearance & { label: string } {
  const confirmation = getConfirmation(dog);
  return {
    ...APPEARANCES[confirmation],
    label: i18n.t(`danger:settings.confirmations.${confirmation}`),
  };
}
