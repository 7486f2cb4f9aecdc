import { readdir, readFile } from 'node:fs/promises';

import { type Article, articleSchema } from '@roamwell/contracts/articles';
import { parse as parseYaml } from 'yaml';

/** The build copies this directory beside the bundle, so the URL holds there too. */
const ARTICLE_DIRECTORY_URL = new URL('articles/', import.meta.url);
/** The number sets the reading order, and the rest is the article's id. */
const FILE_NAME_PATTERN = /^\d+-([a-z0-9-]+)\.md$/;
const FRONT_MATTER_PATTERN = /^---\r?\n(.*?)\r?\n---\s+(.*)$/s;

let cachedArticles: Article[] | undefined;

async function readArticle(fileName: string): Promise<Article> {
  const content = await readFile(new URL(fileName, ARTICLE_DIRECTORY_URL), 'utf8');
  const [, frontMatter, body] = FRONT_MATTER_PATTERN.exec(content) ?? [];
  if (!body) throw new Error(`Article ${fileName} must have YAML front matter and a body`);
  const id = fileName.replace(FILE_NAME_PATTERN, '$1');
  return articleSchema.parse({ ...parseYaml(frontMatter), id, body });
}

/** Returns the library in reading order. */
export async function loadArticles(): Promise<Article[]> {
  cachedArticles ??= await Promise.all(
    (await readdir(ARTICLE_DIRECTORY_URL))
      .filter((fileName) => FILE_NAME_PATTERN.test(fileName))
      .sort()
      .map(readArticle),
  );
  return cachedArticles;
}
