import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';

import { ModalSheet } from '@/src/components/layout/ModalSheet';
import { Button } from '@/src/components/ui/Button';
import { Text } from '@/src/components/ui/Text';
import { i18n } from '@/src/i18n';
import { onSessionEnd } from '@/src/services/session';

type Confirmation = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
};
type OpenConfirmation = Confirmation & { resolve: (isConfirmed: boolean) => void };

const useConfirmationStore = create<{ confirmation: OpenConfirmation | null }>(() => ({
  confirmation: null,
}));

function closeDialog(isConfirmed: boolean): void {
  useConfirmationStore.getState().confirmation?.resolve(isConfirmed);
  useConfirmationStore.setState({ confirmation: null });
}

onSessionEnd(() => closeDialog(false));

/** Resolves to true when the user confirms. Close any open `ModalSheet` first. */
export function confirmAction(confirmation: Confirmation): Promise<boolean> {
  closeDialog(false);
  return new Promise((resolve) =>
    useConfirmationStore.setState({ confirmation: { ...confirmation, resolve } }),
  );
}

export function confirmDeletion(text: Pick<Confirmation, 'title' | 'message'>): Promise<boolean> {
  return confirmAction({ ...text, confirmLabel: i18n.t('delete'), isDestructive: true });
}

/** Mounted once, at the root. */
export function ConfirmDialog(): ReactElement | null {
  const { t } = useTranslation();
  const { confirmation } = useConfirmationStore();
  if (!confirmation) return null;
  return (
    <ModalSheet onClose={() => closeDialog(false)} title={confirmation.title}>
      <Text isSecondary>{confirmation.message}</Text>
      <Button
        label={confirmation.confirmLabel}
        onPress={() => closeDialog(true)}
        variant={confirmation.isDestructive ? 'danger' : 'primary'}
      />
      <Button
        label={confirmation.cancelLabel ?? t('cancel')}
        onPress={() => closeDialog(false)}
        variant="neutral"
      />
    </ModalSheet>
  );
}
