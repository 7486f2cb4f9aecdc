import { zodResolver } from '@hookform/resolvers/zod';
import { type Plan, planUpdateSchema } from '@roamwell/contracts/advice';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ModalSheet } from '@/src/components/layout/ModalSheet';
import { FormSubmit } from '@/src/components/ui/FormSubmit';
import { FormTextField } from '@/src/components/ui/FormTextField';
import { useFormSubmit } from '@/src/hooks/useFormSubmit';

import { useRenamePlan } from '../hooks/usePlans';

type Props = { plan: Plan; onClose: () => void };

export function RenameSheet({ plan: { id, title }, onClose }: Props): ReactElement {
  const { t } = useTranslation('advice');
  const renamePlan = useRenamePlan(id);
  const form = useForm({ defaultValues: { title }, resolver: zodResolver(planUpdateSchema) });
  const submitForm = useFormSubmit(form, (values) => renamePlan.mutateAsync(values).then(onClose));
  return (
    <ModalSheet onClose={onClose} title={t('plans.renameTitle')}>
      <FormTextField
        autoComplete="off"
        autoFocus
        control={form.control}
        enterKeyHint="done"
        icon="bookmark-outline"
        label={t('plans.name')}
        name="title"
        onSubmitEditing={submitForm}
        selectTextOnFocus
      />
      <FormSubmit control={form.control} onSubmit={submitForm} />
    </ModalSheet>
  );
}
