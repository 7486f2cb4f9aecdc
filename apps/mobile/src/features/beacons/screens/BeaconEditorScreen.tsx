import type { Beacon } from '@roamwell/contracts/beacons';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NotFoundView } from '@/src/components/feedback/NotFoundView';
import { QueryFallback } from '@/src/components/feedback/QueryFallback';
import { Screen } from '@/src/components/layout/Screen';
import { TitleBar } from '@/src/components/layout/TitleBar';
import { OwnerGuard } from '@/src/features/dogs/components/OwnerGuard';

import { BeaconForm } from '../components/BeaconForm';
import { useBeacons } from '../hooks/useBeacons';

type Props = { beaconId: string; title: string };

function StoredBeaconForm({ beaconId, title }: Props): ReactElement {
  const { t } = useTranslation('beacons', { keyPrefix: 'missing' });
  const query = useBeacons();
  const storedBeacon = query.data?.items.find(({ id }) => id === beaconId);
  // The form stays mounted after a deletion, until it has navigated back.
  const [beacon, setBeacon] = useState<Beacon>();
  if (storedBeacon && !beacon) setBeacon(storedBeacon);
  if (beacon) return <BeaconForm beacon={beacon} title={title} />;
  return (
    <Screen header={<TitleBar title={title} />}>
      {query.data ? (
        <NotFoundView
          action={{ label: t('action'), onPress: () => router.dismissTo('/beacons') }}
          title={t('title')}
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}

/** Edits the route's `beaconId`, or adds a beacon when the route has none. */
export function BeaconEditorScreen(): ReactElement {
  const { t } = useTranslation('beacons');
  const { beaconId } = useLocalSearchParams<{ beaconId?: string }>();
  const title = t(beaconId ? 'edit' : 'add');
  return (
    <OwnerGuard title={title}>
      {beaconId ? (
        <StoredBeaconForm beaconId={beaconId} key={beaconId} title={title} />
      ) : (
        <BeaconForm title={title} />
      )}
    </OwnerGuard>
  );
}
