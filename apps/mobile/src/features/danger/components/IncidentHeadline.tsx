import { DANGER_DURATION_MS } from '@roamwell/domain/danger';
import { Duration } from 'luxon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/src/components/ui/Text';
import { useServerNow } from '@/src/hooks/useServerNow';
import { spacing, type Tone } from '@/src/theme';

import type { LiveIncident } from '../utils/liveIncident';
import { FIXED_FONT_SIZE_MULTIPLIER } from '@/src/components/ui/FontScaleLimit';

export const PHASE_TONES: Record<LiveIncident['phase'], Tone> = {
  danger: 'danger',
  outside: 'warning',
  restricted: 'restricted',
};

function Countdown({ endsAt }: Pick<LiveIncident, 'endsAt'>): ReactElement {
  const { t } = useTranslation('danger');
  // The collar's clock can lead the server's.
  const remainingMs = Math.min(DANGER_DURATION_MS, Date.parse(endsAt) - useServerNow());
  return (
    <View style={styles.countdown}>
      <Text
        maxFontSizeMultiplier={FIXED_FONT_SIZE_MULTIPLIER}
        testID="danger-countdown"
        tone="danger"
        variant="heading"
      >
        {Duration.fromMillis(Math.max(0, remainingMs)).toFormat('m:ss')}
      </Text>
      <Text maxFontSizeMultiplier={FIXED_FONT_SIZE_MULTIPLIER} tone="danger" variant="micro">
        {t('countdownCaption')}
      </Text>
    </View>
  );
}

type Props = { dogName: string; liveIncident: LiveIncident };

/** What is happening and to which dog, for a row in the phase's tone. */
export function IncidentHeadline({
  dogName,
  liveIncident: { phase, endsAt },
}: Props): ReactElement {
  const { t } = useTranslation('danger');
  const textProps = { maxFontSizeMultiplier: FIXED_FONT_SIZE_MULTIPLIER, tone: PHASE_TONES[phase] };
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <Text {...textProps} variant="heading">
          {t(`headlines.${phase}`)}
        </Text>
        <Text {...textProps} numberOfLines={1} variant="label">
          {dogName}
        </Text>
      </View>
      {phase === 'danger' && <Countdown endsAt={endsAt} />}
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { alignItems: 'flex-end' },
  row: { alignItems: 'center', flex: 1, flexDirection: 'row', gap: spacing.sm, minHeight: 56 },
  text: { flex: 1 },
});
