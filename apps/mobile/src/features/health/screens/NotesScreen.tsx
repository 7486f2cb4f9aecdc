import type { HealthNote } from '@roamwell/contracts/healthRecords';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { DogIllustration } from '@/src/components/brand/DogIllustration';
import { MessageView } from '@/src/components/feedback/MessageView';
import { OfflineBanner } from '@/src/components/feedback/OfflineBanner';
import { QueryFallback } from '@/src/components/feedback/QueryFallback';
import { Screen } from '@/src/components/layout/Screen';
import { TitleBar } from '@/src/components/layout/TitleBar';
import { Button } from '@/src/components/ui/Button';
import { Card } from '@/src/components/ui/Card';
import { IconButton } from '@/src/components/ui/IconButton';
import { Text } from '@/src/components/ui/Text';
import { DogRoute } from '@/src/features/dogs/components/DogRoute';
import type { DogRecord } from '@/src/features/dogs/hooks/useDogs';
import { useIsOwner } from '@/src/features/household/hooks/useAccount';
import { spacing, TOUCH_TARGET_SIZE } from '@/src/theme';
import { formatDate } from '@/src/utils/formatTime';

import { useNotes } from '../hooks/useHealthRecords';

function NoteCard({ note, isEditable }: { note: HealthNote; isEditable: boolean }): ReactElement {
  const { t } = useTranslation('health');
  const date = formatDate(note.date);
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text style={styles.title} variant="strong">
          {date}
        </Text>
        {isEditable && (
          <IconButton
            icon="create-outline"
            label={t('notes.editDated', { date })}
            onPress={() => router.push(`/dogs/${note.dogId}/notes/${note.id}`)}
          />
        )}
      </View>
      <Text selectable>{note.text}</Text>
    </Card>
  );
}

function NoteList({ dog }: { dog: DogRecord }): ReactElement {
  const { t } = useTranslation('health');
  const isOwner = useIsOwner(dog.householdId);
  const notesQuery = useNotes(dog.id);
  return (
    <Screen
      footer={
        isOwner && (
          <Button
            icon="add"
            label={t('notes.add')}
            onPress={() => router.push(`/dogs/${dog.id}/notes/new`)}
          />
        )
      }
      header={<TitleBar title={t('notes.dogTitle', { name: dog.name })} />}
      isScrollable={false}
    >
      <FlatList
        contentContainerStyle={styles.list}
        data={notesQuery.data}
        ListEmptyComponent={
          notesQuery.data ? (
            <MessageView
              illustration={<DogIllustration scene="health" />}
              message={t('notes.emptyMessage')}
              title={t('notes.emptyTitle')}
            />
          ) : (
            <QueryFallback query={notesQuery} />
          )
        }
        ListHeaderComponent={notesQuery.data && <OfflineBanner />}
        renderItem={({ item }) => <NoteCard isEditable={isOwner} note={item} />}
        tabIndex={0}
      />
    </Screen>
  );
}

export function NotesScreen(): ReactElement {
  const { t } = useTranslation('health');
  return <DogRoute title={t('notes.title')}>{(dog) => <NoteList dog={dog} />}</DogRoute>;
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: spacing.xs },
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    marginRight: -spacing.sm,
    minHeight: TOUCH_TARGET_SIZE,
  },
  list: { flexGrow: 1, gap: spacing.md, padding: spacing.lg, paddingTop: 0 },
  title: { flex: 1 },
});
