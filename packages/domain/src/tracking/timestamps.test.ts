import fc from 'fast-check';
import { expect, test } from 'vitest';

import { formatTimestamp } from './timestamps';

test('formats like toISOString, within a minute and across minutes', () => {
  const startTimes = fc.integer({ min: -8e15, max: 8e15 });
  const offsets = fc.array(fc.integer({ min: -700_000, max: 700_000 }));
  fc.assert(
    fc.property(startTimes, offsets, (startMs, offsetTenthsMs) => {
      for (const timeMs of offsetTenthsMs.map((offset) => startMs + offset / 10))
        expect(formatTimestamp(timeMs)).toBe(new Date(timeMs).toISOString());
    }),
    { seed: 1 },
  );
});
