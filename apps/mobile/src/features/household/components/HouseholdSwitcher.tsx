import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Section } from '@/src/components/layout/Section';
import { ListCard } from '@/src/components/ui/Card';
import { RadioRow } from '@/src/components/ui/RadioRow';
import { Text } from '@/src/components/ui/Text';
import { useDogSelection } from '@/src/features/dogs/hooks/useDogs';

import { useAccount, useHousehold } from '../hooks/useAccount';
import { selectHousehold } from '../stores/useHouseholdStore';
import { formatHouseholdName } from '../utils/formatHouseholdName';

/** Renders nothing for a user with one household. */
export function HouseholdSwitcher(): ReactElement | null {
  const { t } = useTranslation('household');
  const { households } = useAccount();
  const selectedId = useHousehold().id;
  const dogs = useDogSelection((allDogs) =>
    allDogs.map(({ householdId, name }) => ({ householdId, name })),
  );
  if (households.length < 2) return null;
  const formatDogNames = (id: string): string =>
    dogs
      .filter(({ householdId }) => householdId === id)
      .map(({ name }) => name)
      .join(', ');
  return (
    <Section title={t('switcher.title')}>
      <View aria-label={t('switcher.title')} role="radiogroup">
        <ListCard>
          {households.map((household) => (
            <RadioRow
              icon="home-outline"
              isSelected={household.id === selectedId}
              key={household.id}
              onSelect={() => selectHousehold(household.id)}
              subtitle={formatDogNames(household.id)}
              title={formatHouseholdName(household)}
            />
          ))}
        </ListCard>
      </View>
      <Text isSecondary variant="caption">
        {t('switcher.hint')}
      </Text>
    </Section>
  );
}
