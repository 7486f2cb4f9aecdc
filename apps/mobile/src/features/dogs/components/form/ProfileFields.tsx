import type { Units } from '@roamwell/contracts/accounts';
import { type DogProfile, dogProfileSchema } from '@roamwell/contracts/dogs';
import type { ReactElement } from 'react';
import { Controller, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceGroup } from '@/src/components/ui/ChoiceGroup';
import { DateField } from '@/src/components/ui/DateField';
import { FormTextField } from '@/src/components/ui/FormTextField';

import type { DogFormValues } from '../../utils/dogForm';

const NEUTERED_VALUES = { yes: true, no: false, unknown: null };
const NEUTERED_KEYS = ['yes', 'no', 'unknown'] as const;

type Props = {
  form: UseFormReturn<DogFormValues, unknown, DogProfile>;
  units: Units;
  today: string;
};

export function ProfileFields({ form: { control, setFocus }, units, today }: Props): ReactElement {
  const { t } = useTranslation('dogs');
  const sexChoices = dogProfileSchema.shape.sex.options.map((value) => ({
    value,
    label: t(`sex.${value}`),
    icon: value,
  }));
  return (
    <>
      <FormTextField
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        control={control}
        enterKeyHint="next"
        icon="paw-outline"
        label={t('form.name')}
        name="name"
        onSubmitEditing={() => setFocus('breed')}
        submitBehavior="submit"
      />
      <FormTextField
        autoCapitalize="words"
        autoComplete="off"
        control={control}
        icon="ribbon-outline"
        label={t('form.breed')}
        name="breed"
        placeholder={t('form.breedPlaceholder')}
      />
      <Controller
        control={control}
        name="birthDate"
        render={({ field, fieldState }) => (
          <DateField
            error={fieldState.error?.message}
            hint={t('form.birthDateHint')}
            label={t('form.birthDate')}
            maxDate={today}
            onChange={field.onChange}
            value={field.value}
          />
        )}
      />
      <Controller
        control={control}
        name="sex"
        render={({ field, fieldState }) => (
          <ChoiceGroup
            choices={sexChoices}
            error={fieldState.error?.message}
            label={t('form.sex')}
            onChange={field.onChange}
            value={field.value}
          />
        )}
      />
      <FormTextField
        autoComplete="off"
        control={control}
        enterKeyHint="done"
        icon="scale-outline"
        inputMode="decimal"
        label={t(`form.weight.${units}`)}
        name="weightKg"
      />
      <Controller
        control={control}
        name="neutered"
        render={({ field }) => (
          <ChoiceGroup
            choices={NEUTERED_KEYS.map((value) => ({ value, label: t(`form.neutered.${value}`) }))}
            hint={t('form.neutered.hint')}
            label={t('form.neutered.label')}
            onChange={(key) => field.onChange(NEUTERED_VALUES[key])}
            value={NEUTERED_KEYS.find((key) => NEUTERED_VALUES[key] === field.value)}
          />
        )}
      />
    </>
  );
}
