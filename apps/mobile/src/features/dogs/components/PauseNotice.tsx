import type { Dog } from '@roamwell/contracts/dogs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/src/components/feedback/Banner';
import { showErrorToast } from '@/src/components/feedback/Toasts';
import { useAccount, useHousehold } from '@/src/features/household/hooks/useAccount';
import { formatTime } from '@/src/utils/formatTime';

import { useActivePause, useEndPause } from '../hooks/usePause';

type Props = { dog: Dog };

/** Renders nothing unless the dog's fences are paused. */
export function PauseNotice({ dog }: Props): ReactElement | null {
  const { t } = useTranslation('dogs');
  const { user } = useAccount();
  const { people, timeZone } = useHousehold(dog.householdId);
  const pause = useActivePause(dog);
  const endPause = useEndPause(dog.id);
  if (!pause) return null;

  const isConfirmed = dog.collarSync?.pendingChanges.includes('pause') === false;
  const name = people.find(({ id }) => id === pause.userId)?.displayName;
  const otherAuthorText = name ? t('pause.pausedBy', { name }) : t('pause.pausedByFormerMember');
  const sentences = [
    pause.userId === user.id ? t('pause.pausedByYou') : otherAuthorText,
    t(isConfirmed ? 'pause.confirmed' : 'pause.unconfirmed'),
  ];

  function handleEnd(): void {
    if (!endPause.isPending) endPause.mutate(undefined, { onError: showErrorToast });
  }

  return (
    <Banner
      action={{ label: t('pause.end'), onPress: handleEnd }}
      icon={isConfirmed ? 'pause-circle-outline' : 'time-outline'}
      message={sentences.join(' ')}
      title={t(isConfirmed ? 'pause.activeTitle' : 'pause.requestedTitle', {
        time: formatTime(pause.until, timeZone),
      })}
      tone={isConfirmed ? 'rest' : 'warning'}
    />
  );
}
