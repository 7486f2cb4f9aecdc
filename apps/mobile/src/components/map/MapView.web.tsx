import 'leaflet/dist/leaflet.css';
import './leafletMap.css';

import { control } from 'leaflet';
import {
  type CSSProperties,
  type ReactElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';

import { useAppServices } from '@/src/services/appServices';
import { fontFamilies, lightColors } from '@/src/theme';

import { NO_PADDING } from './camera';
import { LeafletContext } from './leafletContext';
import {
  createBaseLayer,
  createLeafletController,
  type LeafletController,
  setHandlersEnabled,
} from './leafletMap';
import { MapShapes } from './MapShapes';
import type { MapViewProps } from './MapView.types';

const MAX_REFERENCE_OFFSET_DEG = 45;

const THEME_VARIABLES = {
  '--map-ground': lightColors.tones.primary.background,
  '--map-primary': lightColors.primary,
  '--map-surface': lightColors.surface,
  '--map-text': lightColors.text,
  '--map-font': fontFamilies.bold,
};

export function MapView({
  ref,
  padding = NO_PADDING,
  units,
  areGesturesEnabled = true,
  polygons,
  polylines,
  circles,
  children,
  ...props
}: MapViewProps): ReactElement {
  const { t } = useTranslation('map');
  const { mapTileSource } = useAppServices();
  const containerRef = useRef<HTMLDivElement>(null);
  const controllerRef = useRef<LeafletController>(null);
  const [map, setMap] = useState<LeafletController['map']>();
  const [referenceLng, setReferenceLng] = useState(props.initialCamera.lng);
  const getProps = useEffectEvent(() => props);

  useLayoutEffect(() => {
    if (!containerRef.current) return;
    const controller = createLeafletController(containerRef.current, getProps().initialCamera, {
      onCameraChange: (camera) => getProps().onCameraChange?.(camera),
      onGestureStart: () => getProps().onGestureStart?.(),
      onPress: (position) => getProps().onPress?.(position),
    });
    controller.map.on('moveend', () => {
      const { lng } = controller.map.getCenter();
      setReferenceLng((previousLng) =>
        Math.abs(lng - previousLng) > MAX_REFERENCE_OFFSET_DEG ? lng : previousLng,
      );
    });
    controllerRef.current = controller;
    setMap(controller.map);
    return controller.destroy;
  }, []);

  useImperativeHandle(ref, () => ({
    setCamera: (camera, options) => controllerRef.current?.setCamera(camera, options),
  }));

  useEffect(() => {
    if (!map) return;
    const baseLayer = createBaseLayer(mapTileSource).addTo(map);
    return () => void baseLayer.remove();
  }, [map, mapTileSource]);

  useEffect(() => {
    if (!map) return;
    const metric = units === 'metric';
    const scaleBar = control
      .scale({ metric, imperial: !metric, maxWidth: 88, updateWhenIdle: true })
      .addTo(map);
    return () => void scaleBar.remove();
  }, [map, units]);

  const isDoubleTapEnabled = areGesturesEnabled && !props.onPress;
  useLayoutEffect(() => {
    if (!map) return;
    const { dragging, touchZoom, scrollWheelZoom, keyboard, doubleClickZoom } = map;
    setHandlersEnabled([dragging, touchZoom, scrollWheelZoom, keyboard], areGesturesEnabled);
    setHandlersEnabled([doubleClickZoom], isDoubleTapEnabled);
  }, [map, areGesturesEnabled, isDoubleTapEnabled]);

  const context = useMemo(() => map && { map, referenceLng }, [map, referenceLng]);
  const style = {
    ...THEME_VARIABLES,
    '--map-padding': `${padding.top}px ${padding.right}px ${padding.bottom}px ${padding.left}px`,
  } as CSSProperties;
  return (
    <div className="map-view" style={style}>
      <div aria-label={t('label')} data-testid="map" ref={containerRef} role="region" />
      {context && (
        <LeafletContext value={context}>
          <MapShapes circles={circles} polygons={polygons} polylines={polylines} />
          {children}
        </LeafletContext>
      )}
    </div>
  );
}
