import type { Article } from '@roamwell/contracts/articles';
import { createArticleSearch } from '@roamwell/domain/advice';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DogIllustration } from '@/src/components/brand/DogIllustration';
import { MessageView } from '@/src/components/feedback/MessageView';
import { OfflineBanner } from '@/src/components/feedback/OfflineBanner';
import { QueryFallback } from '@/src/components/feedback/QueryFallback';
import { Screen } from '@/src/components/layout/Screen';
import { Section } from '@/src/components/layout/Section';
import { TitleBar } from '@/src/components/layout/TitleBar';
import { Button } from '@/src/components/ui/Button';
import { IconButton } from '@/src/components/ui/IconButton';
import { TextField } from '@/src/components/ui/TextField';

import { ArticleList } from '../components/ArticleList';
import { useArticles } from '../hooks/useArticles';

const MAX_QUERY_LENGTH = 100;

type Props = { articles: Article[] };

function TopicSections({ articles }: Props): ReactElement[] {
  return [...new Set(articles.map(({ topic }) => topic))].map((topic) => (
    <Section key={topic} title={topic}>
      <ArticleList articles={articles.filter((article) => article.topic === topic)} />
    </Section>
  ));
}

function SearchResults({
  articles,
  query,
  onClear,
}: Props & { query: string; onClear: () => void }): ReactElement {
  const { t } = useTranslation('library');
  const searchArticles = useMemo(() => createArticleSearch(articles), [articles]);
  const results = searchArticles(query);
  if (results.length === 0) {
    return (
      <MessageView
        illustration={<DogIllustration scene="searching" width={160} />}
        message={t('noResults.message')}
        title={t('noResults.title')}
      >
        <Button label={t('browse')} onPress={onClear} variant="secondary" />
      </MessageView>
    );
  }
  return (
    <Section title={t('results', { count: results.length })}>
      <ArticleList articles={results} />
    </Section>
  );
}

function ArticleBrowser({ articles }: Props): ReactElement {
  const { t } = useTranslation('library');
  const [query, setQuery] = useState('');
  const clearQuery = (): void => setQuery('');
  return (
    <>
      <OfflineBanner />
      <TextField
        autoCapitalize="none"
        autoComplete="off"
        enterKeyHint="search"
        icon="search-outline"
        isLabelHidden
        label={t('search')}
        maxLength={MAX_QUERY_LENGTH}
        onChangeText={setQuery}
        placeholder={t('search')}
        trailing={
          !!query && <IconButton icon="close" label={t('clearSearch')} onPress={clearQuery} />
        }
        value={query}
      />
      {query.trim() ? (
        <SearchResults articles={articles} onClear={clearQuery} query={query} />
      ) : (
        <TopicSections articles={articles} />
      )}
    </>
  );
}

export function LibraryScreen(): ReactElement {
  const { t } = useTranslation('library');
  const articlesQuery = useArticles();
  return (
    <Screen header={<TitleBar title={t('title')} />}>
      {articlesQuery.data ? (
        <ArticleBrowser articles={articlesQuery.data} />
      ) : (
        <QueryFallback query={articlesQuery} />
      )}
    </Screen>
  );
}
