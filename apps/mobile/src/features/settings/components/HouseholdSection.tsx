import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/src/components/layout/Section';
import { ListCard } from '@/src/components/ui/Card';
import { ListRow } from '@/src/components/ui/ListRow';
import { useHousehold } from '@/src/features/household/hooks/useAccount';
import { formatHouseholdName } from '@/src/features/household/utils/formatHouseholdName';

import { formatTimeZoneName } from '../utils/timeZones';

export function HouseholdSection(): ReactElement {
  const { t } = useTranslation('settings');
  const household = useHousehold();
  const { people, role, timeZone } = household;
  return (
    <Section title={formatHouseholdName(household)}>
      <ListCard>
        <ListRow
          icon="people-outline"
          onPress={() => router.push('/household')}
          subtitle={t('household.personCount', { count: people.length })}
          title={t(`household.people.${role}`)}
        />
        <ListRow
          icon="globe-outline"
          onPress={role === 'owner' ? () => router.push('/time-zone') : undefined}
          subtitle={formatTimeZoneName(timeZone)}
          title={t('timeZone.title')}
        />
      </ListCard>
    </Section>
  );
}
