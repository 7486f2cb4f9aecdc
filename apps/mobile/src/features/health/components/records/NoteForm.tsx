import { zodResolver } from '@hookform/resolvers/zod';
import { type HealthNote, noteContentSchema } from '@roamwell/contracts/healthRecords';
import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { confirmDeletion } from '@/src/components/feedback/ConfirmDialog';
import { showErrorToast, showSuccessToast } from '@/src/components/feedback/Toasts';
import { Screen } from '@/src/components/layout/Screen';
import { TitleBar } from '@/src/components/layout/TitleBar';
import { Button } from '@/src/components/ui/Button';
import { FormSubmit } from '@/src/components/ui/FormSubmit';
import { FormTextField } from '@/src/components/ui/FormTextField';
import type { DogRecord } from '@/src/features/dogs/hooks/useDogs';
import { useToday } from '@/src/features/household/hooks/useToday';
import { useDiscardGuard } from '@/src/hooks/useDiscardGuard';
import { useFormSubmit } from '@/src/hooks/useFormSubmit';
import { formatDate } from '@/src/utils/formatTime';
import { navigateBack } from '@/src/utils/navigateBack';

import { useDeleteNote, useSaveNote } from '../../hooks/useHealthChanges';
import { RecordDateField } from './RecordDateField';

/** Without `note`, the form adds one. */
type Props = { dog: DogRecord; title: string; note?: HealthNote };

export function NoteForm({ dog, title, note }: Props): ReactElement {
  const { t } = useTranslation('health');
  const today = useToday(dog.householdId);
  // One id for all attempts, so that a retry after a lost response adds no second note.
  const [noteId] = useState(() => note?.id ?? randomUUID());
  const saveNote = useSaveNote(dog.id, noteId);
  const deleteNote = useDeleteNote(dog.id, noteId);
  const form = useForm({
    defaultValues: { date: note?.date ?? today, text: note?.text ?? '' },
    resolver: zodResolver(noteContentSchema),
  });
  const releaseGuard = useDiscardGuard(form.formState.isDirty);

  function closeForm(message: string): void {
    releaseGuard();
    showSuccessToast(message);
    navigateBack();
  }

  const submitForm = useFormSubmit(form, (content) =>
    saveNote.mutateAsync(content).then(() => closeForm(t('notes.saved'))),
  );

  async function requestDeletion({ date }: HealthNote): Promise<void> {
    const isConfirmed = await confirmDeletion({
      title: t('notes.deleteTitle'),
      message: t('notes.deleteMessage', { date: formatDate(date) }),
    });
    if (isConfirmed)
      await deleteNote.mutateAsync().then(() => closeForm(t('notes.deleted')), showErrorToast);
  }

  return (
    <Screen
      footer={<FormSubmit control={form.control} onSubmit={submitForm} />}
      header={<TitleBar title={title} />}
    >
      <RecordDateField control={form.control} maxDate={today} />
      <FormTextField
        autoFocus={!note}
        control={form.control}
        hint={t('notes.hint')}
        label={t('notes.text')}
        multiline
        name="text"
        style={styles.input}
      />
      {note && (
        <Button
          icon="trash-outline"
          isBusy={deleteNote.isPending}
          label={t('notes.delete')}
          onPress={() => requestDeletion(note)}
          variant="destructive"
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 150, verticalAlign: 'top' } });
