import type { Dog } from '@roamwell/contracts/dogs';
import type { Incident } from '@roamwell/contracts/incidents';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LiveRegion } from '@/src/components/feedback/LiveRegion';
import { showErrorToast } from '@/src/components/feedback/Toasts';
import { Icon, type IconName } from '@/src/components/ui/Icon';
import { IconText } from '@/src/components/ui/IconText';
import { Text } from '@/src/components/ui/Text';
import { Touchable } from '@/src/components/ui/Touchable';
import { useAccount, useHousehold } from '@/src/features/household/hooks/useAccount';
import { getVetAction } from '@/src/features/vet/utils/getVetAction';
import { useIsOffline } from '@/src/services/connectivity';
import { radius, spacing, useColors } from '@/src/theme';
import { buildDirectionsUrl, buildPositionUrl, openExternalUrl } from '@/src/utils/externalLinks';
import { formatDateTime, formatTime } from '@/src/utils/formatTime';

import { useSetResponding } from '../../hooks/useIncidentChanges';
import { shareMessage } from '../../services/shareMessage';
import { getLastPosition } from '../../utils/liveIncident';

type ActionProps = {
  label: string;
  icon: IconName;
  onPress: () => void;
  isDisabled?: boolean;
  /** Setting it makes the action a switch. */
  isChecked?: boolean;
};

function Action({ label, icon, onPress, isDisabled, isChecked }: ActionProps): ReactElement {
  const colors = useColors();
  const color = isChecked ? colors.onPrimary : colors.tones.primary.foreground;
  const backgroundColor = isChecked ? colors.primary : colors.tones.primary.background;
  return (
    <Touchable
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onPress()}
      role={isChecked === undefined ? 'button' : 'switch'}
      style={[styles.action, { backgroundColor }]}
    >
      <Icon color={color} name={icon} size={24} />
      <Text isCentered maxFontSizeMultiplier={1.2} style={{ color }} variant="micro">
        {label}
      </Text>
    </Touchable>
  );
}

type Props = { dog: Dog; incidentId: string; incident: Incident | undefined };

/** What a person can do besides Recall, and who in the household is already responding. */
export function ResponseActions({ dog, incidentId, incident }: Props): ReactElement {
  const { t } = useTranslation('danger');
  const { user } = useAccount();
  const { timeZone } = useHousehold(dog.householdId);
  const isOffline = useIsOffline();
  const setResponding = useSetResponding(incidentId);
  const position = getLastPosition(dog.status, incident);
  const isResponding = incident?.responders.some(({ userId }) => userId === user.id) ?? false;
  const responderLines = (incident?.responders ?? []).map(({ userId, displayName: name, ts }) =>
    t(userId === user.id ? 'responders.self' : 'responders.other', {
      name,
      time: formatTime(ts, timeZone),
    }),
  );

  function sharePosition(): void {
    if (!position) return;
    const time = formatDateTime(position.ts, timeZone);
    const url = buildPositionUrl(position);
    shareMessage(t('actions.shareMessage', { name: dog.name, time, url })).catch(showErrorToast);
  }

  return (
    <View style={styles.container}>
      <View style={styles.actions}>
        <Action
          icon="navigate-outline"
          isDisabled={!position}
          label={t('actions.directions')}
          onPress={() => position && openExternalUrl(buildDirectionsUrl(position))}
        />
        <Action
          icon={isResponding ? 'checkmark-circle' : 'walk-outline'}
          isChecked={isResponding}
          isDisabled={isOffline || setResponding.isPending}
          label={t('actions.respond')}
          onPress={() => setResponding.mutate(!isResponding, { onError: showErrorToast })}
        />
        <Action
          icon="share-outline"
          isDisabled={!position}
          label={t('actions.share')}
          onPress={sharePosition}
        />
        <Action {...getVetAction(dog)} />
      </View>
      <LiveRegion style={styles.responders} testID="responders" textParts={responderLines}>
        {incident?.responders.length === 0 && (
          <IconText icon="people-outline" text={t('responders.none')} />
        )}
        {responderLines.map((text, index) => (
          <IconText icon="walk" key={index} text={text} tone="primary" />
        ))}
      </LiveRegion>
    </View>
  );
}

const styles = StyleSheet.create({
  action: {
    alignItems: 'center',
    borderRadius: radius.lg,
    flexGrow: 1,
    flexShrink: 1,
    gap: 2,
    justifyContent: 'center',
    minHeight: 64,
    padding: 2,
  },
  actions: { flexDirection: 'row', gap: 6 },
  container: { gap: spacing.sm },
  responders: { gap: spacing.xs },
});
