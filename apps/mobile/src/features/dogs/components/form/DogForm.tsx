import { zodResolver } from '@hookform/resolvers/zod';
import type { Dog, DogProfile } from '@roamwell/contracts/dogs';
import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/src/components/feedback/Banner';
import { FormErrorBanner } from '@/src/components/feedback/FormErrorBanner';
import { Screen } from '@/src/components/layout/Screen';
import { TitleBar } from '@/src/components/layout/TitleBar';
import { Button } from '@/src/components/ui/Button';
import { useAccount } from '@/src/features/household/hooks/useAccount';
import { useToday } from '@/src/features/household/hooks/useToday';
import { useDiscardGuard } from '@/src/hooks/useDiscardGuard';
import { useFormSubmit } from '@/src/hooks/useFormSubmit';
import { getErrorMessage } from '@/src/services/apiError';

import { type PhotoChange, useChangePhoto } from '../../hooks/useDogChanges';
import { useSaveProfile } from '../../hooks/useSaveProfile';
import { createDogFormSchema, type DogFormValues, getDefaultValues } from '../../utils/dogForm';
import { PhotoField } from './PhotoField';
import { ProfileFields } from './ProfileFields';

type Props = {
  /** Omitted when adding a dog. */
  dog?: Dog;
  title: string;
  submitLabel: string;
  onSaved: (dogId: string) => void;
};

export function DogForm({ dog, title, submitLabel, onSaved }: Props): ReactElement {
  const { t } = useTranslation('dogs');
  const { units } = useAccount().user;
  const today = useToday(dog?.householdId);
  const [initialProfile] = useState(dog);
  const [dogId] = useState(() => dog?.id ?? randomUUID());
  const [photoChange, setPhotoChange] = useState<PhotoChange | null>(null);
  const saveProfile = useSaveProfile(dogId, initialProfile);
  const changePhoto = useChangePhoto(dogId);

  const formContext = { units, today, initialProfile };
  const form = useForm<DogFormValues, unknown, DogProfile>({
    defaultValues: getDefaultValues(formContext),
    resolver: zodResolver(createDogFormSchema(formContext)),
  });
  const releaseGuard = useDiscardGuard(form.formState.isDirty || photoChange !== null);

  function closeForm(): void {
    releaseGuard();
    onSaved(dogId);
  }

  const submitForm = useFormSubmit(form, async (profile) => {
    changePhoto.reset();
    await saveProfile(profile);
    if (photoChange) changePhoto.mutate(photoChange, { onSuccess: closeForm });
    else closeForm();
  });

  const submitWithoutPhoto = useFormSubmit(form, (profile) => saveProfile(profile).then(closeForm));

  const footer = (
    <>
      <FormErrorBanner control={form.control} />
      {changePhoto.error && (
        <Banner
          action={{ label: t('photo.skip'), onPress: submitWithoutPhoto }}
          icon="image-outline"
          message={getErrorMessage(changePhoto.error)}
          title={t('photo.uploadFailed')}
          tone="warning"
        />
      )}
      <Button
        isBusy={form.formState.isSubmitting || changePhoto.isPending}
        label={submitLabel}
        onPress={submitForm}
      />
    </>
  );
  return (
    <Screen footer={footer} header={<TitleBar title={title} />}>
      <PhotoField
        change={photoChange}
        dog={{ id: dogId, photoUrl: dog?.photoUrl ?? null }}
        onChange={setPhotoChange}
      />
      <ProfileFields form={form} today={today} units={units} />
    </Screen>
  );
}
