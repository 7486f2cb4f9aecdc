import type { Command } from '@roamwell/contracts/commands';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SectionFallback } from '@/src/components/feedback/SectionFallback';
import { Section } from '@/src/components/layout/Section';
import { Button } from '@/src/components/ui/Button';
import { ListCard } from '@/src/components/ui/Card';
import { ListRow } from '@/src/components/ui/ListRow';
import { Text } from '@/src/components/ui/Text';
import { CommandStatusChip } from '@/src/features/commands/components/CommandStatus';
import { useCommands } from '@/src/features/commands/hooks/useCommands';
import type { DogRecord } from '@/src/features/dogs/hooks/useDogs';
import { useAccount, useHousehold } from '@/src/features/household/hooks/useAccount';
import { spacing } from '@/src/theme';
import { formatDateTime } from '@/src/utils/formatTime';

import { describeCommand } from '../utils/describeCommand';
import { useIsLargeText } from '@/src/components/ui/FontScaleLimit';

const COLLAPSED_ROW_COUNT = 3;

type Props = { dog: DogRecord };

function CommandRow({ dog, command }: Props & { command: Command }): ReactElement {
  const { t } = useTranslation('trainer', { keyPrefix: 'recent' });
  const { user } = useAccount();
  const { people, timeZone } = useHousehold(dog.householdId);
  const senderName =
    people.find(({ id }) => id === command.senderId)?.displayName ?? t('formerMember');
  const sentText = t('sent', {
    sender: command.senderId === user.id ? t('you') : senderName,
    time: formatDateTime(command.createdAt, timeZone),
  });
  const isLargeText = useIsLargeText();
  const chip = <CommandStatusChip status={command.status} />;
  return (
    <View style={isLargeText && styles.stackedRow}>
      <ListRow
        subtitle={[sentText, command.failureReason].filter(Boolean).join('\n')}
        title={describeCommand(command.kind, command.intensity).title}
        trailing={!isLargeText && chip}
      />
      {isLargeText && chip}
    </View>
  );
}

export function RecentCommands({ dog }: Props): ReactElement {
  const { t } = useTranslation('trainer', { keyPrefix: 'recent' });
  const query = useCommands(dog.id);
  const commands = query.data ?? [];
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Section title={t('title')}>
      {!query.data && <SectionFallback query={query} />}
      {query.data?.length === 0 && <Text isSecondary>{t('empty')}</Text>}
      {commands.length > 0 && (
        <ListCard>
          {commands.slice(0, isExpanded ? undefined : COLLAPSED_ROW_COUNT).map((command) => (
            <CommandRow command={command} dog={dog} key={command.id} />
          ))}
          {commands.length > COLLAPSED_ROW_COUNT && (
            <Button
              isCompact
              label={t(isExpanded ? 'showFewer' : 'showMore')}
              onPress={() => setIsExpanded(!isExpanded)}
              variant="plain"
            />
          )}
        </ListCard>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ stackedRow: { paddingBottom: spacing.md } });
