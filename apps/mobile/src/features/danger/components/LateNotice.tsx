import type { Incident } from '@roamwell/contracts/incidents';
import { isLateIncident } from '@roamwell/domain/danger';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/src/components/feedback/Banner';
import { useHousehold } from '@/src/features/household/hooks/useAccount';
import { formatDuration, formatTime } from '@/src/utils/formatTime';

/** Renders nothing for an incident that was reported at once. */
export function LateNotice({ incident }: { incident: Incident }): ReactElement | null {
  const { t } = useTranslation('danger');
  const { timeZone } = useHousehold(incident.householdId);
  if (!isLateIncident(incident)) return null;
  const duration = formatDuration(Date.parse(incident.reportedAt) - Date.parse(incident.startedAt));
  return (
    <Banner
      icon="hourglass-outline"
      isStatic
      message={t('problems.late.message', { time: formatTime(incident.startedAt, timeZone) })}
      title={t('problems.late.title', { duration })}
      tone="neutral"
    />
  );
}
