import { alignLongitude } from '@roamwell/domain/geometry';
import { divIcon, marker as createMarker } from 'leaflet';
import { type ReactElement, useEffectEvent, useLayoutEffect, useMemo, useState } from 'react';
import { createPortal } from 'react-dom';

import { useLeaflet } from './leafletContext';
import type { MapPinProps } from './MapView.types';

/** Leaflet adds a marker's y coordinate to its z-index, so one step must exceed the view's height. */
const Z_INDEX_STEP = 10_000;

export function MapPin({
  position: { lat, lng },
  label,
  anchor,
  zIndex = 0,
  onPress,
  testID,
  children,
}: MapPinProps): ReactElement {
  const { map, referenceLng } = useLeaflet();
  const [contentElement] = useState(() => document.createElement('div'));
  const isPressable = Boolean(onPress);
  const marker = useMemo(() => {
    const icon = divIcon({ html: contentElement, className: '', iconSize: [0, 0] });
    return createMarker([0, 0], { icon, interactive: isPressable, keyboard: false });
  }, [contentElement, isPressable]);
  const handlePress = useEffectEvent(() => onPress?.());

  useLayoutEffect(() => {
    marker.setLatLng([lat, alignLongitude(lng, referenceLng)]);
    marker.setZIndexOffset(zIndex * Z_INDEX_STEP);
  }, [marker, lat, lng, referenceLng, zIndex]);

  // Leaflet's click event, unlike the button's, is not fired at the end of a pan.
  useLayoutEffect(() => {
    marker.on('click', () => handlePress()).addTo(map);
    return () => void marker.off('click').remove();
  }, [marker, map]);

  const Element = isPressable ? 'button' : 'div';
  return createPortal(
    <Element
      aria-label={label}
      className="map-pin"
      data-testid={testID}
      role={isPressable ? undefined : 'img'}
      style={{ transform: `translate(${-100 * anchor.x}%, ${-100 * anchor.y}%)` }}
    >
      {children}
    </Element>,
    contentElement,
  );
}
