import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionFallback } from '@/src/components/feedback/SectionFallback';
import { Section } from '@/src/components/layout/Section';
import { ListCard } from '@/src/components/ui/Card';
import { IconCircle } from '@/src/components/ui/IconCircle';
import { ListRow } from '@/src/components/ui/ListRow';
import { useHousehold } from '@/src/features/household/hooks/useAccount';

import { useDogs } from '../hooks/useDogs';
import { formatAge } from '../utils/formatAge';
import { DogAvatar } from './DogAvatar';

export function DogListSection(): ReactElement {
  const { t } = useTranslation('dogs');
  const dogsQuery = useDogs();
  const { role, timeZone } = useHousehold();
  return (
    <Section title={t('list.title')}>
      {dogsQuery.data ? (
        <ListCard>
          {dogsQuery.data.map((dog) => (
            <ListRow
              key={dog.id}
              leading={<DogAvatar dog={dog} />}
              onPress={() => router.push(`/dogs/${dog.id}`)}
              subtitle={[
                dog.breed,
                dog.collarId ? formatAge(dog.birthDate, timeZone) : t('collar.none'),
              ]
                .filter(Boolean)
                .join(' · ')}
              title={dog.name}
            />
          ))}
          {role === 'owner' && (
            <ListRow
              leading={<IconCircle icon="add" size={48} />}
              onPress={() => router.push('/dogs/new')}
              title={t('list.add')}
            />
          )}
          {role === 'member' && dogsQuery.data.length === 0 && (
            <ListRow
              icon="paw-outline"
              subtitle={t('list.emptyMessage')}
              title={t('list.emptyTitle')}
            />
          )}
        </ListCard>
      ) : (
        <SectionFallback query={dogsQuery} />
      )}
    </Section>
  );
}
