import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NotFoundView } from '@/src/components/feedback/NotFoundView';
import { QueryFallback } from '@/src/components/feedback/QueryFallback';
import { Screen } from '@/src/components/layout/Screen';
import { TitleBar } from '@/src/components/layout/TitleBar';
import { Markdown } from '@/src/components/markdown/Markdown';
import { Text } from '@/src/components/ui/Text';
import { formatDate } from '@/src/utils/formatTime';

import { useArticles } from '../hooks/useArticles';

function ArticleContent(): ReactElement {
  const { t } = useTranslation('library');
  const { articleId } = useLocalSearchParams<{ articleId: string }>();
  const articlesQuery = useArticles();
  if (!articlesQuery.data) return <QueryFallback query={articlesQuery} />;
  const article = articlesQuery.data.find(({ id }) => id === articleId);
  if (!article) {
    return (
      <NotFoundView
        action={{ label: t('browse'), onPress: () => router.replace('/library') }}
        message={t('missing.message')}
        title={t('missing.title')}
      />
    );
  }
  return (
    <>
      <View>
        <Text role="heading" variant="display">
          {article.title}
        </Text>
        <Text isSecondary variant="caption">
          {t('updated', { topic: article.topic, date: formatDate(article.updatedAt.slice(0, 10)) })}
        </Text>
      </View>
      <Markdown text={article.body} />
    </>
  );
}

export function ArticleScreen(): ReactElement {
  const { t } = useTranslation('library');
  return (
    <Screen header={<TitleBar title={t('title')} />}>
      <ArticleContent />
    </Screen>
  );
}
