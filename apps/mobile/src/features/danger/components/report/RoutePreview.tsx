import type { Incident } from '@roamwell/contracts/incidents';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FittedMap } from '@/src/features/history/components/FittedMap';
import { PlaybackTrack } from '@/src/features/history/components/PlaybackTrack';
import { convertToTrack } from '@/src/features/history/utils/playbackTrack';
import { radius } from '@/src/theme';

import { useIncidentReplay } from '../../hooks/useIncidents';
import { TriggerPin } from '../TriggerPins';

const MAP_HEIGHT = 150;
const MAP_MARGIN = { top: 28, right: 28, bottom: 28, left: 28 };

type Props = { incident: Incident };

/** Renders nothing without a track. */
export const RoutePreview = memo(function RoutePreview({ incident }: Props): ReactElement | null {
  const track = convertToTrack(useIncidentReplay(incident.id).data?.track ?? []);
  if (track.length === 0) return null;
  return (
    <View style={styles.preview}>
      <FittedMap
        areGesturesEnabled={false}
        height={MAP_HEIGHT}
        key={track.length}
        margin={MAP_MARGIN}
        vertices={track.map(({ vertex }) => vertex)}
      >
        <PlaybackTrack pointIndex={track.length - 1} track={track} />
        <TriggerPin incident={incident} />
      </FittedMap>
    </View>
  );
});

const styles = StyleSheet.create({ preview: { borderRadius: radius.lg, overflow: 'hidden' } });
