import { zodResolver } from '@hookform/resolvers/zod';
import { activityGoalSchema, type HealthOverview } from '@roamwell/contracts/healthActivity';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ModalSheet } from '@/src/components/layout/ModalSheet';
import { FormSubmit } from '@/src/components/ui/FormSubmit';
import { FormTextField } from '@/src/components/ui/FormTextField';
import { Text } from '@/src/components/ui/Text';
import type { DogRecord } from '@/src/features/dogs/hooks/useDogs';
import { useFormSubmit } from '@/src/hooks/useFormSubmit';

import { useSetGoal } from '../../hooks/useHealthChanges';
import { formatMinuteCount } from '../../utils/formatHealth';

const MINUTES_PATTERN = /^(\d+)\s*(?:m|mins?|minutes?)?\.?$/i;

const formSchema = z.object({
  goalMinutes: z
    .string()
    .transform((text) => Number(MINUTES_PATTERN.exec(text.normalize('NFKC').trim())?.[1]))
    .pipe(activityGoalSchema.shape.goalMinutes),
});

type Props = { dog: DogRecord; overview: HealthOverview; onClose: () => void };

export function GoalSheet({
  dog,
  overview: { goalMinutes, usualDay },
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation('health');
  const setGoal = useSetGoal(dog.id);
  const form = useForm({
    defaultValues: { goalMinutes: String(goalMinutes) },
    resolver: zodResolver(formSchema),
  });
  const submitForm = useFormSubmit(form, (goal) => setGoal.mutateAsync(goal).then(onClose));
  return (
    <ModalSheet onClose={onClose} title={t('goal.title')}>
      {usualDay && (
        <Text>
          {t('goal.usual', { name: dog.name, value: formatMinuteCount(usualDay.activeMinutes) })}
        </Text>
      )}
      <FormTextField
        autoFocus
        control={form.control}
        hint={t('goal.hint')}
        icon="flame-outline"
        inputMode="numeric"
        label={t('goal.field')}
        name="goalMinutes"
        onSubmitEditing={submitForm}
        selectTextOnFocus
      />
      <FormSubmit control={form.control} onSubmit={submitForm} />
    </ModalSheet>
  );
}
