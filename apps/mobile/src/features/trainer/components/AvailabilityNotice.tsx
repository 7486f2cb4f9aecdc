import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/src/components/feedback/Banner';
import { type DogRecord, useDogSelection } from '@/src/features/dogs/hooks/useDogs';
import { useIsOwner } from '@/src/features/household/hooks/useAccount';
import { useIsOffline } from '@/src/services/connectivity';

type Props = { dog: DogRecord };

/** Why a command cannot be sent or may not arrive. Renders nothing for a reachable collar. */
export function AvailabilityNotice({ dog }: Props): ReactElement | null {
  const { t } = useTranslation(['trainer', 'commands', 'common']);
  const isOwner = useIsOwner(dog.householdId);
  const isOffline = useIsOffline();
  const isCollarOnline = useDogSelection((dogs) =>
    dogs.filter(({ id }) => id === dog.id).map(({ status }) => status.online),
  ).at(0);

  if (isOffline) {
    return (
      <Banner
        icon="cloud-offline-outline"
        message={t('commands:offline')}
        title={t('common:offline.title')}
        tone="warning"
      />
    );
  }
  if (!dog.collarId) {
    const action = { label: t('pairCollar'), onPress: () => router.push(`/dogs/${dog.id}/pair`) };
    return (
      <Banner
        action={isOwner ? action : undefined}
        icon="radio-outline"
        isStatic
        title={t('commands:noCollar')}
        tone="neutral"
      />
    );
  }
  if (isCollarOnline) return null;
  return (
    <Banner
      icon="cloud-offline-outline"
      message={t('collarOffline', { name: dog.name })}
      tone="warning"
    />
  );
}
