import { MAX_PLAN_TITLE_LENGTH } from '@roamwell/contracts/advice';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '@/src/components/feedback/Toasts';
import { Button } from '@/src/components/ui/Button';

import type { Exchange } from '../hooks/useChat';
import { useCreatePlan, usePlans } from '../hooks/usePlans';

function truncateTitle(text: string): string {
  return text.length > MAX_PLAN_TITLE_LENGTH
    ? `${text.slice(0, MAX_PLAN_TITLE_LENGTH - 1)}…`
    : text;
}

/** The plan takes the answer's id, so that an answer is saved at most once. */
export function SaveButton({ question, answer }: Exchange): ReactElement {
  const { t } = useTranslation(['advice', 'common']);
  const { id, dogId, planKind, text } = answer;
  const isSaved = usePlans().data?.some((plan) => plan.id === id);
  const createPlan = useCreatePlan();

  function savePlan(): void {
    createPlan.mutate(
      { id, dogId, kind: planKind!, title: truncateTitle(question.text), body: text },
      { onError: showErrorToast },
    );
  }

  return (
    <Button
      icon={isSaved ? 'bookmark' : 'bookmark-outline'}
      isBusy={createPlan.isPending}
      isCompact
      label={t(isSaved ? 'plans.open' : 'common:save')}
      onPress={isSaved ? () => router.push(`/plans/${id}`) : savePlan}
      variant={isSaved ? 'neutral' : 'secondary'}
    />
  );
}
