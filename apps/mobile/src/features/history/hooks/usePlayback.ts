import { clampValue } from '@roamwell/domain/math';
import { useEffect, useState } from 'react';

const FRAME_INTERVAL_MS = 100;
/** A period of any length plays in this time, but never slower than it happened. */
const PLAYBACK_DURATION_MS = 30_000;

export type Playback = {
  startMs: number;
  endMs: number;
  timeMs: number;
  isPlaying: boolean;
  /** Its identity is stable. */
  setTimeMs: (timeMs: number) => void;
  togglePlaying: () => void;
};

/** A clock that runs from `startMs` to `endMs` and then pauses. */
export function usePlayback(startMs: number, endMs: number, initialTimeMs = startMs): Playback {
  const [unclampedTimeMs, setTimeMs] = useState(initialTimeMs);
  const [isPlaying, setIsPlaying] = useState(false);
  const timeMs = clampValue(unclampedTimeMs, startMs, endMs);
  if (isPlaying && timeMs === endMs) setIsPlaying(false);

  const stepMs = FRAME_INTERVAL_MS * Math.max(1, (endMs - startMs) / PLAYBACK_DURATION_MS);
  useEffect(() => {
    if (!isPlaying) return;
    const timer = setInterval(
      () => setTimeMs((previousMs) => previousMs + stepMs),
      FRAME_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [isPlaying, stepMs]);

  function togglePlaying(): void {
    setTimeMs(timeMs === endMs ? startMs : timeMs);
    setIsPlaying(!isPlaying);
  }
  return { startMs, endMs, timeMs, isPlaying, setTimeMs, togglePlaying };
}
