import type { Dog } from '@roamwell/contracts/dogs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/src/components/feedback/Banner';
import { Chip } from '@/src/components/ui/Chip';
import type { Appearance } from '@/src/components/ui/Icon';
import { useHousehold } from '@/src/features/household/hooks/useAccount';
import { formatTime } from '@/src/utils/formatTime';

import type { FeedbackState } from '../utils/liveIncident';

const APPEARANCES: Record<FeedbackState, Appearance> = {
  lowered: { icon: 'volume-medium-outline', tone: 'rest' },
  notLowered: { icon: 'alert-circle-outline', tone: 'error' },
  off: { icon: 'volume-mute-outline', tone: 'neutral' },
  lastReportedOff: { icon: 'time-outline', tone: 'warning' },
  resumePending: { icon: 'time-outline', tone: 'warning' },
  loweredUntilInside: { icon: 'volume-medium-outline', tone: 'rest' },
  restorePending: { icon: 'time-outline', tone: 'warning' },
  restored: { icon: 'shield-checkmark-outline', tone: 'safe' },
};

export function FeedbackChip({ state }: { state: FeedbackState }): ReactElement {
  const { t } = useTranslation('danger');
  return (
    <Chip
      {...APPEARANCES[state]}
      label={t(`feedback.states.${state}.chip`)}
      testID="feedback-mode"
    />
  );
}

type Props = { dog: Dog; state: FeedbackState; endsAt: string };

export function FeedbackNotice({ dog, state, endsAt }: Props): ReactElement {
  const { t } = useTranslation('danger');
  const time = formatTime(endsAt, useHousehold(dog.householdId).timeZone);
  return (
    <Banner
      {...APPEARANCES[state]}
      message={t(`feedback.states.${state}.message`, { name: dog.name, time })}
      title={t(`feedback.states.${state}.title`)}
    />
  );
}
