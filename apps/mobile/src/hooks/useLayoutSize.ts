import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

type Size = { width: number; height: number };
type LayoutSize = [
  size: Size | undefined,
  handleLayout: (event: LayoutChangeEvent) => void,
  isDisplayed: boolean,
];

/**
 * A view's size, undefined until measured, and the `onLayout` handler that measures it. In
 * browsers, a covered screen has no layout: `isDisplayed` is false and `size` keeps its last value.
 */
export function useLayoutSize(): LayoutSize {
  const [size, setSize] = useState<Size>();
  const [isDisplayed, setIsDisplayed] = useState(false);
  const handleLayout = useCallback(({ nativeEvent }: LayoutChangeEvent) => {
    const { width, height } = nativeEvent.layout;
    setIsDisplayed(width > 0);
    if (width > 0) setSize({ width, height });
  }, []);
  return [size, handleLayout, isDisplayed];
}
