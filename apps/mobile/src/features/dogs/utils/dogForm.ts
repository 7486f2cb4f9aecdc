import type { Units } from '@roamwell/contracts/accounts';
import {
  type DogProfile,
  dogProfileSchema,
  MAX_WEIGHT_KG,
  MIN_WEIGHT_KG,
} from '@roamwell/contracts/dogs';
import { z } from 'zod';

import { i18n } from '@/src/i18n';
import { formatWeight } from '@/src/utils/formatUnits';

import { formatWeightInput, parseWeightKg } from './parseWeight';

/** `weightKg` holds the typed text; it keeps the API's name so that a refusal lands beside it. */
export type DogFormValues = Omit<DogProfile, 'weightKg'> & { weightKg: string };

type FormContext = { units: Units; today: string; initialProfile?: DogProfile };

export function getDefaultValues({ units, initialProfile }: FormContext): Partial<DogFormValues> {
  if (!initialProfile) return { name: '', breed: '', birthDate: '', weightKg: '', neutered: null };
  const { name, breed, birthDate, sex, neutered, weightKg } = initialProfile;
  return { name, breed, birthDate, sex, neutered, weightKg: formatWeightInput(weightKg, units) };
}

/** Parses a typed weight into kilograms. */
export function createWeightSchema(
  units: Units,
  initialWeightKg?: number,
): z.ZodType<number, string> {
  const rangeMessage = i18n.t('dogs:form.weightOutOfRange', {
    min: formatWeight(MIN_WEIGHT_KG, units),
    max: formatWeight(MAX_WEIGHT_KG, units),
  });
  return (
    z
      .string()
      // Converting untouched text back could round a dog across the weight limit for Static.
      .transform((text) =>
        initialWeightKg && text === formatWeightInput(initialWeightKg, units)
          ? initialWeightKg
          : parseWeightKg(text, units),
      )
      .pipe(
        z
          .number(i18n.t(`dogs:form.weightInvalid.${units}`))
          .refine(
            (value) => dogProfileSchema.shape.weightKg.safeParse(value).success,
            rangeMessage,
          ),
      )
  );
}

export function createDogFormSchema({
  units,
  today,
  initialProfile,
}: FormContext): z.ZodType<DogProfile, DogFormValues> {
  const { birthDate } = dogProfileSchema.shape;
  return dogProfileSchema.extend({
    birthDate: birthDate.refine((date) => date <= today, i18n.t('dogs:form.birthDateInFuture')),
    weightKg: createWeightSchema(units, initialProfile?.weightKg),
  });
}

/** Sending only these keeps the fields that another phone changed meanwhile. */
export function getChangedFields(
  profile: DogProfile,
  baseProfile: DogProfile,
): Partial<DogProfile> {
  return Object.fromEntries(
    Object.entries(profile).filter(
      ([field, value]) => value !== baseProfile[field as keyof DogProfile],
    ),
  );
}
