import type { Article } from '@roamwell/contracts/articles';

import { NotFoundError } from '../../core/errors';
import { loadArticles } from '../../integrations/library/loadArticles';

export async function listArticles(): Promise<{ items: Article[] }> {
  return { items: await loadArticles() };
}

export async function getArticle(articleId: string): Promise<Article> {
  const article = (await loadArticles()).find(({ id }) => id === articleId);
  if (!article) throw new NotFoundError('article');
  return article;
}
