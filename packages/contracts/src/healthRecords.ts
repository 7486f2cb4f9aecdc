import { z } from 'zod';

import {
  createListSchema,
  createTextSchema,
  dateSchema,
  idParamsSchema,
  idSchema,
  timestampSchema,
} from './common';
import { dogProfileSchema } from './dogs';
import type { Endpoint } from './endpoint';

const MAX_NOTE_LENGTH = 2000;

export const noteContentSchema = z.object({
  date: dateSchema,
  text: createTextSchema(MAX_NOTE_LENGTH, 'Write a note'),
});
export type NoteContent = z.infer<typeof noteContentSchema>;

const healthNoteSchema = z.object({
  id: idSchema,
  dogId: idSchema,
  date: dateSchema,
  text: z.string(),
  createdAt: timestampSchema,
});
export type HealthNote = z.infer<typeof healthNoteSchema>;

export const weightEntrySchema = z.object({
  date: dateSchema,
  weightKg: dogProfileSchema.shape.weightKg,
});
export type WeightEntry = z.infer<typeof weightEntrySchema>;

const reportQuerySchema = z.object({
  format: z.enum(['html', 'csv'], 'Choose html or csv').default('html'),
  /** The last of the 30 days; defaults to today. */
  date: dateSchema.optional(),
});
export type ReportQuery = z.infer<typeof reportQuerySchema>;

const reportFileSchema = z.object({
  fileName: z.string(),
  mimeType: z.enum(['text/html', 'text/csv']),
  /** The whole file. The HTML page has no script and loads nothing. */
  content: z.string(),
});
export type ReportFile = z.infer<typeof reportFileSchema>;

const noteParamsSchema = idParamsSchema.extend({ noteId: idSchema });

export const healthRecordEndpoints = {
  listNotes: {
    method: 'GET',
    path: '/dogs/:id/notes',
    summary: "List a dog's health notes, newest first",
    params: idParamsSchema,
    response: createListSchema(healthNoteSchema),
  },
  saveNote: {
    method: 'PUT',
    path: '/dogs/:id/notes/:noteId',
    summary: 'Add a note under a new id, or change one (owner only)',
    params: noteParamsSchema,
    body: noteContentSchema,
    response: healthNoteSchema,
  },
  deleteNote: {
    method: 'DELETE',
    path: '/dogs/:id/notes/:noteId',
    summary: 'Delete a note (owner only)',
    params: noteParamsSchema,
  },
  listWeights: {
    method: 'GET',
    path: '/dogs/:id/weights',
    summary: "List a dog's weights, oldest first; the last one is the dog's weightKg",
    params: idParamsSchema,
    response: createListSchema(weightEntrySchema),
  },
  saveWeight: {
    method: 'POST',
    path: '/dogs/:id/weights',
    summary: 'Record the weight of a date, replacing any earlier entry for it (owner only)',
    params: idParamsSchema,
    body: weightEntrySchema,
    response: createListSchema(weightEntrySchema),
  },
  deleteWeight: {
    method: 'DELETE',
    path: '/dogs/:id/weights/:date',
    summary: 'Delete the weight of a date, unless it is the only one (owner only)',
    params: idParamsSchema.extend({ date: dateSchema }),
    response: createListSchema(weightEntrySchema),
  },
  getHealthReport: {
    method: 'GET',
    path: '/dogs/:id/health-report',
    summary: "Get the 30-day vet report as a printable page or as CSV, in the user's units",
    params: idParamsSchema,
    query: reportQuerySchema,
    response: reportFileSchema,
  },
} as const satisfies Record<string, Endpoint>;
