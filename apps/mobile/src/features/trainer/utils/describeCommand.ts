import type { CommandKind } from '@roamwell/contracts/commands';

import { describeFeedback } from '@/src/features/dogs/utils/describeFeedback';
import { i18n } from '@/src/i18n';

const CUE_ICONS = { recall: 'megaphone-outline', stay: 'hand-left-outline' } as const;

export function describeCommand(
  kind: CommandKind,
  intensity?: number | null,
): ReturnType<typeof describeFeedback> {
  if (kind !== 'recall' && kind !== 'stay') return describeFeedback({ kind, intensity });
  return { icon: CUE_ICONS[kind], tone: 'primary', title: i18n.t(`commands:kinds.${kind}`) };
}
