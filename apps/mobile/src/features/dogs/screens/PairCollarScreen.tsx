import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DogRoute } from '../components/DogRoute';
import { OwnerGuard } from '../components/OwnerGuard';
import { PairingForm } from '../components/pairing/PairingForm';

export function PairCollarScreen(): ReactElement {
  const { t } = useTranslation('dogs');
  const title = t('pair.title');
  return (
    <DogRoute title={title}>
      {(dog) => (
        <OwnerGuard householdId={dog.householdId} title={title}>
          <PairingForm dog={dog} key={dog.id} />
        </OwnerGuard>
      )}
    </DogRoute>
  );
}
