import type { HealthReminder } from '@roamwell/contracts/healthReminders';
import { router } from 'expo-router';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/src/components/feedback/Banner';
import { Section } from '@/src/components/layout/Section';
import { Button } from '@/src/components/ui/Button';
import { ListCard } from '@/src/components/ui/Card';
import { Icon } from '@/src/components/ui/Icon';
import { ListRow } from '@/src/components/ui/ListRow';
import { Text } from '@/src/components/ui/Text';
import { Touchable } from '@/src/components/ui/Touchable';
import { radius, spacing, useColors } from '@/src/theme';
import { formatDate } from '@/src/utils/formatTime';

import { useReminders } from '../../hooks/useHealthRecords';
import { getReminderAppearance } from '../../utils/reminderAppearance';

const COLLAPSED_ROW_COUNT = 3;

function openReminder({ id }: HealthReminder): void {
  router.push(`/health/reminders/${id}`);
}

function describeState(reminder: HealthReminder): string {
  return `${getReminderAppearance(reminder).label} · ${formatDate(reminder.date)}`;
}

type Props = { dogId: string };

export function OpenReminders({ dogId }: Props): ReactNode {
  const { t } = useTranslation(['health', 'common']);
  const colors = useColors();
  const { data: reminders, isError, refetch } = useReminders(dogId);
  // Showing nothing here would read as "no reminders".
  if (!reminders && isError) {
    return (
      <Banner
        action={{ label: t('common:retry'), onPress: refetch }}
        icon="alert-circle-outline"
        title={t('reminders.loadFailed')}
        tone="warning"
      />
    );
  }
  return reminders
    ?.filter(({ status }) => status === 'open')
    .map((reminder) => {
      const { icon, tone } = getReminderAppearance(reminder);
      return (
        <Touchable
          key={reminder.id}
          onPress={() => openReminder(reminder)}
          style={[styles.card, { backgroundColor: colors.tones[tone].background }]}
        >
          <View style={styles.header}>
            <Icon name={icon} size={18} tone={tone} />
            <Text style={styles.state} tone={tone} variant="label">
              {describeState(reminder)}
            </Text>
            <Icon name="chevron-forward" size={18} tone={tone} />
          </View>
          <Text variant="strong">{reminder.title}</Text>
          {reminder.severity === 'warn' && <Text variant="caption">{reminder.message}</Text>}
        </Touchable>
      );
    });
}

export function PastReminders({ dogId }: Props): ReactElement | null {
  const { t } = useTranslation('health');
  const [isExpanded, setIsExpanded] = useState(false);
  const reminders = useReminders(dogId).data?.filter(({ status }) => status !== 'open') ?? [];
  if (reminders.length === 0) return null;
  const shownReminders = isExpanded ? reminders : reminders.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <Section title={t('reminders.pastTitle')}>
      <ListCard>
        {shownReminders.map((reminder) => (
          <ListRow
            {...getReminderAppearance(reminder)}
            key={reminder.id}
            onPress={() => openReminder(reminder)}
            subtitle={describeState(reminder)}
            title={reminder.title}
          />
        ))}
        {shownReminders.length < reminders.length && (
          <Button
            isCompact
            label={t('reminders.showAll', { count: reminders.length })}
            onPress={() => setIsExpanded(true)}
            variant="plain"
          />
        )}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.lg, gap: spacing.xs, padding: spacing.lg },
  header: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
  state: { flex: 1 },
});
