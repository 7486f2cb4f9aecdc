import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/src/components/ui/IconButton';
import { type DogRecord, useDogSelection } from '@/src/features/dogs/hooks/useDogs';

import { requestPhonePosition } from '../hooks/usePhonePosition';
import type { CameraMode } from '../stores/useMapFocusStore';

type Props = { dog: DogRecord; cameraMode: CameraMode; onChange: (cameraMode: CameraMode) => void };

export function CameraButtons({ dog, cameraMode, onChange }: Props): ReactElement {
  const { t } = useTranslation('liveMap');
  const [isLocating, setIsLocating] = useState(false);
  const isDogLocated = useDogSelection((dogs) =>
    dogs.flatMap(({ id, status }) => (status.lastFix ? id : [])),
  ).includes(dog.id);
  const isFollowing = cameraMode === 'follow';

  async function showPhone(): Promise<void> {
    setIsLocating(true);
    if (await requestPhonePosition()) onChange('phone');
    setIsLocating(false);
  }

  return (
    <>
      <IconButton
        icon="navigate-outline"
        isDisabled={isLocating}
        isFloating
        isHighlighted={cameraMode === 'phone'}
        label={t(isLocating ? 'controls.locating' : 'controls.locate')}
        onPress={showPhone}
      />
      <IconButton
        icon="scan-outline"
        isFloating
        label={t('controls.recenter')}
        onPress={() => onChange('overview')}
      />
      {isDogLocated && (
        <IconButton
          icon={isFollowing ? 'paw' : 'paw-outline'}
          isFloating
          isHighlighted={isFollowing}
          label={t(isFollowing ? 'controls.stopFollowing' : 'controls.follow', { name: dog.name })}
          onPress={() => onChange(isFollowing ? 'manual' : 'follow')}
        />
      )}
    </>
  );
}
