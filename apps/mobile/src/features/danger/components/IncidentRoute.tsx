import type { Dog } from '@roamwell/contracts/dogs';
import type { Incident } from '@roamwell/contracts/incidents';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordFallback } from '@/src/components/feedback/RecordFallback';
import { Screen } from '@/src/components/layout/Screen';
import { TitleBar } from '@/src/components/layout/TitleBar';
import { HouseholdScopeContext } from '@/src/features/household/hooks/useAccount';

import { useRouteIncident } from '../hooks/useRouteIncident';

export type IncidentProps = { dog: Dog; incident: Incident };

type Props = { title: string; component: ComponentType<IncidentProps> };

/** Renders `component` for the route's incident in its household, or the loading or error state. */
export function IncidentRoute({ title, component: Component }: Props): ReactElement {
  const { t } = useTranslation('danger');
  const { dog, incident, query } = useRouteIncident();
  if (!dog || !incident) {
    return (
      <Screen header={<TitleBar title={title} />}>
        <RecordFallback missingTitle={t('missingTitle')} query={query} />
      </Screen>
    );
  }
  return (
    <HouseholdScopeContext value={dog.householdId}>
      <Component dog={dog} incident={incident} key={incident.id} />
    </HouseholdScopeContext>
  );
}
