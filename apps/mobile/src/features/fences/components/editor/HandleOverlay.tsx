import { type ReactElement, useEffect, useLayoutEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { type StoreApi, useStore } from 'zustand';

import { lightColors, radius, TOUCH_TARGET_SIZE } from '@/src/theme';

import type { DraftStore } from '../../stores/draftStore';
import { createHandleController, createHandleGesture } from '../../utils/handleGesture';
import { type Handle, projectVertex, selectHandles, type Viewport } from '../../utils/handles';
import { DragPreview } from './DragPreview';
import { type HandleAppearance, HandleDot } from './HandleDot';

const SELECTION_DEBOUNCE_MS = 120;

/** Selecting handles visits every vertex, so it waits until the camera has stopped. */
function useDebouncedViewport(viewport: Viewport): Viewport {
  const [debouncedViewport, setDebouncedViewport] = useState(viewport);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedViewport(viewport), SELECTION_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [viewport]);
  return debouncedViewport;
}

function getHandleKey({ index, isInsertion }: Handle): string {
  return `${isInsertion ? 'edge' : 'vertex'}-${index}`;
}

type Props = {
  draft: DraftStore;
  viewportStore: StoreApi<Viewport>;
  color: string;
  invalidIndexes: number[] | undefined;
};

/** Only the handles take touches; everywhere else they reach the map. */
export function HandleOverlay({
  draft,
  viewportStore,
  color,
  invalidIndexes,
}: Props): ReactElement {
  const { t } = useTranslation('fences', { keyPrefix: 'editor' });
  const polygon = useStore(draft, (state) => state.polygon);
  const selectedIndex = useStore(draft, (state) => state.selectedIndex);
  const heldIndex = useStore(draft, (state) => state.heldIndex);
  const draggedKey = useStore(draft, ({ drag }) => drag && getHandleKey(drag));
  const viewport = useStore(viewportStore);
  const debouncedViewport = useDebouncedViewport(viewport);

  const handles = useMemo(() => {
    const invalidIndexSet = new Set(invalidIndexes);
    const priorityIndexes = [
      ...(selectedIndex === null ? [] : [selectedIndex]),
      ...invalidIndexSet,
    ];
    return selectHandles(polygon, debouncedViewport, priorityIndexes).map((handle) => {
      const isInvalid = invalidIndexSet.has(handle.index);
      const label = t(isInvalid ? 'invalidCorner' : 'corner', { number: handle.index + 1 });
      return { ...handle, isInvalid, label };
    });
  }, [polygon, debouncedViewport, invalidIndexes, selectedIndex, t]);

  const [controller] = useState(() => createHandleController(draft, viewportStore.getState));
  const [gesture] = useState(() => createHandleGesture(controller));
  useLayoutEffect(() => controller.setHandles(handles), [controller, handles]);

  function getAppearance({ index, isInsertion }: Handle, isInvalid: boolean): HandleAppearance {
    if (isInsertion) return 'edge';
    if (index === heldIndex) return 'held';
    if (isInvalid) return 'invalid';
    return index === selectedIndex ? 'selected' : 'vertex';
  }

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.overlay}>
        <DragPreview color={color} draft={draft} viewport={viewport} />
        {handles.map(({ label, isInvalid, ...handle }) => {
          const key = getHandleKey(handle);
          const { x, y } = projectVertex(handle.vertex, viewport);
          const isStale = draggedKey !== null && (handle.isInsertion || key === draggedKey);
          return (
            <View
              key={key}
              {...(!handle.isInsertion && { accessible: true, 'aria-label': label, role: 'img' })}
              style={[styles.target, { transform: [{ translateX: x }, { translateY: y }] }]}
              testID={handle.isInsertion ? 'edge-handle' : 'vertex-handle'}
            >
              {!isStale && (
                <HandleDot appearance={getAppearance(handle, isInvalid)} color={color} />
              )}
            </View>
          );
        })}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'box-none' },
  target: {
    alignItems: 'center',
    // On Android, Gesture Handler lets touches pass through a view that has no background.
    backgroundColor: `${lightColors.surface}01`,
    borderRadius: radius.full,
    height: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    left: -TOUCH_TARGET_SIZE / 2,
    position: 'absolute',
    top: -TOUCH_TARGET_SIZE / 2,
    width: TOUCH_TARGET_SIZE,
  },
});
