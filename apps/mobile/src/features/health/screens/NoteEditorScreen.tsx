import type { HealthNote } from '@roamwell/contracts/healthRecords';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NotFoundView } from '@/src/components/feedback/NotFoundView';
import { QueryFallback } from '@/src/components/feedback/QueryFallback';
import { Screen } from '@/src/components/layout/Screen';
import { TitleBar } from '@/src/components/layout/TitleBar';
import { DogRoute } from '@/src/features/dogs/components/DogRoute';
import { OwnerGuard } from '@/src/features/dogs/components/OwnerGuard';
import type { DogRecord } from '@/src/features/dogs/hooks/useDogs';

import { NoteForm } from '../components/records/NoteForm';
import { useNotes } from '../hooks/useHealthRecords';

type Props = { dog: DogRecord; noteId: string; title: string };

function StoredNoteForm({ dog, noteId, title }: Props): ReactElement {
  const { t } = useTranslation('health');
  const notesQuery = useNotes(dog.id);
  const storedNote = notesQuery.data?.find(({ id }) => id === noteId);
  // The form and its typed text outlive a deletion from another phone.
  const [note, setNote] = useState<HealthNote>();
  if (storedNote && !note) setNote(storedNote);
  if (note) return <NoteForm dog={dog} note={note} title={title} />;
  return (
    <Screen header={<TitleBar title={title} />}>
      {notesQuery.data ? (
        <NotFoundView title={t('notes.missingTitle')} />
      ) : (
        <QueryFallback query={notesQuery} />
      )}
    </Screen>
  );
}

/** Edits the route's `noteId`, or adds a note when the route has none. */
export function NoteEditorScreen(): ReactElement {
  const { t } = useTranslation('health');
  const { noteId } = useLocalSearchParams<{ noteId?: string }>();
  const title = t(noteId ? 'notes.edit' : 'notes.add');
  return (
    <DogRoute title={title}>
      {(dog) => (
        <OwnerGuard householdId={dog.householdId} title={title}>
          {noteId ? (
            <StoredNoteForm dog={dog} noteId={noteId} title={title} />
          ) : (
            <NoteForm dog={dog} title={title} />
          )}
        </OwnerGuard>
      )}
    </DogRoute>
  );
}
