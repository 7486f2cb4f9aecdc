import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/src/components/layout/Section';
import { Button } from '@/src/components/ui/Button';
import { ListCard } from '@/src/components/ui/Card';
import { ListRow } from '@/src/components/ui/ListRow';
import { DogAvatar } from '@/src/features/dogs/components/DogAvatar';
import { type DogRecord, useDogs } from '@/src/features/dogs/hooks/useDogs';

import { describeDangerMode } from '../../utils/describeDangerMode';
import { DangerModeCard } from './DangerModeCard';

function openDangerMode({ id }: DogRecord): void {
  router.push(`/dogs/${id}/danger-mode`);
}

export function DogDangerModeSection({ dog }: { dog: DogRecord }): ReactElement {
  const { t } = useTranslation('danger');
  const explanationButton = (
    <Button
      isCompact
      label={t('settings.explanationTitle')}
      onPress={() => openDangerMode(dog)}
      variant="plain"
    />
  );
  return (
    <Section action={explanationButton} title={t('settings.title')}>
      <DangerModeCard dog={dog} />
    </Section>
  );
}

/** Renders nothing for a household without dogs. */
export function HouseholdDangerModeSection(): ReactElement | null {
  const { t } = useTranslation('danger');
  const { data: dogs = [] } = useDogs();
  if (dogs.length === 0) return null;
  return (
    <Section title={t('settings.title')}>
      <ListCard>
        {dogs.map((dog) => (
          <ListRow
            key={dog.id}
            leading={<DogAvatar dog={dog} size={40} />}
            onPress={() => openDangerMode(dog)}
            subtitle={describeDangerMode(dog).label}
            title={dog.name}
          />
        ))}
      </ListCard>
    </Section>
  );
}
