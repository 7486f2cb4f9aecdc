import { useTranslation } from 'react-i18next';

import { confirmDeletion } from '@/src/components/feedback/ConfirmDialog';

import { deleteFence } from '../outbox/fenceOutbox';
import type { LocalFence } from '../utils/mergeFences';

/** A fence whose move to another parent failed is still a child on the server. */
function isChildOf({ parentId, storedFence, edit }: LocalFence, { id }: LocalFence): boolean {
  return parentId === id || (Boolean(edit?.failure) && storedFence?.parentId === id);
}

/** Returns a function that deletes one of `fences` if the user confirms, and tells whether they did. */
export function useFenceDeletion(fences: LocalFence[]): (fence: LocalFence) => Promise<boolean> {
  const { t } = useTranslation('fences');
  return async (fence) => {
    const children = fences.filter((other) => !other.isDeleting && isChildOf(other, fence));
    const childLines = [
      t('deletion.children', { count: children.length }),
      ...children.map(({ name }) => `•  ${name}`),
    ];
    const consequence = t(`deletion.${fence.type}Message`);
    const isConfirmed = await confirmDeletion({
      title: t('deletion.title', { name: fence.name }),
      message: children.length > 0 ? [consequence, '', ...childLines].join('\n') : consequence,
    });
    if (isConfirmed) await deleteFence(fence, children);
    return isConfirmed;
  };
}
