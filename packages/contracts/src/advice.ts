import { z } from 'zod';

import {
  createLineSchema,
  createListSchema,
  createTextSchema,
  householdScopeSchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
  timestampSchema,
} from './common';
import type { Endpoint } from './endpoint';

const MAX_QUESTION_LENGTH = 2000;
export const MAX_PLAN_TITLE_LENGTH = 80;
const MAX_PLAN_BODY_LENGTH = 20_000;

export const planKindSchema = z.enum(
  ['training', 'nutrition', 'condition'],
  'Choose training, nutrition or condition',
);
export type PlanKind = z.infer<typeof planKindSchema>;

export const questionSchema = createTextSchema(MAX_QUESTION_LENGTH, 'Type a question');

const askRequestSchema = z
  .object({
    dogId: idSchema,
    question: questionSchema.optional(),
    planKind: planKindSchema.optional(),
  })
  .refine(
    ({ question, planKind }) => (question === undefined) !== (planKind === undefined),
    'Either type a question or choose a plan',
  );
export type AskRequest = z.infer<typeof askRequestSchema>;

const adviceSourceSchema = z.enum(['calculated', 'languageModel']);
export type AdviceSource = z.infer<typeof adviceSourceSchema>;

const aiMessageSchema = z.object({
  id: idSchema,
  dogId: idSchema,
  /** The user who asked, on the answer too. */
  userId: idSchema,
  role: z.enum(['user', 'assistant']),
  /** Plain text from a user; markdown that ends with the vet note from the assistant. */
  text: z.string(),
  ts: timestampSchema,
  /** The kind that an answer is saved as. Null for a user's message, as is `source`. */
  planKind: planKindSchema.nullable(),
  source: adviceSourceSchema.nullable(),
});
export type AiMessage = z.infer<typeof aiMessageSchema>;

const messageQuerySchema = pageQuerySchema.extend({ dogId: idSchema, cursor: idSchema.optional() });
export type MessageQuery = z.infer<typeof messageQuerySchema>;

const messagePageSchema = createListSchema(aiMessageSchema);
export type MessagePage = z.infer<typeof messagePageSchema>;

const planSchema = z.object({
  id: idSchema,
  dogId: idSchema,
  kind: planKindSchema,
  title: z.string(),
  /** Markdown. */
  body: z.string(),
  createdAt: timestampSchema,
});
export type Plan = z.infer<typeof planSchema>;

export const planUpdateSchema = z.object({
  title: createLineSchema(MAX_PLAN_TITLE_LENGTH, 'Enter a name'),
});

const planCreationSchema = planUpdateSchema.extend({
  id: idSchema.optional(),
  dogId: idSchema,
  kind: planKindSchema,
  body: createTextSchema(MAX_PLAN_BODY_LENGTH, "A plan can't be empty"),
});
export type PlanCreation = z.infer<typeof planCreationSchema>;

const planQuerySchema = householdScopeSchema.extend({ dogId: idSchema.optional() });
export type PlanQuery = z.infer<typeof planQuerySchema>;

export const adviceEndpoints = {
  askAssistant: {
    method: 'POST',
    path: '/ai/ask',
    summary: "Ask a question or request a plan, and get the assistant's message",
    body: askRequestSchema,
    response: aiMessageSchema,
  },
  listMessages: {
    method: 'GET',
    path: '/ai/messages',
    summary: "List a dog's chat, newest first",
    query: messageQuerySchema,
    response: messagePageSchema,
  },
  listPlans: {
    method: 'GET',
    path: '/plans',
    summary: 'List the saved plans of a dog or a household, newest first',
    query: planQuerySchema,
    response: createListSchema(planSchema),
  },
  createPlan: {
    method: 'POST',
    path: '/plans',
    summary: 'Save a plan; repeating an id returns the stored plan',
    body: planCreationSchema,
    response: planSchema,
    status: 201,
  },
  renamePlan: {
    method: 'PATCH',
    path: '/plans/:id',
    summary: 'Rename a plan',
    params: idParamsSchema,
    body: planUpdateSchema,
    response: planSchema,
  },
  deletePlan: {
    method: 'DELETE',
    path: '/plans/:id',
    summary: 'Delete a plan',
    params: idParamsSchema,
  },
} as const satisfies Record<string, Endpoint>;
