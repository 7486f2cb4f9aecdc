import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MapPin } from '@/src/components/map/MapPin';
import { MapShapes } from '@/src/components/map/MapShapes';
import { lightColors, radius } from '@/src/theme';

import { usePhonePosition } from '../hooks/usePhonePosition';
import { createAccuracyCircle } from '../utils/accuracyCircle';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const DOT_COLOR = lightColors.tones.rest.foreground;

/** A `MapView` child. It renders nothing without location permission. */
export function PhoneDot(): ReactElement | null {
  const { t } = useTranslation('liveMap');
  const position = usePhonePosition();
  const circles = useMemo(
    () => (position ? [createAccuracyCircle(position, DOT_COLOR)] : []),
    [position],
  );
  if (!position) return null;
  return (
    <>
      <MapShapes circles={circles} />
      <MapPin anchor={CENTER_ANCHOR} label={t('pins.phone')} position={position} zIndex={0}>
        <View style={styles.dot} />
      </MapPin>
    </>
  );
}

const styles = StyleSheet.create({
  dot: {
    backgroundColor: DOT_COLOR,
    borderColor: lightColors.surface,
    borderRadius: radius.full,
    borderWidth: 3,
    height: 22,
    width: 22,
  },
});
