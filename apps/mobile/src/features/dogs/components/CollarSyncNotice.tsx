import type { CollarSync } from '@roamwell/contracts/collars';
import type { Dog } from '@roamwell/contracts/dogs';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/src/components/feedback/Banner';
import { useHousehold } from '@/src/features/household/hooks/useAccount';

import { useRetryCollarSync } from '../hooks/useRetryCollarSync';

/** A connected collar confirms within this time, so the layout does not jump on every change. */
const PENDING_NOTICE_DELAY_MS = 1000;

type Props = { dog: Dog };
type SyncProps = Props & { sync: CollarSync };

/** Renders nothing while the collar has everything that was asked of it. */
export function CollarSyncNotice({ dog }: Props): ReactElement | null {
  const sync = dog.collarSync;
  if (sync?.state === 'failed') return <RejectionNotice dog={dog} sync={sync} />;
  if (sync?.state === 'pending') return <PendingNotice dog={dog} sync={sync} />;
  return null;
}

function useDeletionsText({ pendingDeletions }: CollarSync): string {
  const { t } = useTranslation('dogs');
  const names = pendingDeletions.map(({ name }) => name).join(', ');
  return names && t('sync.deletions', { count: pendingDeletions.length, names });
}

function RejectionNotice({ dog, sync }: SyncProps): ReactElement {
  const { t } = useTranslation('dogs');
  const { role } = useHousehold(dog.householdId);
  const retrySync = useRetryCollarSync(dog.householdId);
  const deletionsText = useDeletionsText(sync);
  return (
    <Banner
      action={
        role === 'owner' ? { label: t('sync.retry'), onPress: () => retrySync.mutate() } : undefined
      }
      icon="alert-circle-outline"
      message={[sync.failureReason, deletionsText].filter(Boolean).join('\n')}
      title={t('sync.failedTitle', { name: dog.name })}
      tone="error"
    />
  );
}

function PendingNotice({ dog, sync }: SyncProps): ReactElement | null {
  const { t } = useTranslation('dogs');
  const deletionsText = useDeletionsText(sync);
  const [isDue, setIsDue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsDue(true), PENDING_NOTICE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  // `PauseNotice` reports an unconfirmed pause, so here `pause` means an unconfirmed end of one.
  const changes = sync.pendingChanges
    .filter((change) => change !== 'pause' || !dog.status.pause)
    .map((change) => t(`sync.changes.${change}`))
    .join(', ');
  const sentences = [changes && t('sync.pendingMessage', { changes }), deletionsText].filter(
    Boolean,
  );
  if (!isDue || sentences.length === 0) return null;
  return (
    <Banner
      icon="sync-outline"
      message={sentences.join(' ')}
      title={t('sync.pendingTitle', { name: dog.name })}
      tone="warning"
    />
  );
}
