import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/src/components/layout/Section';
import { ListCard } from '@/src/components/ui/Card';
import { ListRow } from '@/src/components/ui/ListRow';
import type { DogRecord } from '@/src/features/dogs/hooks/useDogs';
import { useAccount } from '@/src/features/household/hooks/useAccount';
import { formatDate } from '@/src/utils/formatTime';
import { formatWeight } from '@/src/utils/formatUnits';

import { useNotes, useWeights } from '../../hooks/useHealthRecords';
import { ReportSheet } from './ReportSheet';

type Props = { dog: DogRecord };

export function VetSection({ dog }: Props): ReactElement {
  const { t } = useTranslation('health');
  const { units } = useAccount().user;
  const latestNote = useNotes(dog.id).data?.at(0);
  const latestWeight = useWeights(dog.id).data?.at(-1);
  const [isReportOpen, setIsReportOpen] = useState(false);
  return (
    <Section title={t('vet.title')}>
      <ListCard>
        <ListRow
          icon="document-text-outline"
          onPress={() => router.push(`/dogs/${dog.id}/notes`)}
          subtitle={
            latestNote
              ? t('notes.latest', { date: formatDate(latestNote.date) })
              : t('notes.subtitle')
          }
          title={t('notes.title')}
          tone="accent"
        />
        <ListRow
          icon="scale-outline"
          onPress={() => router.push(`/dogs/${dog.id}/weight`)}
          subtitle={
            latestWeight &&
            t('weight.subtitle', {
              value: formatWeight(latestWeight.weightKg, units),
              date: formatDate(latestWeight.date),
            })
          }
          title={t('weight.title')}
        />
        <ListRow
          icon="print-outline"
          onPress={() => setIsReportOpen(true)}
          subtitle={t('report.subtitle')}
          title={t('report.title')}
          tone="rest"
        />
      </ListCard>
      {isReportOpen && <ReportSheet dog={dog} onClose={() => setIsReportOpen(false)} />}
    </Section>
  );
}
