import { FOLLOW_UP_DURATION_MS, getVetUrgency, isDangerActive } from '@roamwell/domain/danger';
import { HOUR_MS } from '@roamwell/domain/time';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OfflineBanner } from '@/src/components/feedback/OfflineBanner';
import { Screen } from '@/src/components/layout/Screen';
import { TitleBar } from '@/src/components/layout/TitleBar';
import { Button } from '@/src/components/ui/Button';
import { ListCard } from '@/src/components/ui/Card';
import { IconCircle } from '@/src/components/ui/IconCircle';
import { ListRow } from '@/src/components/ui/ListRow';
import { Text } from '@/src/components/ui/Text';
import { showDogOnMap } from '@/src/features/dogs/utils/showDogOnMap';
import { useAccount, useHousehold } from '@/src/features/household/hooks/useAccount';
import { VetNotice } from '@/src/features/vet/components/VetNotice';
import { useServerNow } from '@/src/hooks/useServerNow';
import { spacing } from '@/src/theme';
import { formatDateTime, formatDuration } from '@/src/utils/formatTime';
import { formatDistance, formatSpeed } from '@/src/utils/formatUnits';

import { useIncidentClusters } from '../../hooks/useIncidents';
import { describeOutcome } from '../../utils/describeIncident';
import { getFeedbackState } from '../../utils/liveIncident';
import { FeedbackNotice } from '../FeedbackStatus';
import { FigureRow } from '../FigureRow';
import type { IncidentProps } from '../IncidentRoute';
import { LateNotice } from '../LateNotice';
import { RoutePreview } from './RoutePreview';

/** The two days that the mildest vet notice asks for. After them the signs are only a record. */
const VET_NOTICE_DURATION_MS = 48 * HOUR_MS;

function ReportLinks({ dog, incident }: IncidentProps): ReactElement {
  const { t } = useTranslation('danger');
  const { id, injurySigns, cause, note } = incident;
  const cluster = useIncidentClusters(dog.id).data?.find(({ incidentIds }) =>
    incidentIds.includes(id),
  );
  const openReview = (): void => router.push(`/incidents/${id}/review`);
  return (
    <ListCard>
      <ListRow
        icon="play-outline"
        onPress={() => router.push(`/incidents/${id}/replay`)}
        subtitle={t('replay.subtitle')}
        title={t('replay.title')}
      />
      {injurySigns && (
        <ListRow
          icon="medkit-outline"
          onPress={openReview}
          subtitle={
            injurySigns.map((sign) => t(`review.signs.${sign}`)).join('\n') ||
            t('report.noSignsFound')
          }
          title={t('report.injuryCheck')}
          tone="rest"
        />
      )}
      <ListRow
        icon="create-outline"
        onPress={openReview}
        subtitle={note}
        title={cause ? t('report.cause', { cause: t(`causes.${cause}`) }) : t('review.cause')}
        tone="accent"
      />
      {cluster && (
        <ListRow
          icon="repeat-outline"
          onPress={() => router.push(`/dogs/${dog.id}/incidents`)}
          title={t('clusters.repeatTitle', { count: cluster.incidentIds.length })}
          tone="warning"
        />
      )}
    </ListCard>
  );
}

/** An incident that no longer needs a response. */
export function IncidentReport({ dog, incident }: IncidentProps): ReactElement {
  const { t } = useTranslation('danger');
  const { units } = useAccount().user;
  const { timeZone } = useHousehold(dog.householdId);
  const nowMs = useServerNow();
  const { id, endsAt, distanceM, injurySigns } = incident;
  const outcome = describeOutcome(incident, timeZone);
  const ageMs = nowMs - Date.parse(incident.endedAt ?? endsAt);
  const isRecent = ageMs < FOLLOW_UP_DURATION_MS && dog.collarId !== null;
  const checkButton = injurySigns === null && ageMs < VET_NOTICE_DURATION_MS && (
    <Button
      icon="medkit-outline"
      label={t('review.title')}
      onPress={() => router.push(`/incidents/${id}/review`)}
    />
  );

  return (
    <Screen
      footer={checkButton}
      header={<TitleBar title={formatDateTime(incident.startedAt, timeZone)} />}
    >
      <OfflineBanner />
      <View style={styles.outcome}>
        <IconCircle icon={outcome.icon} size={72} tone={outcome.tone} />
        <Text isCentered role="heading" variant="display">
          {outcome.title}
        </Text>
        <Text isCentered isSecondary style={styles.outcomeMessage}>
          {outcome.subtitle}
        </Text>
      </View>
      {isRecent && incident.outcome !== 'backInside' && (
        <Button
          icon="map-outline"
          label={t('report.showOnMap')}
          onPress={() => showDogOnMap(dog.id)}
          variant="secondary"
        />
      )}
      {injurySigns && ageMs < VET_NOTICE_DURATION_MS && (
        <VetNotice dog={dog} urgency={getVetUrgency(injurySigns)} />
      )}
      {isRecent && !isDangerActive(dog.status, nowMs) && (
        <FeedbackNotice
          dog={dog}
          endsAt={endsAt}
          state={getFeedbackState(dog, { endsAt }, nowMs)}
        />
      )}
      <LateNotice incident={incident} />
      <FigureRow
        figures={[
          { label: t('facts.duration'), value: formatDuration(incident.durationS * 1000) },
          {
            label: t('facts.distance'),
            value: distanceM === null ? null : formatDistance(distanceM, units),
          },
          {
            label: t('facts.topSpeed'),
            value: incident.topSpeedMps === null ? null : formatSpeed(incident.topSpeedMps, units),
          },
        ]}
      />
      <RoutePreview incident={incident} />
      <ReportLinks dog={dog} incident={incident} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  outcome: { alignItems: 'center', gap: spacing.xs },
  outcomeMessage: { alignSelf: 'stretch' },
});
