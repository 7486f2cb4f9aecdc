import { IsRestoringProvider } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';

/**
 * Lets `children` render their first frame from the query cache before any query fetches, since the
 * first request evaluates the HTTP client and the schemas. `useIsRestoring` is true until then.
 */
export function RequestGate({ children }: PropsWithChildren): ReactElement {
  const [isFirstFrame, setIsFirstFrame] = useState(true);
  useEffect(() => {
    // Not an animation frame: a background tab gets none, and must still receive alerts.
    const timer = setTimeout(() => setIsFirstFrame(false));
    return () => clearTimeout(timer);
  }, []);
  return <IsRestoringProvider value={isFirstFrame}>{children}</IsRestoringProvider>;
}
