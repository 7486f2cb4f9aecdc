import { type FeedbackKind, requiresIntensity } from '@roamwell/contracts/feedback';

import type { Appearance } from '@/src/components/ui/Icon';
import { i18n } from '@/src/i18n';

const APPEARANCES: Record<FeedbackKind, Appearance> = {
  tone: { icon: 'volume-medium-outline', tone: 'rest' },
  vibrate: { icon: 'radio-outline', tone: 'primary' },
  static: { icon: 'flash-outline', tone: 'warning' },
};

export function describeFeedback({
  kind,
  intensity,
}: {
  kind: FeedbackKind;
  intensity?: number | null;
}): Appearance & { title: string } {
  const kindName = i18n.t(`dogs:feedback.kinds.${kind}`);
  const title =
    requiresIntensity(kind) && intensity
      ? i18n.t('dogs:feedback.withIntensity', { kind: kindName, intensity })
      : kindName;
  return { ...APPEARANCES[kind], title };
}
