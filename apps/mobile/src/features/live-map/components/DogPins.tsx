import type { Dog } from '@roamwell/contracts/dogs';
import type { PositionFix } from '@roamwell/contracts/tracking';
import { memo, type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MapPin } from '@/src/components/map/MapPin';
import { MapShapes } from '@/src/components/map/MapShapes';
import { useDog, useDogs } from '@/src/features/dogs/hooks/useDogs';
import { lightColors } from '@/src/theme';

import { useDogAppearance } from '../hooks/useDogAppearance';
import { createAccuracyCircle } from '../utils/accuracyCircle';
import { DogPinBadge } from './DogPinBadge';

const TIP_ANCHOR = { x: 0.5, y: 1 };

type Props = { selectedDogId?: string; onSelect?: (dogId: string) => void };
type PinProps = Pick<Props, 'onSelect'> & { isSelected: boolean };

function DogPin({
  dog,
  fix,
  isSelected,
  onSelect,
}: PinProps & { dog: Dog; fix: PositionFix }): ReactElement {
  const { t } = useTranslation('liveMap');
  const [displayedPhotoUrl, setDisplayedPhotoUrl] = useState<string | null>(null);
  const { labelKey, icon, tone } = useDogAppearance(dog);
  const color = lightColors.tones[tone][tone === 'danger' ? 'background' : 'foreground'];
  const circles = useMemo(() => [createAccuracyCircle(fix, color)], [fix, color]);
  return (
    <>
      <MapShapes circles={circles} />
      <MapPin
        anchor={TIP_ANCHOR}
        appearanceKey={[dog.name, dog.photoUrl, displayedPhotoUrl, color, icon, isSelected].join()}
        label={t('pins.dog', { name: dog.name, state: t(labelKey) })}
        onPress={onSelect && (() => onSelect(dog.id))}
        position={fix}
        testID="dog-pin"
        zIndex={isSelected ? 2 : 1}
      >
        <DogPinBadge
          color={color}
          dogId={dog.id}
          icon={icon}
          isSelected={isSelected}
          name={dog.name}
          onPhotoDisplay={setDisplayedPhotoUrl}
          photoUrl={dog.photoUrl}
        />
      </MapPin>
    </>
  );
}

const LiveDogPin = memo(function LiveDogPin({ dogId, ...props }: PinProps & { dogId: string }) {
  const dog = useDog(dogId);
  const fix = dog?.status.lastFix;
  return fix && dog.collarId ? <DogPin {...props} dog={dog} fix={fix} /> : null;
});

/** A `MapView` child: the pin and accuracy circle of each located dog in the selected household. */
export function DogPins({ selectedDogId, onSelect }: Props): ReactElement {
  const { data: dogs } = useDogs();
  return (
    <>
      {dogs?.map(({ id }) => (
        <LiveDogPin dogId={id} isSelected={id === selectedDogId} key={id} onSelect={onSelect} />
      ))}
    </>
  );
}
