import type { HealthReminder } from '@roamwell/contracts/healthReminders';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/src/components/feedback/Banner';
import { OfflineBanner } from '@/src/components/feedback/OfflineBanner';
import { RecordFallback } from '@/src/components/feedback/RecordFallback';
import { Screen } from '@/src/components/layout/Screen';
import { TitleBar } from '@/src/components/layout/TitleBar';
import { Button } from '@/src/components/ui/Button';
import { Chip } from '@/src/components/ui/Chip';
import { Text } from '@/src/components/ui/Text';
import { type DogRecord, useDogSelection } from '@/src/features/dogs/hooks/useDogs';
import { spacing } from '@/src/theme';
import { formatDate } from '@/src/utils/formatTime';

import { VetSection } from '../components/records/VetSection';
import { AdviceSections } from '../components/reminders/AdviceSections';
import { EvidenceSection } from '../components/reminders/EvidenceSection';
import { RecoverySection } from '../components/reminders/RecoverySection';
import { useReminder } from '../hooks/useHealthRecords';
import { getReminderAppearance } from '../utils/reminderAppearance';
import { showDogHealth } from '../utils/showDogHealth';

type Props = { reminder: HealthReminder; dog: DogRecord };

function ReminderDetail({ reminder, dog }: Props): ReactElement {
  const { t } = useTranslation('health');
  const { status, closedDate, title, message } = reminder;
  const appearance = getReminderAppearance(reminder);
  return (
    <>
      <View style={styles.heading}>
        <Chip {...appearance} />
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text>{message}</Text>
      </View>
      {status !== 'open' && closedDate && (
        <Banner
          {...appearance}
          isStatic
          message={t(`reminders.closed.${status}`, { date: formatDate(closedDate) })}
        />
      )}
      <EvidenceSection householdId={dog.householdId} reminder={reminder} />
      <AdviceSections reminder={reminder} vetPhone={dog.vetPhone} />
      <RecoverySection householdId={dog.householdId} reminder={reminder} />
      <VetSection dog={dog} />
    </>
  );
}

export function ReminderScreen(): ReactElement {
  const { t } = useTranslation('health');
  const reminderQuery = useReminder(useLocalSearchParams<{ reminderId: string }>().reminderId);
  const reminder = reminderQuery.data;
  // Without the status, a fix does not redraw the chart.
  const dog = useDogSelection((dogs) =>
    dogs.flatMap(({ status, ...record }) => (record.id === reminder?.dogId ? record : [])),
  ).at(0);
  const chartsButton = dog && (
    <Button
      isCompact
      label={t('totals.openHealth')}
      onPress={() => showDogHealth(dog.id)}
      variant="plain"
    />
  );
  return (
    <Screen header={<TitleBar action={chartsButton} title={t('reminders.screenTitle')} />}>
      {reminder && <OfflineBanner />}
      {reminder && dog ? (
        <ReminderDetail dog={dog} key={reminder.id} reminder={reminder} />
      ) : (
        <RecordFallback missingTitle={t('reminders.missingTitle')} query={reminderQuery} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ heading: { gap: spacing.sm } });
