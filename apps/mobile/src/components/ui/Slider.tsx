import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/src/theme';

import { Field, type FieldProps } from './Field';
import { SliderTrack } from './SliderTrack';
import type { SliderTrackProps } from './SliderTrack.types';
import { Text } from './Text';

type Props = SliderTrackProps & Pick<FieldProps, 'error' | 'hint'>;

export function Slider({ error, hint, ...track }: Props): ReactElement {
  return (
    <Field error={error} hint={hint} isLabelHidden label={track.label}>
      <View>
        <View aria-hidden style={styles.header}>
          <Text variant="label">{track.label}</Text>
          <Text tone={track.isDisabled ? 'neutral' : 'primary'} variant="strong">
            {track.valueText ?? track.value}
          </Text>
        </View>
        <SliderTrack {...track} />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    justifyContent: 'space-between',
  },
});
