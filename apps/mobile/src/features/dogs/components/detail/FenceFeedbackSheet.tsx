import type { Dog } from '@roamwell/contracts/dogs';
import { feedbackKindSchema, MIN_INTENSITY } from '@roamwell/contracts/feedback';
import {
  getInitialIntensity,
  getStaticRefusal,
  needsStaticConfirmation,
} from '@roamwell/domain/feedback';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@/src/components/feedback/ErrorBanner';
import { ModalSheet } from '@/src/components/layout/ModalSheet';
import { Button } from '@/src/components/ui/Button';
import { ChoiceGroup } from '@/src/components/ui/ChoiceGroup';
import { Text } from '@/src/components/ui/Text';
import { getServerNowMs } from '@/src/services/serverClock';

import { useUpdateDog } from '../../hooks/useDogChanges';
import { describeFeedback } from '../../utils/describeFeedback';
import { IntensityFields } from '../IntensityFields';

type Props = { dog: Dog; onClose: () => void };

export function FenceFeedbackSheet({ dog, onClose }: Props): ReactElement {
  const { t } = useTranslation(['dogs', 'common']);
  const updateDog = useUpdateDog(dog.id);
  const [fenceFeedback, setFenceFeedback] = useState(dog.fenceFeedback);
  const [isConfirming, setIsConfirming] = useState(false);
  const { kind, intensity = MIN_INTENSITY } = fenceFeedback;
  const staticRefusal = getStaticRefusal(dog, getServerNowMs());
  const needsConfirmation = needsStaticConfirmation(fenceFeedback);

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
            value === dog.fenceFeedback.kind
              ? dog.fenceFeedback
              : { kind: value, intensity: getInitialIntensity(value) },
          )
        }
        value={kind}
      />
      <IntensityFields
        dogName={dog.name}
        intensity={intensity}
        kind={kind}
        onChange={(value) => setFenceFeedback({ kind, intensity: value })}
        staticRefusal={staticRefusal}
      />
      <ErrorBanner error={updateDog.error} />
      <Button
        isBusy={updateDog.isPending}
        label={t('common:save')}
        onPress={needsConfirmation ? () => setIsConfirming(true) : saveFeedback}
      />
    </ModalSheet>
  );
}
