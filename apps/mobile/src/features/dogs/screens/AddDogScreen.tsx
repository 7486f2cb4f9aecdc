import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DogForm } from '../components/form/DogForm';
import { OwnerGuard } from '../components/OwnerGuard';

export function AddDogScreen(): ReactElement {
  const { t } = useTranslation('dogs');
  const title = t('form.addTitle');
  return (
    <OwnerGuard title={title}>
      <DogForm
        onSaved={(dogId) => router.replace(`/dogs/${dogId}/pair`)}
        submitLabel={t('form.continue')}
        title={title}
      />
    </OwnerGuard>
  );
}
