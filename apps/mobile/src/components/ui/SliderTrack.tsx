import NativeSlider from '@react-native-community/slider';
import type { ReactElement } from 'react';

import { TOUCH_TARGET_SIZE, useColors } from '@/src/theme';

import type { SliderTrackProps } from './SliderTrack.types';

export function SliderTrack({
  label,
  value,
  valueText,
  min,
  max,
  step = 1,
  onChange,
  isDisabled,
}: SliderTrackProps): ReactElement {
  const colors = useColors();
  return (
    <NativeSlider
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText ?? String(value) }}
      disabled={isDisabled}
      maximumTrackTintColor={colors.controlBorder}
      maximumValue={max}
      minimumTrackTintColor={colors.primary}
      minimumValue={min}
      onValueChange={onChange}
      step={step}
      style={{ height: TOUCH_TARGET_SIZE }}
      tapToSeek
      thumbTintColor={colors.primary}
      value={value}
    />
  );
}
