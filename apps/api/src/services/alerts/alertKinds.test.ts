import { buildZoneContent, LOW_BATTERY } from '@roamwell/test/support/alerts';
import { expect, test } from 'vitest';

import { buildAlertText } from './alertKinds';

const SUBJECT = { dogName: 'Biscuit', timeZone: 'America/Chicago' };
const NOW = new Date('2027-01-08T02:00:00Z');
const TS = '2027-01-07T21:42:00Z';

test.each([
  ['Biscuit left Yard', 'past the fence at 3:42 PM.', buildZoneContent()],
  [
    'Biscuit left the safe area',
    'past the fence at 3:42 PM.',
    buildZoneContent('fenceExit', { fenceName: null }),
  ],
  ['Biscuit left Yard earlier', 'at 3:42 PM.', buildZoneContent('fenceExit', { isPast: true })],
  [
    'Biscuit is outside the safe area',
    'A fence changed',
    buildZoneContent('fenceExit', { cause: 'fenceChanged' }),
  ],
  [
    'Biscuit is outside the safe area',
    'pause ended',
    buildZoneContent('fenceExit', { cause: 'pauseEnded' }),
  ],
  ['Biscuit entered Pond', 'restricted', buildZoneContent('restrictedEntry')],
  [
    'Biscuit entered Pond earlier',
    'at 3:42 PM.',
    buildZoneContent('restrictedEntry', { isPast: true }),
  ],
  [
    'Biscuit is in a restricted zone',
    'A fence changed',
    buildZoneContent('restrictedEntry', { cause: 'fenceChanged' }),
  ],
  ["Biscuit's collar battery is low", '20% left', LOW_BATTERY],
  [
    "Biscuit's collar is almost out of battery",
    '4% left',
    { kind: 'lowBattery', payload: { batteryPct: 4, thresholdPct: 5 } },
  ],
  [
    "Biscuit's collar went offline",
    'since 11:55 PM on Jan 6.',
    { kind: 'offline', payload: { cause: 'noContact', since: '2027-01-07T05:55:00Z' } },
  ],
  [
    "Biscuit's collar lost its position",
    'since 3:42 PM.',
    { kind: 'offline', payload: { cause: 'noPosition', since: TS } },
  ],
] as const)('builds the title "%s" with a message that has "%s"', (title, fragment, content) => {
  expect(buildAlertText({ ...content, ts: TS }, SUBJECT, NOW)).toEqual({
    title,
    message: expect.stringContaining(fragment),
  });
});
