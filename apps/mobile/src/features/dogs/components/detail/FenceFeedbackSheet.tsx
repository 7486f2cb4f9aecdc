import type { Dog } from '@roamwell/contracts/dogs';
import {
  DEFAULT_FENCE_FEEDBACK,
  type FeedbackKind,
  feedbackKindSchema,
  type FenceFeedback,
  MAX_INTENSITY,
  MIN_INTENSITY,
  requiresIntensity,
} from '@roamwell/contracts/feedback';
import { getStaticRefusal, STATIC_CONFIRMATION_INTENSITY } from '@roamwell/domain/feedback';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/src/components/feedback/Banner';
import { ErrorBanner } from '@/src/components/feedback/ErrorBanner';
import { ModalSheet } from '@/src/components/layout/ModalSheet';
import { Button } from '@/src/components/ui/Button';
import { ChoiceGroup } from '@/src/components/ui/ChoiceGroup';
import { Slider } from '@/src/components/ui/Slider';
import { Text } from '@/src/components/ui/Text';
import { getServerNowMs } from '@/src/services/serverClock';

import { useUpdateDog } from '../../hooks/useDogChanges';
import { describeFeedback } from '../../utils/describeFeedback';

/** An intensity never carries over to another kind: Static always starts at the lowest one. */
const INITIAL_FEEDBACK: Record<FeedbackKind, FenceFeedback> = {
  tone: { kind: 'tone' },
  vibrate: DEFAULT_FENCE_FEEDBACK,
  static: { kind: 'static', intensity: MIN_INTENSITY },
};

type Props = { dog: Dog; onClose: () => void };

export function FenceFeedbackSheet({ dog, onClose }: Props): ReactElement {
  const { t } = useTranslation(['dogs', 'common']);
  const updateDog = useUpdateDog(dog.id);
  const [fenceFeedback, setFenceFeedback] = useState(dog.fenceFeedback);
  const [isConfirming, setIsConfirming] = useState(false);
  const { kind, intensity = MIN_INTENSITY } = fenceFeedback;
  const staticRefusal = getStaticRefusal(dog, getServerNowMs());
  const needsConfirmation = kind === 'static' && intensity > STATIC_CONFIRMATION_INTENSITY;

  function saveFeedback(): void {
    updateDog.mutate({ fenceFeedback }, { onSuccess: onClose });
  }

  // The question replaces the sheet's content, since iOS presents one modal at a time.
  if (isConfirming) {
    return (
      <ModalSheet onClose={onClose} title={t('feedback.confirmTitle', { intensity })}>
        <Text isSecondary>{t('feedback.confirmMessage', { name: dog.name })}</Text>
        <ErrorBanner error={updateDog.error} />
        <Button
          isBusy={updateDog.isPending}
          label={t('feedback.confirmAction', { intensity })}
          onPress={saveFeedback}
          variant="danger"
        />
        <Button
          label={t('feedback.confirmCancel')}
          onPress={() => setIsConfirming(false)}
          variant="neutral"
        />
      </ModalSheet>
    );
  }

  const choices = feedbackKindSchema.options.map((value) => {
    const { icon, title } = describeFeedback({ kind: value });
    return { value, icon, label: title, isDisabled: value === 'static' && staticRefusal !== null };
  });
  return (
    <ModalSheet onClose={onClose} title={t('feedback.title')}>
      <ChoiceGroup
        choices={choices}
        hint={t(`feedback.descriptions.${kind}`)}
        label={t('feedback.kind')}
        onChange={(value) =>
          setFenceFeedback(
            value === dog.fenceFeedback.kind ? dog.fenceFeedback : INITIAL_FEEDBACK[value],
          )
        }
        value={kind}
      />
      {requiresIntensity(kind) && (
        <Slider
          hint={t('feedback.intensityHint', { name: dog.name })}
          label={t('feedback.intensity')}
          max={MAX_INTENSITY}
          min={MIN_INTENSITY}
          onChange={(value) => setFenceFeedback({ kind, intensity: value })}
          value={intensity}
          valueText={t('feedback.intensityValue', { intensity, max: MAX_INTENSITY })}
        />
      )}
      {staticRefusal !== null && (
        <Banner icon="shield-outline" isStatic message={staticRefusal} tone="neutral" />
      )}
      {kind === 'static' && (
        <Banner icon="warning-outline" message={t('feedback.regionalBan')} tone="warning" />
      )}
      <ErrorBanner error={updateDog.error} />
      <Button
        isBusy={updateDog.isPending}
        label={t('common:save')}
        onPress={needsConfirmation ? () => setIsConfirming(true) : saveFeedback}
      />
    </ModalSheet>
  );
}
