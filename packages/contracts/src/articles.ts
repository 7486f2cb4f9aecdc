import { z } from 'zod';

import { createListSchema, timestampSchema } from './common';
import type { Endpoint } from './endpoint';

export const articleSchema = z.object({
  /** A slug. Markdown links to an article as `/library/ID`. */
  id: z.string(),
  topic: z.string(),
  title: z.string(),
  summary: z.string(),
  /** Space-separated search terms that `title` lacks. */
  keywords: z.string(),
  /** Markdown. */
  body: z.string(),
  updatedAt: timestampSchema,
});
export type Article = z.infer<typeof articleSchema>;

export const articleEndpoints = {
  listArticles: {
    method: 'GET',
    path: '/articles',
    summary: 'List the training library in reading order',
    response: createListSchema(articleSchema),
  },
  getArticle: {
    method: 'GET',
    path: '/articles/:id',
    summary: 'Get a library article',
    params: articleSchema.pick({ id: true }),
    response: articleSchema,
  },
} as const satisfies Record<string, Endpoint>;
