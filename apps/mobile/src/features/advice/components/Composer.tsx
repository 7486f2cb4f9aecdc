import { zodResolver } from '@hookform/resolvers/zod';
import { questionSchema } from '@roamwell/contracts/advice';
import { isUrgentQuestion } from '@roamwell/domain/advice';
import { type ReactElement, type ReactNode, useDeferredValue, useMemo } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Keyboard, StyleSheet } from 'react-native';
import { z } from 'zod';

import { Banner } from '@/src/components/feedback/Banner';
import { LiveRegion } from '@/src/components/feedback/LiveRegion';
import { OfflineBanner } from '@/src/components/feedback/OfflineBanner';
import { FormTextField } from '@/src/components/ui/FormTextField';
import { IconButton } from '@/src/components/ui/IconButton';
import { Text } from '@/src/components/ui/Text';
import type { DogRecord } from '@/src/features/dogs/hooks/useDogs';
import { VetNotice } from '@/src/features/vet/components/VetNotice';
import { useFormSubmit } from '@/src/hooks/useFormSubmit';
import { useIsOffline } from '@/src/services/connectivity';
import { spacing, TOUCH_TARGET_SIZE, useColors } from '@/src/theme';

import type { AskMutation } from '../hooks/useChat';

const formSchema = z.object({ question: questionSchema });

type Props = {
  dog: DogRecord;
  askMutation: AskMutation;
  /** Shown while nothing is typed and no request is pending or failed. */
  suggestions: ReactNode;
};

export function Composer({ dog, askMutation, suggestions }: Props): ReactElement {
  const { t } = useTranslation('advice');
  const colors = useColors();
  const isOffline = useIsOffline();
  const form = useForm({ defaultValues: { question: '' }, resolver: zodResolver(formSchema) });
  const draft = useWatch({ control: form.control, name: 'question' });
  const deferredDraft = useDeferredValue(draft);
  // Judged from the draft, so that the notice waits for neither Ask nor the network.
  const isUrgent = useMemo(
    () => isUrgentQuestion(deferredDraft, dog.name),
    [deferredDraft, dog.name],
  );
  const { isPending, variables: lastRequest } = askMutation;
  const hasFailed = askMutation.isError && lastRequest?.dogId === dog.id;
  const isIdle = !draft && !isPending && !hasFailed;

  const submitForm = useFormSubmit(form, async ({ question }) => {
    Keyboard.dismiss();
    await askMutation.mutateAsync({ dogId: dog.id, question });
    form.reset();
  });

  function retryRequest(): void {
    if (lastRequest?.planKind) askMutation.mutate(lastRequest);
    else submitForm();
  }

  return (
    <>
      {isUrgent && <VetNotice dog={dog} urgency="emergency" />}
      {hasFailed && (
        <Banner
          action={{ label: t('chat.retry'), onPress: retryRequest }}
          icon="alert-circle-outline"
          title={t('chat.failure')}
          tone="warning"
        />
      )}
      {isPending && (
        <LiveRegion role="status" style={styles.pending} textParts={[t('chat.pending')]}>
          <ActivityIndicator aria-hidden color={colors.primary} />
          <Text isSecondary variant="caption">
            {t('chat.pending')}
          </Text>
        </LiveRegion>
      )}
      {isIdle && (isOffline ? <OfflineBanner message={t('chat.offline')} /> : suggestions)}
      <FormTextField
        autoComplete="off"
        control={form.control}
        enterKeyHint="send"
        isLabelHidden
        label={t('chat.label')}
        name="question"
        onChange={hasFailed ? askMutation.reset : undefined}
        onSubmitEditing={isPending ? undefined : submitForm}
        placeholder={t('chat.placeholder')}
        readOnly={isPending}
        trailing={
          <IconButton
            icon="arrow-up"
            isDisabled={isPending || !draft.trim()}
            isHighlighted
            label={t('chat.send')}
            onPress={submitForm}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  pending: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    minHeight: TOUCH_TARGET_SIZE,
  },
});
