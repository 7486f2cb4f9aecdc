import type { IncidentReplay } from '@roamwell/contracts/incidents';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { Banner } from '@/src/components/feedback/Banner';
import { QueryFallback } from '@/src/components/feedback/QueryFallback';
import { Screen } from '@/src/components/layout/Screen';
import { TitleBar } from '@/src/components/layout/TitleBar';
import { PlaybackControls } from '@/src/features/history/components/PlaybackControls';
import { PlaybackMap } from '@/src/features/history/components/PlaybackMap';
import { usePlayback } from '@/src/features/history/hooks/usePlayback';
import { convertToTrack, findIndexAtTime } from '@/src/features/history/utils/playbackTrack';
import { useHousehold } from '@/src/features/household/hooks/useAccount';
import { createThemedStyles, spacing } from '@/src/theme';

import { type IncidentProps, IncidentRoute } from '../components/IncidentRoute';
import { Timeline } from '../components/report/Timeline';
import { TriggerPin } from '../components/TriggerPins';
import { useIncidentReplay } from '../hooks/useIncidents';

const MAP_HEIGHT_FRACTION = 0.36;

function ReplayPlayer({
  dog,
  incident,
  replay,
}: IncidentProps & { replay: IncidentReplay }): ReactElement {
  const { t } = useTranslation('danger');
  const styles = useStyles();
  const { timeZone } = useHousehold(dog.householdId);
  const mapHeight = Math.round(useWindowDimensions().height * MAP_HEIGHT_FRACTION);
  const track = useMemo(() => convertToTrack(replay.track), [replay.track]);
  const entries = useMemo(
    () => replay.timeline.map((entry) => ({ ...entry, timeMs: Date.parse(entry.ts) })),
    [replay.timeline],
  );
  const startedAtMs = Date.parse(incident.startedAt);
  const limitsMs = [track.at(0), track.at(-1), entries.at(0), entries.at(-1)].map(
    (item) => item?.timeMs ?? startedAtMs,
  );
  const playback = usePlayback(Math.min(...limitsMs), Math.max(...limitsMs), startedAtMs);

  return (
    <>
      {track.length > 0 && (
        <>
          <PlaybackMap dog={dog} height={mapHeight} timeMs={playback.timeMs} track={track}>
            <TriggerPin incident={incident} />
          </PlaybackMap>
          <View style={styles.controls}>
            <PlaybackControls playback={playback} timeZone={timeZone} />
          </View>
        </>
      )}
      <ScrollView
        aria-label={t('timeline.title')}
        contentContainerStyle={styles.timeline}
        role="group"
      >
        {track.length === 0 && (
          <Banner icon="locate-outline" isStatic message={t('replay.noTrack')} tone="neutral" />
        )}
        <Timeline
          currentIndex={findIndexAtTime(entries, playback.timeMs)}
          entries={entries}
          onSelect={playback.setTimeMs}
          timeZone={timeZone}
        />
      </ScrollView>
    </>
  );
}

function Replay(props: IncidentProps): ReactElement {
  const { t } = useTranslation('danger');
  const query = useIncidentReplay(props.incident.id);
  return (
    <Screen header={<TitleBar title={t('replay.title')} />} isScrollable={!query.data}>
      {query.data ? (
        <ReplayPlayer {...props} replay={query.data} />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}

export function IncidentReplayScreen(): ReactElement {
  const { t } = useTranslation('danger');
  return <IncidentRoute component={Replay} title={t('replay.title')} />;
}

const useStyles = createThemedStyles((colors) => ({
  controls: {
    borderBottomColor: colors.border,
    borderBottomWidth: 1,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
  timeline: { gap: spacing.sm, padding: spacing.md },
}));
