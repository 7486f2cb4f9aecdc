import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/src/components/ui/IconButton';
import { Slider } from '@/src/components/ui/Slider';
import { spacing } from '@/src/theme';
import { formatTimeWithSeconds } from '@/src/utils/formatTime';

import type { Playback } from '../hooks/usePlayback';

type Props = { playback: Playback; timeZone: string };

/** The slider counts seconds from the start, since a native float cannot hold an epoch time. */
export function PlaybackControls({ playback, timeZone }: Props): ReactElement {
  const { t } = useTranslation('history');
  const { startMs, endMs, timeMs, isPlaying, setTimeMs, togglePlaying } = playback;
  return (
    <View style={styles.row}>
      <IconButton
        icon={isPlaying ? 'pause' : 'play'}
        isHighlighted
        label={t(isPlaying ? 'playback.pause' : 'playback.play')}
        onPress={togglePlaying}
      />
      <View style={styles.slider}>
        <Slider
          label={t('playback.time')}
          max={Math.ceil((endMs - startMs) / 1000)}
          min={0}
          onChange={(offsetS) => setTimeMs(startMs + offsetS * 1000)}
          value={Math.ceil((timeMs - startMs) / 1000)}
          valueText={formatTimeWithSeconds(timeMs, timeZone)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.md },
  slider: { flex: 1 },
});
