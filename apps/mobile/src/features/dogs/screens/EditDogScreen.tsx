import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { showSuccessToast } from '@/src/components/feedback/Toasts';
import { navigateBack } from '@/src/utils/navigateBack';

import { DogRoute } from '../components/DogRoute';
import { DogForm } from '../components/form/DogForm';
import { OwnerGuard } from '../components/OwnerGuard';

export function EditDogScreen(): ReactElement {
  const { t } = useTranslation(['dogs', 'common']);
  const title = t('form.editTitle');

  function handleSaved(): void {
    showSuccessToast(t('form.saved'));
    navigateBack();
  }

  return (
    <DogRoute title={title}>
      {(dog) => (
        <OwnerGuard householdId={dog.householdId} title={title}>
          <DogForm
            dog={dog}
            key={dog.id}
            onSaved={handleSaved}
            submitLabel={t('common:save')}
            title={title}
          />
        </OwnerGuard>
      )}
    </DogRoute>
  );
}
