import { zodResolver } from '@hookform/resolvers/zod';
import { weightEntrySchema } from '@roamwell/contracts/healthRecords';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ModalSheet } from '@/src/components/layout/ModalSheet';
import { FormSubmit } from '@/src/components/ui/FormSubmit';
import { FormTextField } from '@/src/components/ui/FormTextField';
import type { DogRecord } from '@/src/features/dogs/hooks/useDogs';
import { createWeightSchema } from '@/src/features/dogs/utils/dogForm';
import { useAccount } from '@/src/features/household/hooks/useAccount';
import { useToday } from '@/src/features/household/hooks/useToday';
import { useFormSubmit } from '@/src/hooks/useFormSubmit';
import { formatWeight } from '@/src/utils/formatUnits';

import { useSaveWeight } from '../../hooks/useHealthChanges';
import { useWeights } from '../../hooks/useHealthRecords';
import { RecordDateField } from './RecordDateField';

type Props = { dog: DogRecord; onClose: () => void };

export function WeightSheet({ dog, onClose }: Props): ReactElement {
  const { t } = useTranslation(['health', 'dogs']);
  const { units } = useAccount().user;
  const today = useToday(dog.householdId);
  const saveWeight = useSaveWeight(dog.id);
  const form = useForm({
    defaultValues: { date: today, weightKg: '' },
    resolver: zodResolver(weightEntrySchema.extend({ weightKg: createWeightSchema(units) })),
  });
  const submitForm = useFormSubmit(form, (entry) => saveWeight.mutateAsync(entry).then(onClose));
  const date = useWatch({ control: form.control, name: 'date' });
  const existingEntry = useWeights(dog.id).data?.find((entry) => entry.date === date);
  return (
    <ModalSheet onClose={onClose} title={t('weight.add')}>
      <FormTextField
        autoFocus
        control={form.control}
        icon="scale-outline"
        inputMode="decimal"
        label={t(`dogs:form.weight.${units}`)}
        name="weightKg"
        onSubmitEditing={submitForm}
      />
      <RecordDateField
        control={form.control}
        hint={
          existingEntry &&
          t('weight.replaceHint', { value: formatWeight(existingEntry.weightKg, units) })
        }
        maxDate={today}
      />
      <FormSubmit control={form.control} onSubmit={submitForm} />
    </ModalSheet>
  );
}
