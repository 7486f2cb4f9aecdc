import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { confirmAction } from '@/src/components/feedback/ConfirmDialog';

/** Asks before leaving with unsaved changes. Call the returned function before leaving after a save. */
export function useDiscardGuard(hasChanges: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isReleased = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    const mayLeave =
      isReleased.current ||
      (await confirmAction({
        title: t('discard.title'),
        message: t('discard.message'),
        confirmLabel: t('discard.confirm'),
        cancelLabel: t('discard.cancel'),
        isDestructive: true,
      }));
    if (mayLeave) navigation.dispatch(data.action);
  });

  return useCallback(() => {
    isReleased.current = true;
  }, []);
}
