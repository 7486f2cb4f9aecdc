import { accountEndpoints } from '@roamwell/contracts/accounts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { confirmAction } from '@/src/components/feedback/ConfirmDialog';
import { Button } from '@/src/components/ui/Button';
import { useUnsentEditCount } from '@/src/features/fences/hooks/useOutbox';
import { discardAllEdits } from '@/src/features/fences/outbox/fenceOutbox';
import { callApi } from '@/src/services/apiClient';
import { endSession } from '@/src/services/session';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation('auth');
  const unsentEditCount = useUnsentEditCount();

  async function signOut(): Promise<void> {
    const hasUnsentEdits = unsentEditCount > 0;
    const isConfirmed = await confirmAction({
      title: t('signOut.title'),
      message: hasUnsentEdits
        ? t('signOut.unsentEdits', { count: unsentEditCount })
        : t('signOut.message'),
      confirmLabel: t(hasUnsentEdits ? 'signOut.discard' : 'signOut.action'),
      isDestructive: hasUnsentEdits,
    });
    if (!isConfirmed) return;
    await discardAllEdits();
    // The request reads the token synchronously. Not awaiting it lets sign-out work offline.
    callApi(accountEndpoints.signOut).catch(() => undefined);
    endSession();
  }

  return (
    <Button
      icon="log-out-outline"
      label={t('signOut.action')}
      onPress={signOut}
      variant="neutral"
    />
  );
}
