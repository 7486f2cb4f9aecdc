import { type Alert, getReturnTime } from '@roamwell/contracts/alerts';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/src/components/ui/Card';
import { Icon } from '@/src/components/ui/Icon';
import { IconCircle } from '@/src/components/ui/IconCircle';
import { Text } from '@/src/components/ui/Text';
import { Touchable } from '@/src/components/ui/Touchable';
import { useAccount, useHousehold } from '@/src/features/household/hooks/useAccount';
import { createThemedStyles, radius, spacing } from '@/src/theme';
import { formatDuration, formatTime } from '@/src/utils/formatTime';

import { ALERT_APPEARANCES } from '../utils/alertAppearances';

type Props = { alert: Alert; onPress: (alert: Alert) => void };

export const AlertRow = memo(function AlertRow({ alert, onPress }: Props): ReactElement {
  const { t } = useTranslation('alerts');
  const styles = useStyles();
  const { user } = useAccount();
  const { timeZone } = useHousehold(alert.householdId);
  const isUnread = !alert.readBy.includes(user.id);
  const returnedAt = getReturnTime(alert);
  const { icon, tone } = ALERT_APPEARANCES[alert.kind];
  return (
    <Touchable onPress={() => onPress(alert)} testID="alert-row">
      <Card style={[styles.card, isUnread && styles.unreadCard]}>
        <IconCircle icon={icon} tone={tone} />
        <View style={styles.body}>
          <View style={styles.line}>
            <Text isSecondary style={styles.lineText} variant="micro">
              {formatTime(alert.ts, timeZone)}
            </Text>
            {isUnread && (
              <>
                <View style={styles.unreadDot} />
                <Text tone="primary" variant="micro">
                  {t('unread')}
                </Text>
              </>
            )}
          </View>
          <Text variant="strong">{alert.title}</Text>
          <Text isSecondary variant="caption">
            {alert.message}
          </Text>
          {returnedAt !== null && (
            <View style={[styles.line, styles.returnLine]}>
              <Icon name="checkmark-circle" size={16} tone="safe" />
              <Text style={styles.lineText} tone="safe" variant="label">
                {t('cameBack', {
                  time: formatTime(returnedAt, timeZone),
                  duration: formatDuration(Date.parse(returnedAt) - Date.parse(alert.ts)),
                })}
              </Text>
            </View>
          )}
        </View>
      </Card>
    </Touchable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  body: { flex: 1, gap: 2 },
  card: { flexDirection: 'row', marginBottom: spacing.sm, padding: spacing.md },
  line: { alignItems: 'center', flexDirection: 'row', gap: spacing.xs },
  lineText: { flex: 1 },
  returnLine: { marginTop: spacing.xs },
  unreadCard: { borderColor: colors.primary },
  unreadDot: { backgroundColor: colors.primary, borderRadius: radius.full, height: 8, width: 8 },
}));
