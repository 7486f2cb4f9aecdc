import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HouseholdScopeContext } from '@/src/features/household/hooks/useAccount';
import { useServerNow } from '@/src/hooks/useServerNow';

import { IncidentRoute } from '../components/IncidentRoute';
import { LiveIncidentView } from '../components/live/LiveIncidentView';
import { IncidentReport } from '../components/report/IncidentReport';
import { useIncidentReadReceipt } from '../hooks/useIncidentReadReceipt';
import { useRouteIncident } from '../hooks/useRouteIncident';
import { getLiveIncident } from '../utils/liveIncident';

/** The live view while the incident needs a response, and its report afterward. */
export function IncidentScreen(): ReactElement {
  const { t } = useTranslation('danger');
  const { incidentId, incident, dog } = useRouteIncident();
  const nowMs = useServerNow();
  const liveIncident = dog && getLiveIncident(dog.status, incident, nowMs);
  useIncidentReadReceipt(incidentId, (liveIncident ?? incident)?.eventId);

  if (!dog || !liveIncident) return <IncidentRoute component={IncidentReport} title={t('title')} />;
  return (
    <HouseholdScopeContext value={dog.householdId}>
      <LiveIncidentView
        dog={dog}
        incident={incident}
        key={incidentId}
        liveIncident={liveIncident}
        nowMs={nowMs}
      />
    </HouseholdScopeContext>
  );
}
