import type { Incident } from '@roamwell/contracts/incidents';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/src/components/ui/ListRow';
import { useAccount, useHousehold } from '@/src/features/household/hooks/useAccount';
import { formatDateTime, formatDuration } from '@/src/utils/formatTime';
import { formatDistance, formatSpeed } from '@/src/utils/formatUnits';

import { describeOutcome } from '../../utils/describeIncident';

export function IncidentRow({ incident }: { incident: Incident }): ReactElement {
  const { t } = useTranslation('danger');
  const { units } = useAccount().user;
  const { timeZone } = useHousehold(incident.householdId);
  const { cause, distanceM, topSpeedMps } = incident;
  const { icon, tone, title } = incident.endedAt
    ? describeOutcome(incident, timeZone)
    : ({ icon: 'warning', tone: 'danger', title: t('headlines.danger') } as const);
  const lines = [
    [title, cause && t(`causes.${cause}`)],
    [
      formatDuration(incident.durationS * 1000),
      distanceM !== null && formatDistance(distanceM, units),
      topSpeedMps !== null && t('history.topSpeed', { speed: formatSpeed(topSpeedMps, units) }),
    ],
  ];
  return (
    <ListRow
      icon={icon}
      onPress={() => router.push(`/incidents/${incident.id}`)}
      subtitle={lines.map((parts) => parts.filter(Boolean).join(' · ')).join('\n')}
      title={formatDateTime(incident.startedAt, timeZone)}
      tone={tone}
    />
  );
}
