import type { Dog } from '@roamwell/contracts/dogs';
import { computeHeatCells, type TrackPoint } from '@roamwell/domain/history';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHousehold } from '@/src/features/household/hooks/useAccount';
import { spacing } from '@/src/theme';

import { usePlayback } from '../hooks/usePlayback';
import { HeatCells, HeatLegend } from './HeatCells';
import { PlaybackControls } from './PlaybackControls';
import { PlaybackMap } from './PlaybackMap';
import { FontScaleLimit } from '@/src/components/ui/FontScaleLimit';

/** `track` must not be empty. */
type Props = { dog: Dog; track: TrackPoint[] };

/** Opens at the day's last position. */
export function DayPlayer({ dog, track }: Props): ReactElement {
  const { timeZone } = useHousehold(dog.householdId);
  const cells = useMemo(() => computeHeatCells(track), [track]);
  const playback = usePlayback(track[0].timeMs, track[track.length - 1].timeMs, Infinity);
  return (
    <>
      <PlaybackMap dog={dog} timeMs={playback.timeMs} track={track}>
        <HeatCells cells={cells} />
      </PlaybackMap>
      <View style={styles.controls}>
        <PlaybackControls playback={playback} timeZone={timeZone} />
        <FontScaleLimit>
          <HeatLegend cells={cells} />
        </FontScaleLimit>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
