import type { Dog } from '@roamwell/contracts/dogs';
import {
  MAX_MEMBER_PAUSE_MINUTES,
  PAUSE_DURATIONS_MINUTES,
  type PauseRequest,
} from '@roamwell/contracts/pauses';
import { MINUTE_MS } from '@roamwell/domain/time';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@/src/components/feedback/ErrorBanner';
import { ModalSheet } from '@/src/components/layout/ModalSheet';
import { Button } from '@/src/components/ui/Button';
import { ChoiceGroup } from '@/src/components/ui/ChoiceGroup';
import { Text } from '@/src/components/ui/Text';
import { useHousehold } from '@/src/features/household/hooks/useAccount';
import { formatDuration } from '@/src/utils/formatTime';

import { useStartPause } from '../../hooks/usePause';

type Props = { dog: Dog; onClose: () => void };

export function PauseSheet({ dog, onClose }: Props): ReactElement {
  const { t } = useTranslation('dogs');
  const { role } = useHousehold(dog.householdId);
  const startPause = useStartPause(dog.id);
  const [durationMinutes, setDurationMinutes] = useState<PauseRequest['durationMinutes']>(
    PAUSE_DURATIONS_MINUTES[0],
  );
  const choices = PAUSE_DURATIONS_MINUTES.filter(
    (minutes) => role === 'owner' || minutes <= MAX_MEMBER_PAUSE_MINUTES,
  ).map((value) => ({ value, label: formatDuration(value * MINUTE_MS) }));
  return (
    <ModalSheet onClose={onClose} title={t('pause.action')}>
      <Text isSecondary>{t('pause.message', { name: dog.name })}</Text>
      <ChoiceGroup
        choices={choices}
        label={t('pause.duration')}
        onChange={setDurationMinutes}
        value={durationMinutes}
      />
      <ErrorBanner error={startPause.error} />
      <Button
        isBusy={startPause.isPending}
        label={t('pause.confirm', { duration: formatDuration(durationMinutes * MINUTE_MS) })}
        onPress={() => startPause.mutate({ durationMinutes }, { onSuccess: onClose })}
      />
    </ModalSheet>
  );
}
