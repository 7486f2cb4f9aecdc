import type { Dog } from '@roamwell/contracts/dogs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DogIllustration } from '@/src/components/brand/DogIllustration';
import { ErrorBanner } from '@/src/components/feedback/ErrorBanner';
import { MessageView } from '@/src/components/feedback/MessageView';
import { OfflineBanner } from '@/src/components/feedback/OfflineBanner';
import { QueryFallback } from '@/src/components/feedback/QueryFallback';
import { Screen } from '@/src/components/layout/Screen';
import { Section } from '@/src/components/layout/Section';
import { TitleBar } from '@/src/components/layout/TitleBar';
import { Button } from '@/src/components/ui/Button';
import { ListCard } from '@/src/components/ui/Card';
import { DogRoute } from '@/src/features/dogs/components/DogRoute';
import { showDogOnMap } from '@/src/features/dogs/utils/showDogOnMap';
import { HouseholdScopeContext } from '@/src/features/household/hooks/useAccount';
import { useNextPage } from '@/src/hooks/useNextPage';

import { ClusterCard } from '../components/history/ClusterCard';
import { IncidentRow } from '../components/history/IncidentRow';
import { useDogIncidents, useIncidentClusters } from '../hooks/useIncidents';

/** Each cluster has a map of its own, and native maps are expensive. */
const MAX_CLUSTER_COUNT = 3;

function IncidentHistory({ dog }: { dog: Dog }): ReactElement {
  const { t } = useTranslation('danger');
  const query = useDogIncidents(dog.id);
  const { isLoadingNextPage, loadNextPage } = useNextPage(query, query.data?.length);
  const { data: clusters = [] } = useIncidentClusters(dog.id);
  if (!query.data) return <QueryFallback query={query} />;
  if (query.data.length === 0) {
    return (
      <MessageView
        illustration={<DogIllustration scene="resting" />}
        message={t('history.emptyMessage', { name: dog.name })}
        title={t('history.emptyTitle')}
      >
        <Button
          label={t('report.showOnMap')}
          onPress={() => showDogOnMap(dog.id)}
          variant="secondary"
        />
      </MessageView>
    );
  }
  return (
    <HouseholdScopeContext value={dog.householdId}>
      <OfflineBanner />
      {clusters.length > 0 && (
        <Section title={t('clusters.title')}>
          {clusters.slice(0, MAX_CLUSTER_COUNT).map((cluster) => (
            <ClusterCard cluster={cluster} dogName={dog.name} key={cluster.incidentIds[0]} />
          ))}
        </Section>
      )}
      <Section title={t('history.listTitle', { name: dog.name })}>
        <ListCard>
          {query.data.map((incident) => (
            <IncidentRow incident={incident} key={incident.id} />
          ))}
        </ListCard>
        <ErrorBanner error={query.isFetchNextPageError && query.error} />
        {query.hasNextPage && (
          <Button
            isBusy={isLoadingNextPage}
            label={t('history.showOlder')}
            onPress={loadNextPage}
            variant="secondary"
          />
        )}
      </Section>
    </HouseholdScopeContext>
  );
}

export function IncidentHistoryScreen(): ReactElement {
  const { t } = useTranslation('danger');
  const title = t('history.title');
  return (
    <DogRoute title={title}>
      {(dog) => (
        <Screen header={<TitleBar title={title} />}>
          <IncidentHistory dog={dog} />
        </Screen>
      )}
    </DogRoute>
  );
}
