import { type ReactElement, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { type MapMarker, Marker } from 'react-native-maps';

import { convertToLatLng } from './googleCamera';
import type { MapPinProps } from './MapView.types';

/** Long enough for layout and image decoding. Tracking redraws the marker on every frame. */
const TRACKING_DURATION_MS = 400;

export function MapPin({
  position,
  label,
  anchor,
  appearanceKey = '',
  zIndex,
  onPress,
  testID,
  children,
}: MapPinProps): ReactElement {
  const markerRef = useRef<MapMarker>(null);
  const [drawnKey, setDrawnKey] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => {
      // Android tracks layout changes only, so a new color or image needs an explicit redraw.
      markerRef.current?.redraw();
      setDrawnKey(appearanceKey);
    }, TRACKING_DURATION_MS);
    return () => clearTimeout(timer);
  }, [appearanceKey]);

  return (
    <Marker
      accessibilityLabel={label}
      anchor={anchor}
      coordinate={convertToLatLng(position)}
      onPress={() => onPress?.()}
      ref={markerRef}
      stopPropagation
      testID={testID}
      tracksViewChanges={drawnKey !== appearanceKey}
      zIndex={zIndex}
    >
      {/* The marker takes its bitmap's size from its first native child. */}
      <View collapsable={false}>{children}</View>
    </Marker>
  );
}
