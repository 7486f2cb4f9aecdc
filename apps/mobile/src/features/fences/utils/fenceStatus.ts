import type { Fence } from '@roamwell/contracts/fences';

import type { IconName } from '@/src/components/ui/Icon';
import { i18n } from '@/src/i18n';
import type { Tone } from '@/src/theme';

import type { EditFailure } from '../outbox/fenceEdits';
import type { LocalFence } from './mergeFences';

export type FenceStatus = {
  label: string;
  icon: IconName;
  tone: Tone;
  detail?: string;
  /** What the owner has to resolve: a collar's rejection, or an edit that failed to upload. */
  problem?: 'rejected' | EditFailure['type'];
};
type NamedDog = { id: string; name: string };

const t = i18n.getFixedT(null, 'fences', 'status');

const FAILED = { icon: 'alert-circle-outline', tone: 'error' } as const;
export const SYNCING = { icon: 'sync-outline', tone: 'warning' } as const;
const LOCAL = { icon: 'phone-portrait-outline', tone: 'rest' } as const;

function getFailureStatus(failure: EditFailure): FenceStatus {
  if (failure.type === 'refused')
    return { ...FAILED, label: t('failed'), detail: failure.message, problem: 'refused' };
  return {
    icon: 'git-compare-outline',
    tone: 'warning',
    label: t(failure.storedVersion === null ? 'deletionConflict' : 'conflict'),
    detail: t('conflictDetail'),
    problem: 'conflict',
  };
}

export function getSyncedStatus(): FenceStatus {
  return { icon: 'checkmark-circle-outline', tone: 'safe', label: t('synced') };
}

export function getNoCollarStatus(detail: string): FenceStatus {
  return { icon: 'radio-outline', tone: 'neutral', label: t('noCollar'), detail };
}

/** For a change that the collars of `dogNames`, out of `collarCount`, have not confirmed. */
export function getWaitingStatus(dogNames: string[], collarCount: number): FenceStatus {
  const syncedCount = collarCount - dogNames.length;
  return {
    ...SYNCING,
    label: syncedCount > 0 ? t('partial', { syncedCount, collarCount }) : t('syncing'),
    detail: t('waiting', { names: dogNames.join(', ') }),
  };
}

function getCollarStatus({ syncState, collars }: Fence, dogs: NamedDog[]): FenceStatus {
  if (syncState === 'synced') return getSyncedStatus();
  if (collars.length === 0) return getNoCollarStatus(t('noCollarDetail'));

  const getDogName = (dogId: string): string =>
    dogs.find(({ id }) => id === dogId)?.name ?? t('unknownDog');
  const rejections = collars
    .filter(({ state }) => state === 'failed')
    .map(({ dogId, failureReason }) =>
      t('rejection', { name: getDogName(dogId), reason: failureReason ?? t('failed') }),
    );
  if (rejections.length > 0)
    return { ...FAILED, label: t('failed'), detail: rejections.join('\n'), problem: 'rejected' };

  const missingNames = collars
    .filter(({ state }) => state !== 'synced')
    .map(({ dogId }) => getDogName(dogId));
  return getWaitingStatus(missingNames, collars.length);
}

/** The collars' state is shown only for a fence with no local change. */
export function getFenceStatus(
  { storedFence, edit, isDeleting }: LocalFence,
  dogs: NamedDog[],
  hasStorageError: boolean,
): FenceStatus {
  if (edit?.failure) return getFailureStatus(edit.failure);
  if (storedFence && !edit && !isDeleting) return getCollarStatus(storedFence, dogs);
  const savedDetail = t(storedFence ? 'queuedUpdate' : 'queuedCreation');
  const detail = isDeleting ? t('queuedDeletion') : savedDetail;
  if (hasStorageError) return { ...FAILED, label: t('notStored'), detail };
  return { ...LOCAL, label: t(isDeleting ? 'deleting' : 'queued'), detail };
}

/** For a deleted fence that the collars of `dogNames` may still enforce. */
export function getRemovalStatus(dogNames: string[]): FenceStatus {
  return {
    ...SYNCING,
    label: t('removing'),
    detail: t('removingDetail', { names: dogNames.join(', ') }),
  };
}
