import type { Plan } from '@roamwell/contracts/advice';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { confirmDeletion } from '@/src/components/feedback/ConfirmDialog';
import { showErrorToast, showSuccessToast } from '@/src/components/feedback/Toasts';
import { IconButton } from '@/src/components/ui/IconButton';
import { navigateBack } from '@/src/utils/navigateBack';

import { useDeletePlan } from '../hooks/usePlans';
import { RenameSheet } from './RenameSheet';

type Props = { plan: Plan };

export function PlanActions({ plan }: Props): ReactElement {
  const { t } = useTranslation(['advice', 'common']);
  const [isRenaming, setIsRenaming] = useState(false);
  const deletePlan = useDeletePlan(plan.id);

  async function requestDeletion(): Promise<void> {
    const isConfirmed = await confirmDeletion({
      title: t('plans.deleteTitle', { title: plan.title }),
      message: t('plans.deleteMessage'),
    });
    if (!isConfirmed) return;
    await deletePlan.mutateAsync().then(() => {
      showSuccessToast(t('plans.deleted'));
      navigateBack();
    }, showErrorToast);
  }

  return (
    <>
      <IconButton
        icon="create-outline"
        label={t('plans.rename')}
        onPress={() => setIsRenaming(true)}
      />
      <IconButton
        icon="trash-outline"
        isDisabled={deletePlan.isPending}
        label={t('common:delete')}
        onPress={requestDeletion}
      />
      {isRenaming && <RenameSheet onClose={() => setIsRenaming(false)} plan={plan} />}
    </>
  );
}
