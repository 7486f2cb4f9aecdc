import {
  type ReactElement,
  useImperativeHandle,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import GoogleMap, {
  type MapPressEvent,
  type MapStyleElement,
  PROVIDER_GOOGLE,
  type Region,
} from 'react-native-maps';

import { MAX_ZOOM, type MapCamera, MIN_ZOOM, NO_PADDING } from './camera';
import { convertRegionToCamera, convertToGoogleCamera } from './googleCamera';
import { MapLayerContext } from './mapLayerContext';
import { MapShapes } from './MapShapes';
import type { MapViewProps } from './MapView.types';

const ANIMATION_DURATION_MS = 400;

/** A place's label takes the taps on it, which then never reach `onPress`. */
const MAP_STYLE: MapStyleElement[] = [
  { featureType: 'poi', elementType: 'labels', stylers: [{ visibility: 'off' }] },
];

export function MapView({
  ref,
  initialCamera,
  padding: { top, right, bottom, left } = NO_PADDING,
  layer = 'standard',
  areGesturesEnabled = true,
  polygons,
  polylines,
  circles,
  onCameraChange,
  onGestureStart,
  onPress,
  children,
}: MapViewProps): ReactElement {
  const padding = useMemo(() => ({ top, right, bottom, left }), [top, right, bottom, left]);
  const [initialGoogleCamera] = useState(() => convertToGoogleCamera(initialCamera, padding));
  const [readyEventCount, setReadyEventCount] = useState(0);
  const [viewWidth, setViewWidth] = useState(0);
  const mapRef = useRef<GoogleMap>(null);
  const cameraRef = useRef(initialCamera);
  const animationTargetRef = useRef<MapCamera>(null);
  // Android drops or rejects camera commands before the map is ready and laid out.
  const isReady = readyEventCount > 0 && viewWidth > 0;

  // Google moves the map when its padding changes, so the camera is set again. Android also
  // recreates the map when its screen is uncovered, without the camera commands sent meanwhile.
  useLayoutEffect(() => {
    const camera = animationTargetRef.current ?? cameraRef.current;
    if (isReady) mapRef.current?.setCamera(convertToGoogleCamera(camera, padding));
  }, [isReady, padding, readyEventCount]);

  useImperativeHandle(ref, () => ({
    setCamera(camera, { isAnimated } = {}) {
      const googleCamera = convertToGoogleCamera(camera, padding);
      cameraRef.current = camera;
      animationTargetRef.current = isAnimated ? camera : null;
      if (!isReady) onCameraChange?.(camera);
      else if (!isAnimated) mapRef.current?.setCamera(googleCamera);
      else mapRef.current?.animateCamera(googleCamera, { duration: ANIMATION_DURATION_MS });
    },
  }));

  function reportRegion(region: Region): void {
    if (!isReady || region.longitudeDelta === 0) return;
    cameraRef.current = convertRegionToCamera(region, viewWidth, padding);
    onCameraChange?.(cameraRef.current);
  }

  function reportPress({ nativeEvent: { action, coordinate } }: MapPressEvent): void {
    if (action !== 'marker-press')
      onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude });
  }

  return (
    <View
      onLayout={({ nativeEvent }) => setViewWidth(nativeEvent.layout.width)}
      style={StyleSheet.absoluteFill}
      testID="map"
    >
      <MapLayerContext value={layer}>
        <GoogleMap
          customMapStyle={MAP_STYLE}
          initialCamera={initialGoogleCamera}
          mapPadding={padding}
          mapType={layer === 'satellite' ? 'hybrid' : 'standard'}
          maxZoomLevel={MAX_ZOOM}
          minZoomLevel={MIN_ZOOM}
          moveOnMarkerPress={false}
          onMapReady={() => setReadyEventCount((count) => count + 1)}
          onPress={reportPress}
          onRegionChange={reportRegion}
          onRegionChangeComplete={(region) => {
            animationTargetRef.current = null;
            reportRegion(region);
          }}
          onRegionChangeStart={(_region, { isGesture }) => {
            if (!isGesture) return;
            animationTargetRef.current = null;
            onGestureStart?.();
          }}
          paddingAdjustmentBehavior="never"
          pitchEnabled={false}
          poiClickEnabled={false}
          provider={PROVIDER_GOOGLE}
          ref={mapRef}
          rotateEnabled={false}
          scrollEnabled={areGesturesEnabled}
          showsCompass={false}
          showsIndoors={false}
          showsMyLocationButton={false}
          style={StyleSheet.absoluteFill}
          testID="google-map"
          toolbarEnabled={false}
          userInterfaceStyle="light"
          zoomControlEnabled={false}
          zoomEnabled={areGesturesEnabled}
          zoomTapEnabled={!onPress}
        >
          <MapShapes circles={circles} polygons={polygons} polylines={polylines} />
          {children}
        </GoogleMap>
      </MapLayerContext>
    </View>
  );
}
