import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DogIllustration } from '@/src/components/brand/DogIllustration';
import { MessageView } from '@/src/components/feedback/MessageView';
import { OfflineBanner } from '@/src/components/feedback/OfflineBanner';
import { QueryFallback } from '@/src/components/feedback/QueryFallback';
import { Screen } from '@/src/components/layout/Screen';
import { TitleBar } from '@/src/components/layout/TitleBar';
import { Button } from '@/src/components/ui/Button';
import { ListCard } from '@/src/components/ui/Card';
import { ListRow } from '@/src/components/ui/ListRow';
import { DogSwitcher } from '@/src/features/dogs/components/DogSwitcher';
import { NoDogFallback } from '@/src/features/dogs/components/NoDogFallback';
import type { DogRecord } from '@/src/features/dogs/hooks/useDogs';
import { useSelectedDog } from '@/src/features/dogs/stores/useSelectedDog';
import { useHousehold } from '@/src/features/household/hooks/useAccount';
import { formatDateTime } from '@/src/utils/formatTime';

import { usePlans } from '../hooks/usePlans';
import { PLAN_APPEARANCES } from '../utils/planAppearances';

function PlanList({ dog }: { dog: DogRecord }): ReactElement {
  const { t } = useTranslation('advice');
  const { role, timeZone } = useHousehold();
  const plansQuery = usePlans();
  if (!plansQuery.data) return <QueryFallback query={plansQuery} />;
  const plans = plansQuery.data.filter(({ dogId }) => dogId === dog.id);
  if (plans.length === 0) {
    return (
      <MessageView
        illustration={<DogIllustration scene="chat" />}
        message={t(`plans.emptyMessage.${role}`, { name: dog.name })}
        title={t('plans.emptyTitle')}
      >
        <Button label={t('plans.ask')} onPress={() => router.dismissTo('/advice')} />
      </MessageView>
    );
  }
  return (
    <ListCard>
      {plans.map(({ id, kind, title, createdAt }) => (
        <ListRow
          key={id}
          onPress={() => router.push(`/plans/${id}`)}
          subtitle={formatDateTime(createdAt, timeZone)}
          title={title}
          {...PLAN_APPEARANCES[kind]}
        />
      ))}
    </ListCard>
  );
}

export function PlansScreen(): ReactElement {
  const { t } = useTranslation('advice');
  const dog = useSelectedDog();
  const { data: plans } = usePlans();
  return (
    <Screen header={<TitleBar title={t('plans.title')} />}>
      {plans && <OfflineBanner />}
      <DogSwitcher />
      {dog ? <PlanList dog={dog} /> : <NoDogFallback message={t('noDog')} />}
    </Screen>
  );
}
