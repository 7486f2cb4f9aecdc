import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DogIllustration } from '@/src/components/brand/DogIllustration';
import { MessageView } from '@/src/components/feedback/MessageView';
import { OfflineBanner } from '@/src/components/feedback/OfflineBanner';
import { SectionFallback } from '@/src/components/feedback/SectionFallback';
import { Section } from '@/src/components/layout/Section';
import { Button } from '@/src/components/ui/Button';
import type { DogRecord } from '@/src/features/dogs/hooks/useDogs';
import { useHousehold } from '@/src/features/household/hooks/useAccount';

import { useHealthOverview } from '../../hooks/useActivity';
import { OpenReminders } from '../reminders/ReminderLists';
import { ComparisonCard } from './ComparisonCard';
import { TotalTiles } from './TotalTiles';

type Props = { dog: DogRecord };

function NoCollarMessage({ dog: { id, name, householdId } }: Props): ReactElement {
  const { t } = useTranslation(['health', 'dogs']);
  const { role } = useHousehold(householdId);
  return (
    <MessageView
      illustration={<DogIllustration scene="health" />}
      message={t(`noCollar.${role}Message`, { name })}
      title={t('noCollar.title')}
    >
      {role === 'owner' && (
        <Button
          icon="link-outline"
          label={t('dogs:collar.pair')}
          onPress={() => router.push(`/dogs/${id}/pair`)}
        />
      )}
    </MessageView>
  );
}

export function Overview({ dog }: Props): ReactElement {
  const { t } = useTranslation('health');
  const overviewQuery = useHealthOverview(dog.id);
  const overview = overviewQuery.data;
  const isMonitored = dog.collarId !== null || !!overview?.today.wearMinutes;
  return (
    <>
      {overview && <OfflineBanner />}
      <OpenReminders dogId={dog.id} />
      {!isMonitored && <NoCollarMessage dog={dog} />}
      {isMonitored && !overview && (
        <Section title={t('totals.title')}>
          <SectionFallback query={overviewQuery} />
        </Section>
      )}
      {isMonitored && overview && (
        <>
          <ComparisonCard dog={dog} overview={overview} />
          <TotalTiles dog={dog} overview={overview} />
        </>
      )}
    </>
  );
}
