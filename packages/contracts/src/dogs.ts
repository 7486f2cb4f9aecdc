import { z } from 'zod';

import { collarSchema, collarSyncSchema } from './collars';
import {
  createLineSchema,
  createListSchema,
  dateSchema,
  householdScopeSchema,
  idParamsSchema,
  idSchema,
  timestampSchema,
} from './common';
import type { Endpoint } from './endpoint';
import { fenceFeedbackSchema } from './feedback';
import { phoneNumberSchema } from './phoneNumbers';
import { dogStatusSchema } from './tracking';

const MAX_DOG_NAME_LENGTH = 40;
export const KILOGRAMS_PER_POUND = 0.45359237;
export const MIN_WEIGHT_KG = 0.5;
export const MAX_WEIGHT_KG = 150;
const WEIGHT_MESSAGE = `Enter a weight between ${MIN_WEIGHT_KG} and ${MAX_WEIGHT_KG} kg`;

/** PUT takes one multipart file named `photo` and returns the Dog; GET returns the image. */
export const DOG_PHOTO_PATH = '/dogs/:id/photo';
export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;

const sexSchema = z.enum(['male', 'female'], 'Choose male or female');

export const dogProfileSchema = z.object({
  name: createLineSchema(MAX_DOG_NAME_LENGTH, "Enter your dog's name"),
  breed: createLineSchema(80),
  birthDate: dateSchema,
  sex: sexSchema,
  weightKg: z
    .number(WEIGHT_MESSAGE)
    .min(MIN_WEIGHT_KG, WEIGHT_MESSAGE)
    .max(MAX_WEIGHT_KG, WEIGHT_MESSAGE),
  neutered: z.boolean('Choose yes or no').nullish(),
});
export type DogProfile = z.infer<typeof dogProfileSchema>;

export const dogSchema = z.object({
  id: idSchema,
  householdId: idSchema,
  name: z.string(),
  breed: z.string(),
  birthDate: dateSchema,
  sex: sexSchema,
  weightKg: z.number(),
  /** Null when unknown. */
  neutered: z.boolean().nullable(),
  /** A path on the API that needs the bearer token. It changes with the photo. */
  photoUrl: z.string().nullable(),
  collarId: idSchema.nullable(),
  collar: collarSchema.nullable(),
  collarSync: collarSyncSchema.nullable(),
  fenceFeedback: fenceFeedbackSchema,
  dangerModeEnabled: z.boolean(),
  /** As typed. `buildDialUrl` turns it into a link. */
  vetPhone: z.string().nullable(),
  createdAt: timestampSchema,
  status: dogStatusSchema,
});
export type Dog = z.infer<typeof dogSchema>;

const dogCreationSchema = dogProfileSchema.extend({
  id: idSchema.optional(),
  ...householdScopeSchema.shape,
});
export type DogCreation = z.infer<typeof dogCreationSchema>;

const dogUpdateSchema = dogProfileSchema
  .extend({
    fenceFeedback: fenceFeedbackSchema,
    dangerModeEnabled: z.boolean(),
    vetPhone: phoneNumberSchema,
  })
  .partial();
export type DogUpdate = z.infer<typeof dogUpdateSchema>;

export const dogEndpoints = {
  listDogs: {
    method: 'GET',
    path: '/dogs',
    summary: "List a household's dogs",
    query: householdScopeSchema,
    response: createListSchema(dogSchema),
  },
  createDog: {
    method: 'POST',
    path: '/dogs',
    summary: 'Add a dog; repeating an id returns the stored dog',
    body: dogCreationSchema,
    response: dogSchema,
    status: 201,
  },
  getDog: {
    method: 'GET',
    path: '/dogs/:id',
    summary: 'Get a dog',
    params: idParamsSchema,
    response: dogSchema,
  },
  updateDog: {
    method: 'PATCH',
    path: '/dogs/:id',
    summary: "Change a dog's profile or collar settings",
    params: idParamsSchema,
    body: dogUpdateSchema,
    response: dogSchema,
  },
  deleteDog: {
    method: 'DELETE',
    path: '/dogs/:id',
    summary: 'Delete a dog with its history, and release its collar',
    params: idParamsSchema,
  },
  releaseCollar: {
    method: 'DELETE',
    path: '/dogs/:id/collar',
    summary: "Unpair a dog's collar so that it can be claimed again",
    params: idParamsSchema,
    response: dogSchema,
  },
  deleteDogPhoto: {
    method: 'DELETE',
    path: DOG_PHOTO_PATH,
    summary: "Remove a dog's photo",
    params: idParamsSchema,
    response: dogSchema,
  },
} as const satisfies Record<string, Endpoint>;
