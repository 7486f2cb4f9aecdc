import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NotFoundView } from '@/src/components/feedback/NotFoundView';
import { OfflineBanner } from '@/src/components/feedback/OfflineBanner';
import { QueryFallback } from '@/src/components/feedback/QueryFallback';
import { Screen } from '@/src/components/layout/Screen';
import { TitleBar } from '@/src/components/layout/TitleBar';
import { Markdown } from '@/src/components/markdown/Markdown';
import { Card } from '@/src/components/ui/Card';
import { Text } from '@/src/components/ui/Text';
import { useHousehold } from '@/src/features/household/hooks/useAccount';
import { formatDateTime } from '@/src/utils/formatTime';

import { PlanActions } from '../components/PlanActions';
import { usePlans } from '../hooks/usePlans';

export function PlanScreen(): ReactElement {
  const { t } = useTranslation('advice');
  const { planId } = useLocalSearchParams<{ planId: string }>();
  const { role, timeZone } = useHousehold();
  const plansQuery = usePlans();
  const plan = plansQuery.data?.find(({ id }) => id === planId);

  function renderContent(): ReactElement {
    if (!plansQuery.data) return <QueryFallback query={plansQuery} />;
    if (!plan) return <NotFoundView title={t('plans.missingTitle')} />;
    return (
      <>
        <OfflineBanner />
        <View>
          <Text role="heading" variant="title">
            {plan.title}
          </Text>
          <Text isSecondary variant="caption">
            {formatDateTime(plan.createdAt, timeZone)}
          </Text>
        </View>
        <Card>
          <Markdown text={plan.body} />
        </Card>
      </>
    );
  }

  const actions = plan && role === 'owner' && <PlanActions plan={plan} />;
  return (
    <Screen header={<TitleBar action={actions} title={t('plans.detailTitle')} />}>
      {renderContent()}
    </Screen>
  );
}
