import BottomSheet, {
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DragArea } from '@/src/components/layout/DragArea';
import type { DogRecord } from '@/src/features/dogs/hooks/useDogs';
import { useLayoutSize } from '@/src/hooks/useLayoutSize';
import { createThemedStyles, radius, shadow, spacing } from '@/src/theme';

import type { MapFocus } from '../stores/useMapFocusStore';
import { DogRow } from './DogRow';
import { SheetHeader } from './SheetHeader';

const COLLAPSED_INDEX = 0;
const RESTING_INDEX = 1;
/** Fractions of `availableHeight`. */
const MAX_RESTING_FRACTION = 0.46;
const MAX_EXPANDED_FRACTION = 0.9;
/** Keeps the snap points in ascending order in a very short window. */
const MIN_VISIBLE_LIST_HEIGHT = 48;
/** Used for the first layout pass only. */
const ESTIMATED_HEADER_HEIGHT = 46;
const ESTIMATED_LIST_HEIGHT = 80;

type Props = {
  dogs: DogRecord[];
  selectedDog: DogRecord;
  focus: MapFocus;
  availableHeight: number;
  bottomInset: number;
  onSelect: (dogId: string) => void;
  /** Reports how much of the map the sheet covers, up to its resting height. */
  onHeightChange: (height: number) => void;
};

/** The library's own background announces itself as an adjustable control. */
function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

export function DogSheet({
  dogs,
  selectedDog,
  focus,
  availableHeight,
  bottomInset,
  onSelect,
  onHeightChange,
}: Props): ReactElement {
  const { t } = useTranslation('liveMap');
  const styles = useStyles();
  const sheetRef = useRef<BottomSheet>(null);
  const listRef = useRef<BottomSheetScrollViewMethods>(null);
  const [index, setIndex] = useState(RESTING_INDEX);
  const [headerSize, handleHeaderLayout] = useLayoutSize();
  const [listSize, handleListLayout] = useLayoutSize();

  const headerHeight = headerSize?.height ?? ESTIMATED_HEADER_HEIGHT;
  const contentHeight = headerHeight + (listSize?.height ?? ESTIMATED_LIST_HEIGHT);
  const [restingHeight, expandedHeight] = [MAX_RESTING_FRACTION, MAX_EXPANDED_FRACTION].map(
    (fraction) =>
      Math.min(
        contentHeight,
        Math.max(availableHeight * fraction, headerHeight + MIN_VISIBLE_LIST_HEIGHT),
      ),
  );
  const snapPoints = useMemo(
    () => [...new Set([headerHeight, restingHeight, expandedHeight])],
    [headerHeight, restingHeight, expandedHeight],
  );
  const isFullyOpen = index >= snapPoints.length - 1;

  const isMeasured = Boolean(headerSize && listSize);
  const coveredHeight = index === COLLAPSED_INDEX ? headerHeight : restingHeight;
  useEffect(() => {
    if (isMeasured) onHeightChange(coveredHeight);
  }, [isMeasured, coveredHeight, onHeightChange]);

  useEffect(() => {
    if (focus.cameraMode !== 'follow') return;
    listRef.current?.scrollTo({ y: 0, animated: false });
    sheetRef.current?.snapToIndex(RESTING_INDEX);
  }, [focus]);

  // The expanded snap point disappears when the list becomes short enough to fit without it.
  const isIndexOutOfRange = index >= snapPoints.length;
  useEffect(() => {
    if (isIndexOutOfRange) sheetRef.current?.snapToIndex(RESTING_INDEX);
  }, [isIndexOutOfRange]);

  // The commands act on the selected dog, so its row must be among those in view.
  const orderedDogs =
    contentHeight > restingHeight
      ? [selectedDog, ...dogs.filter((dog) => dog !== selectedDog)]
      : dogs;
  return (
    <DragArea>
      <BottomSheet
        accessibilityLabel={null}
        accessibilityRole={null}
        accessible={false}
        animateOnMount={false}
        backgroundComponent={SheetBackground}
        bottomInset={bottomInset}
        enableDynamicSizing={false}
        handleComponent={null}
        index={RESTING_INDEX}
        onChange={setIndex}
        ref={sheetRef}
        snapPoints={snapPoints}
      >
        <View onLayout={handleHeaderLayout}>
          <SheetHeader
            onToggle={() =>
              sheetRef.current?.snapToIndex(isFullyOpen ? snapPoints.length - 2 : index + 1)
            }
            toggleLabel={t(isFullyOpen ? 'sheet.collapse' : 'sheet.expand')}
          />
        </View>
        <BottomSheetScrollView ref={listRef}>
          <View onLayout={handleListLayout} style={styles.list}>
            {orderedDogs.map(({ id }) => (
              <DogRow
                dogId={id}
                isFollowed={id === selectedDog.id && focus.cameraMode === 'follow'}
                isSelected={id === selectedDog.id && dogs.length > 1}
                key={id}
                onSelect={onSelect}
              />
            ))}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </DragArea>
  );
}

const useStyles = createThemedStyles((colors) => ({
  background: {
    backgroundColor: colors.surface,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    ...shadow.floating,
  },
  list: { gap: spacing.sm, paddingBottom: spacing.md, paddingHorizontal: spacing.lg },
}));
