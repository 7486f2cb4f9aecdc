import type { ReactElement } from 'react';

import { darkColors, TOUCH_TARGET_SIZE, useColors } from '@/src/theme';

import type { SliderTrackProps } from './SliderTrack.types';

/** The community slider has no keyboard support in browsers. */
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
    <input
      aria-label={label}
      aria-valuetext={valueText}
      disabled={isDisabled}
      max={max}
      min={min}
      onChange={(event) => onChange(event.target.valueAsNumber)}
      step={step}
      style={{
        accentColor: colors.primary,
        colorScheme: colors === darkColors ? 'dark' : 'light',
        height: TOUCH_TARGET_SIZE,
        margin: 0,
        width: '100%',
      }}
      type="range"
      value={value}
    />
  );
}
