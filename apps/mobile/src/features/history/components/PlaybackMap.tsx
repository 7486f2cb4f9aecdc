import type { Dog } from '@roamwell/contracts/dogs';
import type { TrackPoint } from '@roamwell/domain/history';
import { type PropsWithChildren, type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MapPin } from '@/src/components/map/MapPin';
import { DogPinBadge } from '@/src/features/live-map/components/DogPinBadge';
import { lightColors } from '@/src/theme';

import { findIndexAtTime, isPointCurrent } from '../utils/playbackTrack';
import { FittedMap } from './FittedMap';
import { PlaybackTrack } from './PlaybackTrack';

const PIN_MARGIN = { top: 88, right: 52, bottom: 28, left: 52 };

type Props = PropsWithChildren<{
  dog: Pick<Dog, 'id' | 'name' | 'photoUrl'>;
  /** Must not be empty, and needs a stable identity. */
  track: TrackPoint[];
  timeMs: number;
  height?: number;
}>;

/** A recorded track with the dog's pin at `timeMs`. The pin is gray within a gap. */
export function PlaybackMap({ dog, track, timeMs, height, children }: Props): ReactElement {
  const { t } = useTranslation('history');
  const [displayedPhotoUrl, setDisplayedPhotoUrl] = useState<string | null>(null);
  const vertices = useMemo(() => track.map(({ vertex }) => vertex), [track]);
  const pointIndex = Math.max(0, findIndexAtTime(track, timeMs));
  const [lat, lng] = vertices[pointIndex];
  const isCurrent = isPointCurrent(track[pointIndex], timeMs);
  return (
    <FittedMap height={height} margin={PIN_MARGIN} vertices={vertices}>
      <PlaybackTrack pointIndex={pointIndex} track={track} />
      {children}
      <MapPin
        anchor={{ x: 0.5, y: 1 }}
        appearanceKey={[dog.name, displayedPhotoUrl, isCurrent].join()}
        label={isCurrent ? t('playback.pin', { name: dog.name }) : t('playback.noLocation')}
        position={{ lat, lng }}
        testID="playback-pin"
        zIndex={2}
      >
        <DogPinBadge
          color={isCurrent ? lightColors.primary : lightColors.tones.neutral.foreground}
          dogId={dog.id}
          icon={isCurrent ? 'time' : 'help'}
          isSelected
          name={isCurrent ? dog.name : t('playback.noLocation')}
          onPhotoDisplay={setDisplayedPhotoUrl}
          photoUrl={dog.photoUrl}
        />
      </MapPin>
    </FittedMap>
  );
}
