import { useEffect, useState } from 'react';

import { getServerNowMs } from '@/src/services/serverClock';

/** The server's time in milliseconds. Use it in leaf components, since every tick re-renders. */
export function useServerNow(intervalMs = 1000): number {
  const [nowMs, setNowMs] = useState(getServerNowMs);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(getServerNowMs()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return nowMs;
}
