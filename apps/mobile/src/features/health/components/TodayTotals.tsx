import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionFallback } from '@/src/components/feedback/SectionFallback';
import { Section } from '@/src/components/layout/Section';
import { Button } from '@/src/components/ui/Button';
import { Card } from '@/src/components/ui/Card';
import type { DogRecord } from '@/src/features/dogs/hooks/useDogs';
import { useToday } from '@/src/features/household/hooks/useToday';
import { formatDate } from '@/src/utils/formatTime';

import { useHealthOverview } from '../hooks/useActivity';
import { DAILY_TOTALS } from '../utils/dailyTotals';
import { showDogHealth } from '../utils/showDogHealth';
import { StatisticGrid } from './StatisticGrid';

type Props = { dog: DogRecord };

export function TodayTotals({ dog }: Props): ReactElement {
  const { t } = useTranslation('health');
  const today = useToday(dog.householdId);
  const overviewQuery = useHealthOverview(dog.id);
  const day = overviewQuery.data?.today;
  return (
    <Section
      action={
        <Button
          isCompact
          label={t('totals.openHealth')}
          onPress={() => showDogHealth(dog.id)}
          variant="plain"
        />
      }
      // Offline, the stored totals can be those of an earlier day.
      title={day && day.date < today ? formatDate(day.date) : t('totals.title')}
    >
      {day ? (
        <Card>
          <StatisticGrid
            statistics={DAILY_TOTALS.map(({ name, field, formatValue }) => ({
              label: t(`totals.${name}`),
              value: day.wearMinutes > 0 ? day[field] : null,
              formatValue,
            }))}
          />
        </Card>
      ) : (
        <SectionFallback query={overviewQuery} />
      )}
    </Section>
  );
}
