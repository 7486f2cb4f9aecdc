import type { Dog } from '@roamwell/contracts/dogs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@/src/components/feedback/ErrorBanner';
import { SectionFallback } from '@/src/components/feedback/SectionFallback';
import { Section } from '@/src/components/layout/Section';
import { Button } from '@/src/components/ui/Button';
import { ListCard } from '@/src/components/ui/Card';
import { ListRow } from '@/src/components/ui/ListRow';
import { useHousehold } from '@/src/features/household/hooks/useAccount';
import { useNextPage } from '@/src/hooks/useNextPage';
import { formatDateTime } from '@/src/utils/formatTime';

import { useFeedbackLog } from '../../hooks/useFeedbackLog';
import { describeFeedback } from '../../utils/describeFeedback';

type Props = { dog: Dog };

export function FeedbackLogSection({ dog }: Props): ReactElement {
  const { t } = useTranslation('dogs');
  const { timeZone } = useHousehold(dog.householdId);
  const logQuery = useFeedbackLog(dog.id);
  const { isLoadingNextPage, loadNextPage } = useNextPage(logQuery, logQuery.data?.length);
  return (
    <Section title={t('log.title')}>
      {logQuery.data ? (
        <ListCard>
          {logQuery.data.length === 0 && (
            <ListRow
              icon="leaf-outline"
              subtitle={t('log.emptyMessage')}
              title={t('log.emptyTitle')}
              tone="safe"
            />
          )}
          {logQuery.data.map((event) => (
            <ListRow
              key={event.eventId}
              {...describeFeedback(event)}
              subtitle={`${t(`log.sources.${event.source}`)} · ${formatDateTime(event.ts, timeZone)}`}
            />
          ))}
        </ListCard>
      ) : (
        <SectionFallback query={logQuery} />
      )}
      {logQuery.isFetchNextPageError && <ErrorBanner error={logQuery.error} />}
      {logQuery.hasNextPage && (
        <Button
          isBusy={isLoadingNextPage}
          isCompact
          label={t('log.more')}
          onPress={loadNextPage}
          variant="plain"
        />
      )}
    </Section>
  );
}
