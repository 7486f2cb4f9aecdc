import type { Command } from '@roamwell/contracts/commands';
import { isCommandOpen } from '@roamwell/domain/commands';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LiveRegion } from '@/src/components/feedback/LiveRegion';
import { Chip } from '@/src/components/ui/Chip';
import type { Appearance } from '@/src/components/ui/Icon';
import { Text } from '@/src/components/ui/Text';
import { useIsOffline } from '@/src/services/connectivity';
import { spacing } from '@/src/theme';
import { formatTime } from '@/src/utils/formatTime';
import { useIsLargeText } from '@/src/components/ui/FontScaleLimit';

const STATUS_APPEARANCES: Record<Command['status'], Appearance> = {
  queued: { icon: 'time-outline', tone: 'neutral' },
  delivered: { icon: 'checkmark-outline', tone: 'primary' },
  executed: { icon: 'checkmark-done-outline', tone: 'safe' },
  failed: { icon: 'alert-circle-outline', tone: 'error' },
};

export type CommandSummary = Pick<Command, 'kind' | 'status' | 'failureReason' | 'createdAt'>;

export function CommandStatusChip({ status }: Pick<Command, 'status'>): ReactElement {
  const { t } = useTranslation('commands');
  return (
    <View>
      <Chip {...STATUS_APPEARANCES[status]} label={t(`statuses.${status}`)} />
    </View>
  );
}

type Props = { command: CommandSummary; timeZone: string };

export function CommandStatus({ command, timeZone }: Props): ReactElement {
  const { t } = useTranslation('commands');
  const { kind, status, failureReason, createdAt } = command;
  const isResultUnknown = useIsOffline() && isCommandOpen(command);
  const isLargeText = useIsLargeText();
  const detail =
    status === 'failed' ? failureReason : t(`details.${isResultUnknown ? 'unknown' : status}`);
  return (
    <LiveRegion
      accessible
      role="status"
      style={isLargeText ? styles.column : styles.row}
      testID="command-status"
      textParts={[t(`kinds.${kind}`), t(`statuses.${status}`), detail]}
    >
      <View style={!isLargeText && styles.text}>
        <Text variant="label">
          {t('heading', { kind: t(`kinds.${kind}`), time: formatTime(createdAt, timeZone) })}
        </Text>
        <Text isSecondary tone={status === 'failed' ? 'error' : undefined} variant="caption">
          {detail}
        </Text>
      </View>
      <CommandStatusChip status={status} />
    </LiveRegion>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.xs },
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
});
