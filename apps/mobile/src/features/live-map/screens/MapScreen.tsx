import { type ReactElement, useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { OfflineBanner } from '@/src/components/feedback/OfflineBanner';
import { Screen } from '@/src/components/layout/Screen';
import { centerCamera, NO_PADDING } from '@/src/components/map/camera';
import type { MapViewHandle } from '@/src/components/map/MapView.types';
import {
  useToastSuppression,
  ZONE_ALERT_KINDS,
} from '@/src/features/alerts/hooks/useToastSuppression';
import { TriggerPins } from '@/src/features/danger/components/TriggerPins';
import { useBannerHeight } from '@/src/features/danger/hooks/useBannerHeight';
import { useDogsByUrgency } from '@/src/features/danger/hooks/useDogsByUrgency';
import { FenceLoadBanner } from '@/src/features/fences/components/FenceLoadBanner';
import { useFencePolygons } from '@/src/features/fences/hooks/useFencePolygons';
import { useHousehold } from '@/src/features/household/hooks/useAccount';
import { PlaceSearch } from '@/src/features/places/components/PlaceSearch';
import { SearchResultPin } from '@/src/features/places/components/SearchResultPin';
import type { SearchResult } from '@/src/features/places/utils/searchResult';
import { AppHeader } from '@/src/features/shell/components/AppHeader';
import { useIsShortWindow } from '@/src/hooks/useIsShortWindow';
import { useLayoutSize } from '@/src/hooks/useLayoutSize';
import { shadow, spacing, TOUCH_TARGET_SIZE } from '@/src/theme';

import { CameraButtons } from '../components/CameraButtons';
import { CameraController } from '../components/CameraController';
import { DogPins } from '../components/DogPins';
import { DogSheet } from '../components/DogSheet';
import { DogTrail } from '../components/DogTrail';
import { LayerButton } from '../components/LayerButton';
import { MapFooter } from '../components/MapFooter';
import { PhoneDot } from '../components/PhoneDot';
import { UserMapView } from '../components/UserMapView';
import { useDogLink } from '../hooks/useDogLink';
import { useInitialCamera } from '../hooks/useInitialCamera';
import { type CameraMode, setMapFocus, useMapFocus } from '../stores/useMapFocusStore';
import { storeCamera, useMapViewStore } from '../stores/useMapViewStore';
import { FontScaleLimit } from '@/src/components/ui/FontScaleLimit';

/** With less of the map in view, the camera buttons form rows of two. */
const BUTTON_COLUMN_HEIGHT = 180;
/** With less of the window left below the incident banners, the map takes the header's space. */
const MIN_HEIGHT_WITH_HEADER = 568;

export function MapScreen(): ReactElement {
  const { t } = useTranslation('liveMap');
  const initialCamera = useInitialCamera();
  const householdId = useHousehold().id;
  const { dogs, endangeredDogIds } = useDogsByUrgency();
  const fences = useFencePolygons();
  const focus = useMapFocus();
  useDogLink();

  const mapRef = useRef<MapViewHandle>(null);
  const [size, handleLayout, isDisplayed] = useLayoutSize();
  const [topOverlaySize, handleTopOverlayLayout] = useLayoutSize();
  const [footerSize, handleFooterLayout] = useLayoutSize();
  const [sheetHeight, setSheetHeight] = useState(0);
  const [searchResult, setSearchResult] = useState<SearchResult>();
  const isShortWindow = useIsShortWindow();
  const bannerHeight = useBannerHeight();
  const heightBelowBanners = useWindowDimensions().height - bannerHeight;
  const hasHeader = bannerHeight === 0 || heightBelowBanners >= MIN_HEIGHT_WITH_HEADER;

  const selectedDog =
    dogs.find(({ id }) => id === focus.dogId) ??
    dogs.find(({ collarId }) => collarId) ??
    dogs.at(0);
  const trailDogs = dogs.filter(
    (dog) => dog.collarId && (dog === selectedDog || endangeredDogIds.includes(dog.id)),
  );
  // In a short window the toast would cover the fleeing dog, whose row shows the same zone.
  useToastSuppression(
    endangeredDogIds.find((id) => isShortWindow && id === selectedDog?.id),
    ZONE_ALERT_KINDS,
  );
  const followDog = useCallback(
    (dogId: string) => setMapFocus(householdId, { dogId, cameraMode: 'follow' }),
    [householdId],
  );
  function setCameraMode(cameraMode: CameraMode): void {
    setMapFocus(householdId, { ...focus, cameraMode });
  }

  const footerHeight = footerSize?.height ?? 0;
  const padding = {
    ...NO_PADDING,
    top: topOverlaySize?.height ?? 0,
    bottom: footerHeight + (selectedDog ? sheetHeight : 0),
  };
  const visibleHeight = (size?.height ?? 0) - padding.top - padding.bottom;
  const buttonLayout = visibleHeight < BUTTON_COLUMN_HEIGHT && styles.cameraButtonRows;
  const bannerProps = {
    isCompact: isShortWindow,
    style: isShortWindow ? styles.compactBanner : styles.banner,
  };

  function showSearchResult(result: SearchResult): void {
    setSearchResult(result);
    setCameraMode('manual');
    mapRef.current?.setCamera(centerCamera(result.position, result.zoom, padding));
  }
  const searchRow = (
    <View style={styles.searchRow}>
      <PlaceSearch
        getCamera={() => useMapViewStore.getState().camera}
        onSelect={showSearchResult}
        variant={isShortWindow ? 'button' : 'box'}
      />
      <LayerButton />
    </View>
  );
  return (
    <Screen header={hasHeader && <AppHeader />} isScrollable={false} isTab>
      <FontScaleLimit>
        <View onLayout={handleLayout} style={styles.area} testID="map-area">
          <UserMapView
            initialCamera={initialCamera}
            onCameraChange={(camera) => storeCamera(camera, padding)}
            onGestureStart={() => focus.cameraMode !== 'manual' && setCameraMode('manual')}
            padding={padding}
            polygons={fences}
            ref={mapRef}
          >
            {trailDogs.map(({ id }) => (
              <DogTrail dogId={id} key={id} />
            ))}
            <TriggerPins />
            {searchResult && <SearchResultPin result={searchResult} />}
            <PhoneDot />
            <DogPins onSelect={followDog} selectedDogId={selectedDog?.id} />
          </UserMapView>
          {size && (sheetHeight > 0 || !selectedDog) && (
            <CameraController
              fences={fences}
              focus={focus}
              mapRef={mapRef}
              selectedDogId={selectedDog?.id}
              viewport={{ size, padding }}
            />
          )}

          <View onLayout={handleTopOverlayLayout} style={styles.topOverlay}>
            <OfflineBanner {...bannerProps} message={t('offlineMessage')} />
            <FenceLoadBanner {...bannerProps} />
            {!isShortWindow && searchRow}
          </View>
          {/* Round buttons cover only a corner, so they do not count as padding. */}
          {isShortWindow && <View style={styles.topOverlay}>{searchRow}</View>}

          {size && selectedDog && (
            <>
              <View style={[styles.cameraButtons, buttonLayout, { bottom: padding.bottom }]}>
                <CameraButtons
                  cameraMode={focus.cameraMode}
                  dog={selectedDog}
                  onChange={setCameraMode}
                />
              </View>
              {/* In a container without height the snap points coincide, which collapses the sheet. */}
              {isDisplayed && (
                <DogSheet
                  availableHeight={size.height - footerHeight}
                  bottomInset={footerHeight}
                  dogs={dogs}
                  focus={focus}
                  onHeightChange={setSheetHeight}
                  onSelect={followDog}
                  selectedDog={selectedDog}
                />
              )}
            </>
          )}
          <View onLayout={handleFooterLayout} style={styles.footer}>
            <MapFooter selectedDog={selectedDog} />
          </View>
        </View>
      </FontScaleLimit>
    </Screen>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, overflow: 'hidden' },
  banner: { marginTop: spacing.sm, ...shadow.floating },
  // A row of three would reach the followed pin in the center of a narrow map.
  cameraButtonRows: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    width: 2.5 * TOUCH_TARGET_SIZE,
  },
  cameraButtons: {
    gap: spacing.sm,
    marginBottom: spacing.xl,
    pointerEvents: 'box-none',
    position: 'absolute',
    right: spacing.md,
  },
  compactBanner: { marginHorizontal: -spacing.md },
  footer: { bottom: 0, left: 0, maxHeight: '85%', position: 'absolute', right: 0 },
  searchRow: {
    flexDirection: 'row',
    gap: spacing.sm,
    marginTop: spacing.sm,
    pointerEvents: 'box-none',
  },
  topOverlay: { paddingHorizontal: spacing.md, pointerEvents: 'box-none' },
});
