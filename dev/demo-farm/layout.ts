/** Metres east and north of `FARM_ORIGIN`. */
export type FarmPoint = [eastM: number, northM: number];

/** The demo farm is fictional; these coordinates only anchor it in farmland. */
export const FARM_ORIGIN = { lat: 44.4312, lng: -93.2468 };

export const FARM_PLACES = {
  yard: [0, 0],
  house: [-26, 20],
  barn: [30, 36],
  garden: [-34, -18],
  pond: [30, -36],
  road: [-26, 96],
  woods: [135, 10],
  field: [-140, -20],
} satisfies Record<string, FarmPoint>;

/** Follows the lawn that the demo tiles draw. */
export const HOME_BOUNDARY: FarmPoint[] = [
  [-62, 66],
  [52, 70],
  [74, 30],
  [76, -58],
  [48, -82],
  [-44, -76],
  [-66, -30],
];

/** Surrounds the pond, inside `HOME_BOUNDARY`. */
export const POND_BOUNDARY: FarmPoint[] = [
  [0, -28],
  [18, -12],
  [48, -13],
  [63, -34],
  [50, -59],
  [14, -58],
];
