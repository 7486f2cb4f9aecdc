import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DogIllustration } from '@/src/components/brand/DogIllustration';
import { ListCard } from '@/src/components/ui/Card';
import { ListRow } from '@/src/components/ui/ListRow';

export function NoCollarSection(): ReactElement {
  const { t } = useTranslation('dogs');
  return (
    <ListCard>
      <ListRow
        leading={<DogIllustration scene="collar" width={96} />}
        subtitle={t('collar.noneMessage')}
        title={t('collar.none')}
      />
    </ListCard>
  );
}
