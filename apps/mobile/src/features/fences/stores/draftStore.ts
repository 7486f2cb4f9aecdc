import type { Polygon, Vertex } from '@roamwell/contracts/fences';
import { computeAreaAcres, unwrapLongitudes } from '@roamwell/domain/geometry';
import { createStore, type StoreApi } from 'zustand';

import { getRingVertex } from '../utils/vertices';

const MAX_UNDO_STEPS = 100;

/** Moves the vertex at `index`, or with `isInsertion` adds one before it. */
export type VertexChange = { index: number; isInsertion: boolean; vertex: Vertex };

type Snapshot = {
  polygon: Polygon;
  /** Positive for a counterclockwise ring. */
  signedAreaAcres: number;
  selectedIndex: number | null;
};

type DraftState = Snapshot & {
  history: Snapshot[];
  /** A drag in progress. It stays out of `polygon`, so that a frame takes constant time. */
  drag: VertexChange | null;
  /** The vertex that a long press will delete on release. */
  heldIndex: number | null;
  replacePolygon: (polygon: Polygon, selectedIndex: number | null) => void;
  changeVertex: (change: VertexChange) => void;
  removeVertex: (index: number) => void;
  undoChange: () => void;
};

export type DraftStore = StoreApi<DraftState>;

function computeSignedAreaAcres(polygon: Polygon): number {
  if (polygon.length < 3) return 0;
  const orientation = unwrapLongitudes(polygon).reduce((sum, [lat, lng], index, ring) => {
    const [nextLat, nextLng] = getRingVertex(ring, index + 1);
    return sum + (lng - nextLng) * (lat + nextLat - 2 * ring[0][0]);
  }, 0);
  return Math.sign(orientation) * computeAreaAcres(polygon);
}

export function applyChange(
  polygon: Polygon,
  { index, isInsertion, vertex }: VertexChange,
): Polygon {
  const changedPolygon = polygon.slice();
  changedPolygon.splice(index, isInsertion ? 0 : 1, vertex);
  return changedPolygon;
}

export function getNeighbors(
  polygon: Polygon,
  { index, isInsertion }: VertexChange,
): [Vertex, Vertex] {
  return [
    getRingVertex(polygon, index - 1),
    getRingVertex(polygon, isInsertion ? index : index + 1),
  ];
}

/** Includes a drag in progress, which changes the area only by the triangle at its vertex. */
export function selectAreaAcres({ polygon, signedAreaAcres, drag }: DraftState): number {
  if (!drag) return Math.abs(signedAreaAcres);
  const [previous, next] = getNeighbors(polygon, drag);
  const addedAcres = computeSignedAreaAcres([previous, drag.vertex, next]);
  const removedAcres = drag.isInsertion
    ? 0
    : computeSignedAreaAcres([previous, polygon[drag.index], next]);
  return Math.abs(signedAreaAcres + addedAcres - removedAcres);
}

function createSnapshot(polygon: Polygon, selectedIndex: number | null): Snapshot {
  return { polygon, selectedIndex, signedAreaAcres: computeSignedAreaAcres(polygon) };
}

export function createDraftStore(initialPolygon: Polygon): DraftStore {
  return createStore<DraftState>((set, get) => ({
    ...createSnapshot(initialPolygon, null),
    history: [],
    drag: null,
    heldIndex: null,
    replacePolygon(nextPolygon, nextSelectedIndex) {
      const { polygon, signedAreaAcres, selectedIndex, history } = get();
      set({
        ...createSnapshot(nextPolygon, nextSelectedIndex),
        history: [...history, { polygon, signedAreaAcres, selectedIndex }].slice(-MAX_UNDO_STEPS),
        drag: null,
        heldIndex: null,
      });
    },
    changeVertex(change) {
      get().replacePolygon(applyChange(get().polygon, change), change.index);
    },
    removeVertex(index) {
      const polygon = get().polygon.filter((_vertex, vertexIndex) => vertexIndex !== index);
      get().replacePolygon(polygon, polygon.length > 0 ? Math.max(0, index - 1) : null);
    },
    undoChange() {
      const { history } = get();
      set({ ...history.at(-1), history: history.slice(0, -1), drag: null, heldIndex: null });
    },
  }));
}
