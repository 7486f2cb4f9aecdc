import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast, showToast } from '@/src/components/feedback/Toasts';

import { purgeHouseholdData } from '../api/purgeHouseholdData';
import { formatHouseholdName } from '../utils/formatHouseholdName';
import { useAccount } from './useAccount';

/** Clears a household from this device once the user has left it, was removed, or it was deleted. */
export function useHouseholdRemoval(): void {
  const { t } = useTranslation('household');
  const account = useAccount();
  const previousAccountRef = useRef(account);
  useEffect(() => {
    const previousAccount = previousAccountRef.current;
    previousAccountRef.current = account;
    const removedHouseholds = previousAccount.households.filter(
      (previous) => !account.households.some(({ id }) => id === previous.id),
    );
    for (const household of removedHouseholds) {
      purgeHouseholdData(household.id).catch(showErrorToast);
      // A magic link can switch to another user, who has not left anything.
      if (account.user.id !== previousAccount.user.id) continue;
      showToast({
        tone: 'neutral',
        icon: 'people-outline',
        title: t('removed', { name: formatHouseholdName(household) }),
      });
    }
  }, [account, t]);
}
