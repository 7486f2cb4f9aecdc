import { HOUR_MS } from '@roamwell/domain/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/src/components/ui/IconButton';
import { Slider } from '@/src/components/ui/Slider';
import { spacing } from '@/src/theme';
import { formatTimeWithSeconds } from '@/src/utils/formatTime';

import type { Playback } from '../hooks/usePlayback';
import { FontScaleLimit } from '@/src/components/ui/FontScaleLimit';

/** Beyond this, a key press or a screen reader's swipe moves the slider by a minute. */
const MAX_FINE_STEP_DURATION_MS = HOUR_MS;

type Props = { playback: Playback; timeZone: string };

/** The slider counts seconds from the start, since a native float cannot hold an epoch time. */
export function PlaybackControls({ playback, timeZone }: Props): ReactElement {
  const { t } = useTranslation('history');
  const { startMs, endMs, timeMs, isPlaying, setTimeMs, togglePlaying } = playback;
  const stepS = endMs - startMs > MAX_FINE_STEP_DURATION_MS ? 60 : 1;
  const getOffsetS = (ms: number): number => Math.ceil((ms - startMs) / 1000 / stepS) * stepS;
  return (
    <View style={styles.row}>
      <IconButton
        icon={isPlaying ? 'pause' : 'play'}
        isHighlighted
        label={t(isPlaying ? 'playback.pause' : 'playback.play')}
        onPress={togglePlaying}
      />
      <View style={styles.slider}>
        <FontScaleLimit>
          <Slider
            label={t('playback.time')}
            max={getOffsetS(endMs)}
            min={0}
            onChange={(offsetS) => setTimeMs(startMs + offsetS * 1000)}
            step={stepS}
            value={getOffsetS(timeMs)}
            valueText={formatTimeWithSeconds(timeMs, timeZone)}
          />
        </FontScaleLimit>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.md },
  slider: { flex: 1 },
});
