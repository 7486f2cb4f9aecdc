import { clampValue } from '@roamwell/domain/math';
import { impactAsync } from 'expo-haptics';
import { Platform } from 'react-native';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';

import { type MapPoint, unprojectPoint } from '@/src/components/map/camera';

import type { DraftStore } from '../stores/draftStore';
import { findNearestPoint, type Handle, projectVertex, type Viewport } from './handles';
import { convertToVertex } from './vertices';

const DRAG_THRESHOLD_PX = 8;
const LONG_PRESS_DURATION_MS = 450;
/** A browser follows a touch with a click, which must find the handle still covering the map. */
const REMOVAL_DELAY_MS = 100;

type EndCallback = (event: unknown, isCompleted: boolean) => void;

type HandleController = {
  setHandles: (handles: Handle[]) => void;
  beginPress: (pointer: MapPoint) => void;
  updateDrag: (pointer: MapPoint) => void;
  endDrag: EndCallback;
  startLongPress: () => void;
  endLongPress: EndCallback;
  endTap: EndCallback;
};

/**
 * Acts on the handle nearest to the touch. A long press deletes on release, so a finger that rests
 * before it drags still moves the vertex.
 */
export function createHandleController(
  draft: DraftStore,
  getViewport: () => Viewport,
): HandleController {
  let handles: Handle[] = [];
  /** `offset` leads from the pointer to the handle, so that the vertex does not jump. */
  let press: { handle: Handle; offset: MapPoint } | undefined;

  function removeHeldVertex(): void {
    const { heldIndex, removeVertex } = draft.getState();
    if (heldIndex !== null) removeVertex(heldIndex);
  }

  return {
    setHandles(nextHandles) {
      handles = nextHandles;
    },
    beginPress({ x, y }) {
      const points = handles.map(({ vertex }) => projectVertex(vertex, getViewport()));
      const { index } = findNearestPoint(points, { x, y });
      press =
        index < 0
          ? undefined
          : { handle: handles[index], offset: { x: points[index].x - x, y: points[index].y - y } };
    },
    updateDrag(pointer) {
      if (!press) return;
      const { camera, size } = getViewport();
      const x = clampValue(pointer.x + press.offset.x, 0, size.width);
      const y = clampValue(pointer.y + press.offset.y, 0, size.height);
      const vertex = convertToVertex(unprojectPoint({ x, y }, camera, size));
      draft.setState({ drag: { ...press.handle, vertex }, heldIndex: null });
    },
    endDrag(_event, isCompleted) {
      const { drag, changeVertex } = draft.getState();
      if (drag && isCompleted) changeVertex(drag);
      else draft.setState({ drag: null });
    },
    startLongPress() {
      if (!press || press.handle.isInsertion || draft.getState().drag) return;
      draft.setState({ heldIndex: press.handle.index });
      // Browsers refuse to vibrate before the first completed tap.
      if (Platform.OS !== 'web') void impactAsync();
    },
    endLongPress(_event, isCompleted) {
      if (isCompleted) setTimeout(removeHeldVertex, REMOVAL_DELAY_MS);
      else draft.setState({ heldIndex: null });
    },
    endTap(_event, isCompleted) {
      if (!press || !isCompleted) return;
      if (press.handle.isInsertion) draft.getState().changeVertex(press.handle);
      else draft.setState({ selectedIndex: press.handle.index });
    },
  };
}

/** Babel would turn an inline callback into a worklet, which captures variables by value. */
export function createHandleGesture(controller: HandleController): ComposedGesture {
  const pan = Gesture.Pan()
    .withTestId('handle-pan')
    .runOnJS(true)
    .minDistance(DRAG_THRESHOLD_PX)
    .maxPointers(1)
    .onBegin(controller.beginPress)
    .onStart(controller.updateDrag)
    .onUpdate(controller.updateDrag)
    .onEnd(controller.endDrag);
  const longPress = Gesture.LongPress()
    .withTestId('handle-long-press')
    .runOnJS(true)
    .minDuration(LONG_PRESS_DURATION_MS)
    .maxDistance(DRAG_THRESHOLD_PX)
    .onBegin(controller.beginPress)
    .onStart(controller.startLongPress)
    .onEnd(controller.endLongPress);
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDuration(LONG_PRESS_DURATION_MS)
    .onEnd(controller.endTap);
  return Gesture.Simultaneous(Gesture.Exclusive(pan, tap), longPress);
}
