import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast, showToast } from '@/src/components/feedback/Toasts';

import { purgeHouseholdData } from '../api/purgeHouseholdData';
import { formatHouseholdName } from '../utils/formatHouseholdName';
import { useAccount } from './useAccount';

/** Clears a household from this device once the user has left it, was removed, or it was deleted. */
export function useHouseholdRemoval(): void {
  const { t } = useTranslation('household');
  const { households } = useAccount();
  const previousHouseholdsRef = useRef(households);
  useEffect(() => {
    const removedHouseholds = previousHouseholdsRef.current.filter(
      (previous) => !households.some(({ id }) => id === previous.id),
    );
    previousHouseholdsRef.current = households;
    for (const household of removedHouseholds) {
      purgeHouseholdData(household.id).catch(showErrorToast);
      showToast({
        tone: 'neutral',
        icon: 'people-outline',
        title: t('removed', { name: formatHouseholdName(household) }),
      });
    }
  }, [households, t]);
}
