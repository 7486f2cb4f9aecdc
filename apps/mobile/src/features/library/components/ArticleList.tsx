import type { Article } from '@roamwell/contracts/articles';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListCard } from '@/src/components/ui/Card';
import { ListRow, type ListRowProps } from '@/src/components/ui/ListRow';

const TOPIC_APPEARANCES: Record<string, Pick<ListRowProps, 'icon' | 'tone'> | undefined> = {
  Boundaries: { icon: 'flag-outline', tone: 'safe' },
  'Recall and stay': { icon: 'megaphone-outline', tone: 'accent' },
  'Fear and safety': { icon: 'umbrella-outline', tone: 'restricted' },
  'Exercise and rest': { icon: 'tennisball-outline', tone: 'rest' },
};

type Props = { articles: Article[] };

export function ArticleList({ articles }: Props): ReactElement {
  return (
    <ListCard>
      {articles.map(({ id, topic, title, summary }) => (
        <ListRow
          icon="book-outline"
          key={id}
          onPress={() => router.push(`/library/${id}`)}
          subtitle={summary}
          title={title}
          {...TOPIC_APPEARANCES[topic]}
        />
      ))}
    </ListCard>
  );
}
