export { computeHeatCells, type HeatCell } from './heatCells';
export { MAX_TRACK_GAP_MS, splitTrack, type TrackPoint } from './track';
