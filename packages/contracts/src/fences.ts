import { z } from 'zod';

import { syncStateSchema } from './collars';
import {
  createLineSchema,
  createListSchema,
  householdScopeSchema,
  idParamsSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  timestampSchema,
} from './common';
import type { Endpoint } from './endpoint';

export const MAX_FENCE_REQUEST_BYTES = 16 * 1024 * 1024;
/** Keeps the URL of `GET /fences?ids=` within 2 kB. */
export const MAX_FENCE_QUERY_IDS = 50;

const vertexSchema = z.tuple([latitudeSchema, longitudeSchema]);
export type Vertex = z.infer<typeof vertexSchema>;
/** A ring of `[lat, lng]` vertices. Repeating the first vertex at the end is optional. */
export type Polygon = Vertex[];

function isInRange(value: unknown, { minValue, maxValue }: z.ZodNumber): boolean {
  return typeof value === 'number' && value >= minValue! && value <= maxValue!;
}

function isVertex(value: unknown): boolean {
  return (
    Array.isArray(value) &&
    value.length === 2 &&
    isInRange(value[0], latitudeSchema) &&
    isInRange(value[1], longitudeSchema)
  );
}

/** `z.array` would copy each of up to millions of vertices, or build an issue for each. */
export const polygonSchema = z
  .custom<Polygon>(
    (polygon) => Array.isArray(polygon) && polygon.every(isVertex),
    'Each corner needs a latitude from -90 to 90 and a longitude from -180 to 180',
  )
  .meta({ type: 'array', items: z.toJSONSchema(vertexSchema) });

export const fenceTypeSchema = z.enum(['safe', 'restricted']);
export type FenceType = z.infer<typeof fenceTypeSchema>;

export const fenceContentSchema = z.object({
  name: createLineSchema(60, 'Give the fence a name'),
  type: fenceTypeSchema,
  parentId: idSchema.nullable().default(null),
  polygon: polygonSchema,
  enabled: z.boolean().default(true),
});
export type FenceContent = z.infer<typeof fenceContentSchema>;

const fenceSyncSchema = z.object({
  id: idSchema,
  version: z.int(),
  /** `synced` only when `collars` is not empty and every one has acknowledged `version`. */
  syncState: syncStateSchema,
  collars: z.array(
    z.object({
      collarId: idSchema,
      dogId: idSchema,
      state: syncStateSchema,
      failureReason: z.string().nullable(),
    }),
  ),
});
export type FenceSync = z.infer<typeof fenceSyncSchema>;

const fenceSchema = fenceSyncSchema.extend({
  householdId: idSchema,
  name: z.string(),
  type: fenceTypeSchema,
  parentId: idSchema.nullable(),
  polygon: polygonSchema,
  areaAcres: z.number(),
  enabled: z.boolean(),
  updatedAt: timestampSchema,
});
export type Fence = z.infer<typeof fenceSchema>;

const fenceCreationSchema = fenceContentSchema.extend({
  id: idSchema.optional(),
  ...householdScopeSchema.shape,
});
export type FenceCreation = z.infer<typeof fenceCreationSchema>;

/** `version` is the one that was edited. */
const fenceUpdateSchema = fenceContentSchema.extend({ version: z.int().min(1) });
export type FenceUpdate = z.infer<typeof fenceUpdateSchema>;

const fenceQuerySchema = householdScopeSchema.extend({
  /** Comma-separated. An id that is not one of the household's fences is ignored. */
  ids: z
    .string()
    .transform((text) => text.split(','))
    .pipe(z.array(idSchema).max(MAX_FENCE_QUERY_IDS))
    .optional(),
});
export type FenceQuery = z.infer<typeof fenceQuerySchema>;

export const fenceEndpoints = {
  listFences: {
    method: 'GET',
    path: '/fences',
    summary: "List all of a household's fences, or those in `ids`",
    query: fenceQuerySchema,
    response: createListSchema(fenceSchema),
  },
  listFenceSyncs: {
    method: 'GET',
    path: '/fences/sync',
    summary: "List the version and sync state of each of a household's fences, for polling",
    query: householdScopeSchema,
    response: createListSchema(fenceSyncSchema),
  },
  createFence: {
    method: 'POST',
    path: '/fences',
    summary: 'Create a fence; repeating an id returns the stored fence',
    body: fenceCreationSchema,
    response: fenceSchema,
    status: 201,
  },
  updateFence: {
    method: 'PUT',
    path: '/fences/:id',
    summary: 'Replace a fence; 409 for a stale version unless the content is equal',
    params: idParamsSchema,
    body: fenceUpdateSchema,
    response: fenceSchema,
  },
  deleteFence: {
    method: 'DELETE',
    path: '/fences/:id',
    summary: 'Delete a fence and its restricted children',
    params: idParamsSchema,
  },
  retrySync: {
    method: 'POST',
    path: '/fences/retry-sync',
    summary: 'Send the config again after a collar rejected it',
    body: householdScopeSchema,
  },
} as const satisfies Record<string, Endpoint>;
