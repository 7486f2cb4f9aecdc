import type { Incident } from '@roamwell/contracts/incidents';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MapPin } from '@/src/components/map/MapPin';
import { Icon } from '@/src/components/ui/Icon';
import { useHousehold } from '@/src/features/household/hooks/useAccount';
import { lightColors, radius } from '@/src/theme';

import { useOpenIncidents } from '../hooks/useIncidents';

/** A `MapView` child: where the incident began. */
export function TriggerPin({ incident }: { incident: Incident }): ReactElement | null {
  const { t } = useTranslation('danger');
  if (!incident.position) return null;
  return (
    <MapPin
      anchor={{ x: 0.5, y: 0.5 }}
      label={t('triggerPin', { name: incident.dogName })}
      position={incident.position}
      zIndex={0}
    >
      <View style={styles.pin}>
        <Icon color={lightColors.error} name="flash" size={15} />
      </View>
    </MapPin>
  );
}

/** A `MapView` child: the trigger points of the selected household's open incidents. */
export function TriggerPins(): ReactElement {
  const householdId = useHousehold().id;
  const { data: incidents = [] } = useOpenIncidents();
  return (
    <>
      {incidents
        .filter((incident) => incident.householdId === householdId)
        .map((incident) => (
          <TriggerPin incident={incident} key={incident.id} />
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  pin: {
    alignItems: 'center',
    backgroundColor: lightColors.surface,
    borderColor: lightColors.error,
    borderRadius: radius.full,
    borderWidth: 2.5,
    height: 28,
    justifyContent: 'center',
    width: 28,
  },
});
