import type { DogStatus } from '@roamwell/contracts/tracking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/src/components/feedback/Banner';
import type { IconName } from '@/src/components/ui/Icon';
import { useAccount } from '@/src/features/household/hooks/useAccount';
import { formatDuration } from '@/src/utils/formatTime';
import { formatDistance } from '@/src/utils/formatUnits';

import type { TrackingProblem } from '../../utils/liveIncident';

const ICONS: Record<TrackingProblem, IconName> = {
  phoneOffline: 'cloud-offline-outline',
  collarSilent: 'cellular-outline',
  weakGps: 'locate-outline',
  noGps: 'locate-outline',
};

type Props = { problem: TrackingProblem; status: DogStatus; nowMs: number };

export function TrackingNotice({
  problem,
  status: { lastSeenAt, lastFix },
  nowMs,
}: Props): ReactElement {
  const { t } = useTranslation('danger');
  const { units } = useAccount().user;
  const duration = lastSeenAt ? formatDuration(nowMs - Date.parse(lastSeenAt)) : '';
  const distance = lastFix ? formatDistance(lastFix.accuracyM, units) : '';
  return (
    <Banner
      icon={ICONS[problem]}
      // These texts change every second, which a live region would speak each time.
      isStatic={problem === 'weakGps' || problem === 'collarSilent'}
      message={t(`problems.${problem}.message`, { distance })}
      title={t(`problems.${problem}.title`, { duration })}
      tone="warning"
    />
  );
}
