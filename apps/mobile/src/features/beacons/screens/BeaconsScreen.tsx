import type { BeaconList } from '@roamwell/contracts/beacons';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DogIllustration } from '@/src/components/brand/DogIllustration';
import { MessageView } from '@/src/components/feedback/MessageView';
import { OfflineBanner } from '@/src/components/feedback/OfflineBanner';
import { QueryFallback } from '@/src/components/feedback/QueryFallback';
import { Screen } from '@/src/components/layout/Screen';
import { TitleBar } from '@/src/components/layout/TitleBar';
import { Button } from '@/src/components/ui/Button';
import { type DogRecord, useDogs } from '@/src/features/dogs/hooks/useDogs';
import { getRemovalStatus } from '@/src/features/fences/utils/fenceStatus';
import { useAccount, useHousehold, useIsOwner } from '@/src/features/household/hooks/useAccount';
import { formatDistance } from '@/src/utils/formatUnits';

import { BeaconCard } from '../components/BeaconCard';
import { useBeacons } from '../hooks/useBeacons';
import { getBeaconStatus, getDogNames } from '../utils/beaconStatus';
import { MODE_APPEARANCES } from '../utils/modeAppearances';

type Props = { beacons: BeaconList; dogs: DogRecord[] };

function BeaconCards({ beacons: { items, pendingDeletions }, dogs }: Props): ReactElement {
  const { t } = useTranslation('beacons');
  const { units } = useAccount().user;
  const { role } = useHousehold();
  return (
    <>
      <OfflineBanner />
      {items.length + pendingDeletions.length === 0 && (
        <MessageView
          illustration={<DogIllustration scene="collar" />}
          message={t(`empty.${role}`)}
          title={t('empty.title')}
        />
      )}
      {items.map((beacon) => (
        <BeaconCard
          key={beacon.id}
          {...MODE_APPEARANCES[beacon.mode]}
          batteryPct={beacon.batteryPct}
          onPress={role === 'owner' ? () => router.navigate(`/beacons/${beacon.id}`) : undefined}
          status={getBeaconStatus(beacon, dogs)}
          subtitle={t('summary', {
            mode: t(`modes.${beacon.mode}`),
            radius: formatDistance(beacon.radiusM, units),
          })}
          title={beacon.name}
        />
      ))}
      {pendingDeletions.map(({ id, name, pendingDogIds }) => (
        <BeaconCard
          batteryPct={null}
          icon="trash-outline"
          key={id}
          status={getRemovalStatus(getDogNames(pendingDogIds, dogs))}
          title={name}
          tone="neutral"
        />
      ))}
    </>
  );
}

export function BeaconsScreen(): ReactElement {
  const { t } = useTranslation('beacons');
  const beaconsQuery = useBeacons();
  const dogsQuery = useDogs();
  const isOwner = useIsOwner();
  return (
    <Screen
      footer={
        isOwner &&
        beaconsQuery.data && (
          <Button icon="add" label={t('add')} onPress={() => router.navigate('/beacons/new')} />
        )
      }
      header={<TitleBar title={t('title')} />}
    >
      {beaconsQuery.data && dogsQuery.data ? (
        <BeaconCards beacons={beaconsQuery.data} dogs={dogsQuery.data} />
      ) : (
        <QueryFallback query={beaconsQuery.data ? dogsQuery : beaconsQuery} />
      )}
    </Screen>
  );
}
