import { zodResolver } from '@hookform/resolvers/zod';
import { phoneNumberSchema } from '@roamwell/contracts/phoneNumbers';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ModalSheet } from '@/src/components/layout/ModalSheet';
import { FormSubmit } from '@/src/components/ui/FormSubmit';
import { FormTextField } from '@/src/components/ui/FormTextField';
import { ListRow } from '@/src/components/ui/ListRow';
import { useUpdateDog } from '@/src/features/dogs/hooks/useDogChanges';
import type { DogRecord } from '@/src/features/dogs/hooks/useDogs';
import { useIsOwner } from '@/src/features/household/hooks/useAccount';
import { useFormSubmit } from '@/src/hooks/useFormSubmit';

const formSchema = z.object({ vetPhone: phoneNumberSchema });

type Props = { dog: DogRecord };

function VetPhoneSheet({ dog, onClose }: Props & { onClose: () => void }): ReactElement {
  const { t } = useTranslation('vet');
  const updateDog = useUpdateDog(dog.id);
  const form = useForm({
    defaultValues: { vetPhone: dog.vetPhone ?? '' },
    resolver: zodResolver(formSchema),
  });
  const submitForm = useFormSubmit(form, (values) => updateDog.mutateAsync(values).then(onClose));
  return (
    <ModalSheet onClose={onClose} title={t('phone.title')}>
      <FormTextField
        autoComplete="off"
        autoFocus
        control={form.control}
        hint={t('phone.hint')}
        icon="call-outline"
        inputMode="tel"
        label={t('phone.label')}
        name="vetPhone"
        onSubmitEditing={submitForm}
      />
      <FormSubmit control={form.control} onSubmit={submitForm} />
    </ModalSheet>
  );
}

/** A `ListCard` row with the vet's number, which the owner can edit. */
export function VetPhoneRow({ dog }: Props): ReactElement {
  const { t } = useTranslation('vet');
  const isOwner = useIsOwner(dog.householdId);
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <ListRow
        icon="call-outline"
        onPress={isOwner ? () => setIsEditing(true) : undefined}
        subtitle={dog.vetPhone ?? t(isOwner ? 'phone.missingForOwner' : 'phone.missing')}
        title={t('phone.title')}
      />
      {isEditing && <VetPhoneSheet dog={dog} onClose={() => setIsEditing(false)} />}
    </>
  );
}
