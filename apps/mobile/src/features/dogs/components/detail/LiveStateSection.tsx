import type { Dog } from '@roamwell/contracts/dogs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/src/components/layout/Section';
import { Button } from '@/src/components/ui/Button';
import { Card } from '@/src/components/ui/Card';
import { DogStateChip } from '@/src/features/live-map/components/DogStateChip';
import { DogVitals } from '@/src/features/live-map/components/DogVitals';

import { showDogOnMap } from '../../utils/showDogOnMap';
import { CollarSyncNotice } from '../CollarSyncNotice';

type Props = { dog: Dog };

export function LiveStateSection({ dog }: Props): ReactElement {
  const { t } = useTranslation('dogs');
  return (
    <Section title={t('detail.now')}>
      <Card>
        <DogStateChip dog={dog} />
        <DogVitals dog={dog} />
        <Button
          icon="map-outline"
          isCompact
          label={t('detail.showOnMap')}
          onPress={() => showDogOnMap(dog.id)}
          variant="secondary"
        />
      </Card>
      <CollarSyncNotice dog={dog} />
    </Section>
  );
}
