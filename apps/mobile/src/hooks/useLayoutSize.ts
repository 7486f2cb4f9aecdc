import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

type Size = { width: number; height: number };

/** A view's size, undefined until measured, and the `onLayout` handler that measures it. */
export function useLayoutSize(): [Size | undefined, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size>();
  const handleLayout = useCallback(({ nativeEvent }: LayoutChangeEvent) => {
    const { width, height } = nativeEvent.layout;
    // In browsers, a screen that another one covers has no size.
    if (width > 0) setSize({ width, height });
  }, []);
  return [size, handleLayout];
}
