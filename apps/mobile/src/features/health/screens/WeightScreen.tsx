import type { WeightEntry } from '@roamwell/contracts/healthRecords';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { confirmDeletion } from '@/src/components/feedback/ConfirmDialog';
import { OfflineBanner } from '@/src/components/feedback/OfflineBanner';
import { QueryFallback } from '@/src/components/feedback/QueryFallback';
import { showErrorToast } from '@/src/components/feedback/Toasts';
import { Screen } from '@/src/components/layout/Screen';
import { Section } from '@/src/components/layout/Section';
import { TitleBar } from '@/src/components/layout/TitleBar';
import { Button } from '@/src/components/ui/Button';
import { ListCard } from '@/src/components/ui/Card';
import { IconButton } from '@/src/components/ui/IconButton';
import { ListRow } from '@/src/components/ui/ListRow';
import { DogRoute } from '@/src/features/dogs/components/DogRoute';
import type { DogRecord } from '@/src/features/dogs/hooks/useDogs';
import { useAccount, useIsOwner } from '@/src/features/household/hooks/useAccount';
import { formatDate } from '@/src/utils/formatTime';
import { formatWeight } from '@/src/utils/formatUnits';

import { WeightChart } from '../components/records/WeightChart';
import { WeightSheet } from '../components/records/WeightSheet';
import { useDeleteWeight } from '../hooks/useHealthChanges';
import { useWeights } from '../hooks/useHealthRecords';

type RowProps = { dogId: string; entry: WeightEntry; isDeletable: boolean };

function WeightRow({ dogId, entry, isDeletable }: RowProps): ReactElement {
  const { t } = useTranslation('health');
  const deleteWeight = useDeleteWeight(dogId);
  const value = formatWeight(entry.weightKg, useAccount().user.units);
  const date = formatDate(entry.date);

  async function requestDeletion(): Promise<void> {
    const isConfirmed = await confirmDeletion({
      title: t('weight.deleteTitle'),
      message: t('weight.deleteMessage', { value, date }),
    });
    if (isConfirmed) deleteWeight.mutate(entry.date, { onError: showErrorToast });
  }

  const deleteButton = isDeletable && (
    <IconButton
      icon="trash-outline"
      isDisabled={deleteWeight.isPending}
      label={t('weight.delete', { date })}
      onPress={requestDeletion}
    />
  );
  return <ListRow subtitle={date} title={value} trailing={deleteButton} />;
}

function WeightHistory({ dog }: { dog: DogRecord }): ReactElement {
  const { t } = useTranslation('health');
  const isOwner = useIsOwner(dog.householdId);
  const weightsQuery = useWeights(dog.id);
  const entries = weightsQuery.data;
  const [isAdding, setIsAdding] = useState(false);
  return (
    <Screen
      footer={
        isOwner && <Button icon="add" label={t('weight.add')} onPress={() => setIsAdding(true)} />
      }
      header={<TitleBar title={t('weight.dogTitle', { name: dog.name })} />}
    >
      {entries && <OfflineBanner />}
      {!entries && <QueryFallback query={weightsQuery} />}
      {!!entries?.length && (
        <>
          <WeightChart entries={entries} />
          <Section title={t('weight.history')}>
            <ListCard>
              {[...entries].reverse().map((entry) => (
                <WeightRow
                  dogId={dog.id}
                  entry={entry}
                  isDeletable={isOwner && entries.length > 1}
                  key={entry.date}
                />
              ))}
            </ListCard>
          </Section>
        </>
      )}
      {isAdding && <WeightSheet dog={dog} onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}

export function WeightScreen(): ReactElement {
  const { t } = useTranslation('health');
  return <DogRoute title={t('weight.title')}>{(dog) => <WeightHistory dog={dog} />}</DogRoute>;
}
