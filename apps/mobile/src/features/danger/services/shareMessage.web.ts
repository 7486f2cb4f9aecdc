import { showSuccessToast } from '@/src/components/feedback/Toasts';
import { i18n } from '@/src/i18n';

/** Copies `message` in a browser that has no share sheet. */
export async function shareMessage(message: string): Promise<void> {
  if (!navigator.share) {
    await navigator.clipboard.writeText(message);
    showSuccessToast(i18n.t('danger:actions.copied'));
    return;
  }
  await navigator.share({ text: message }).catch((error: DOMException) => {
    // Closing the sheet rejects with `AbortError`.
    if (error.name !== 'AbortError') throw error;
  });
}
