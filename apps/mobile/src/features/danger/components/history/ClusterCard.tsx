import type { Vertex } from '@roamwell/contracts/fences';
import type { IncidentCluster } from '@roamwell/contracts/incidents';
import { offsetPosition } from '@roamwell/domain/geometry';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/src/components/ui/Card';
import { IconText } from '@/src/components/ui/IconText';
import { Text } from '@/src/components/ui/Text';
import { FittedMap } from '@/src/features/history/components/FittedMap';
import { useHousehold } from '@/src/features/household/hooks/useAccount';
import { lightColors, spacing } from '@/src/theme';
import { formatDateTime } from '@/src/utils/formatTime';

/** Keeps the circle visible when all trigger points coincide. */
const MIN_RADIUS_M = 20;
const MAP_HEIGHT = 160;
const MAP_MARGIN = { top: 56, right: 56, bottom: 56, left: 56 };

type Props = { cluster: IncidentCluster; dogName: string };

export const ClusterCard = memo(function ClusterCard({ cluster, dogName }: Props): ReactElement {
  const { t } = useTranslation('danger');
  const { timeZone } = useHousehold();
  const { center, cause } = cluster;
  const radiusM = Math.max(MIN_RADIUS_M, cluster.radiusM);
  const corners = [-radiusM, radiusM].map((offsetM): Vertex => {
    const { lat, lng } = offsetPosition(center, offsetM, offsetM);
    return [lat, lng];
  });
  const circleStyle = { color: lightColors.error, strokeWidth: 2, fillOpacity: 0.25 };
  return (
    <Card style={styles.card}>
      <FittedMap
        areGesturesEnabled={false}
        circles={[{ ...circleStyle, id: 'cluster', center, radiusM }]}
        height={MAP_HEIGHT}
        margin={MAP_MARGIN}
        vertices={corners}
      />
      <View style={styles.text}>
        <Text variant="strong">{t('clusters.count', { count: cluster.incidentIds.length })}</Text>
        <IconText
          icon="time-outline"
          text={t('clusters.latest', { time: formatDateTime(cluster.lastStartedAt, timeZone) })}
        />
        {cause && (
          <IconText
            icon="flash-outline"
            text={t('clusters.cause', { cause: t(`causes.${cause}`) })}
          />
        )}
        <Text variant="caption">{t('clusters.advice', { name: dogName })}</Text>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 0, overflow: 'hidden', padding: 0 },
  text: { gap: spacing.xs, padding: spacing.lg },
});
