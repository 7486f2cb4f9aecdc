import type { Dog } from '@roamwell/contracts/dogs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { confirmDeletion } from '@/src/components/feedback/ConfirmDialog';
import { showErrorToast, showSuccessToast } from '@/src/components/feedback/Toasts';
import { Button } from '@/src/components/ui/Button';
import { navigateBack } from '@/src/utils/navigateBack';

import { useDeleteDog } from '../../hooks/useDogChanges';

type Props = { dog: Dog };

export function DeleteDogButton({ dog }: Props): ReactElement {
  const { t } = useTranslation('dogs');
  const deleteDog = useDeleteDog(dog);
  const { name } = dog;

  async function handlePress(): Promise<void> {
    const isConfirmed = await confirmDeletion({
      title: t('deletion.title', { name }),
      message: t('deletion.message', { name }),
    });
    if (!isConfirmed) return;
    await deleteDog.mutateAsync().then(() => {
      showSuccessToast(t('deletion.done', { name }));
      navigateBack();
    }, showErrorToast);
  }

  return (
    <Button
      icon="trash-outline"
      isBusy={deleteDog.isPending}
      label={t('deletion.action')}
      onPress={handlePress}
      variant="destructive"
    />
  );
}
