import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/src/components/ui/Card';
import { ListRow } from '@/src/components/ui/ListRow';

type Props = { dogId: string };

export function HistoryLink({ dogId }: Props): ReactElement {
  const { t } = useTranslation('history');
  return (
    <ListCard>
      <ListRow
        icon="footsteps-outline"
        onPress={() => router.push(`/dogs/${dogId}/history`)}
        subtitle={t('summary')}
        title={t('title')}
      />
    </ListCard>
  );
}
