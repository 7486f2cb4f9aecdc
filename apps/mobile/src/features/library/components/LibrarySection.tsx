import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionFallback } from '@/src/components/feedback/SectionFallback';
import { Section } from '@/src/components/layout/Section';
import { Button } from '@/src/components/ui/Button';

import { useArticles } from '../hooks/useArticles';
import { ArticleList } from './ArticleList';

/** The articles that teach the Trainer tab's commands. */
const FEATURED_ARTICLE_IDS = ['reward-basics', 'warning-tone', 'recall', 'stay'];

export function LibrarySection(): ReactElement {
  const { t } = useTranslation('library');
  const articlesQuery = useArticles();
  return (
    <Section
      action={
        <Button
          isCompact
          label={t('showAll')}
          onPress={() => router.push('/library')}
          variant="plain"
        />
      }
      title={t('title')}
    >
      {articlesQuery.data ? (
        <ArticleList
          articles={articlesQuery.data.filter(({ id }) => FEATURED_ARTICLE_IDS.includes(id))}
        />
      ) : (
        <SectionFallback query={articlesQuery} />
      )}
    </Section>
  );
}
