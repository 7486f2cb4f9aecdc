import { useWindowDimensions } from 'react-native';

const SHORT_WINDOW_HEIGHT = 740;

/** True on small phones, where an illustration shrinks to keep a form in view. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
}
