import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

const SHORT_WINDOW_HEIGHT = 740;

/** True on small phones, where an illustration shrinks to keep a form in view. */
export function useIsShortWindow(): boolean {
  const { width, height } = useWindowDimensions();
  // A phone browser's keyboard shrinks the window, and a change of layout would unmount the field
  // that opened it. So the greatest height at this width decides.
  const [fullSize, setFullSize] = useState({ width, height });
  if (width !== fullSize.width || height > fullSize.height) setFullSize({ width, height });
  return fullSize.height < SHORT_WINDOW_HEIGHT;
}
