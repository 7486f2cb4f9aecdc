import { z } from 'zod';

import { createLineSchema, createListSchema, latitudeSchema, longitudeSchema } from './common';
import type { Endpoint } from './endpoint';

const placeSchema = z.object({
  name: z.string(),
  /** The state or province. Empty when the gazetteer has none. */
  region: z.string(),
  country: z.string(),
  lat: z.number(),
  lng: z.number(),
});
export type Place = z.infer<typeof placeSchema>;

export const placeQuerySchema = createLineSchema(200, 'Type a place name');

export const placeEndpoints = {
  searchPlaces: {
    method: 'GET',
    path: '/places',
    summary: 'Find towns by the start of their name, ranked by population and nearness to lat, lng',
    query: z.object({
      query: placeQuerySchema,
      lat: z.coerce.number<number>().pipe(latitudeSchema).optional(),
      lng: z.coerce.number<number>().pipe(longitudeSchema).optional(),
    }),
    response: createListSchema(placeSchema),
  },
} as const satisfies Record<string, Endpoint>;
