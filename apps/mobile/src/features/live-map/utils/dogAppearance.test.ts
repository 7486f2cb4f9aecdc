import { MINUTE_MS } from '@roamwell/domain/time';

import { getDogAppearance } from './dogAppearance';

const FIX_TS = '2027-01-01T12:00:00.000Z';
const OUTSIDE = { zoneState: 'outside', displayState: 'outside' };
const DANGER = { displayState: 'danger', danger: { endsAt: '2027-01-01T12:05:00.000Z' } };

function describeDog(overrides, { ageMinutes = 0, freshness = 'current' } = {}) {
  const status = {
    displayState: 'inside',
    zoneState: 'inside',
    hasSafeFence: true,
    lastFix: { ts: FIX_TS },
    lastSeenAt: FIX_TS,
    lastUsableFixAt: FIX_TS,
    danger: null,
    ...overrides,
  };
  const nowMs = Date.parse(FIX_TS) + ageMinutes * MINUTE_MS;
  const { labelKey, tone, coveredState } = getDogAppearance(
    { collarId: 'collar', status },
    nowMs,
    freshness,
  );
  return [labelKey, tone, coveredState?.labelKey].filter(Boolean).join(' ');
}

it('shows Inside as safe only while the status is current', () => {
  expect(describeDog({})).toBe('states.inside safe');
  expect(describeDog({}, { ageMinutes: 3 })).toBe('states.inside neutral');
  expect(describeDog({}, { freshness: 'stale' })).toBe('pastStates.inside neutral');
  expect(describeDog({}, { ageMinutes: 11 })).toBe('states.offline neutral pastStates.inside');
});

it('reports neither Inside nor collar silence from a status that is being refreshed', () => {
  const freshness = 'refreshing';
  expect(describeDog({}, { freshness })).toBe('pastStates.inside neutral');
  expect(describeDog({}, { freshness, ageMinutes: 11 })).toBe('pastStates.inside neutral');
  expect(describeDog({ displayState: 'offline' }, { freshness })).toBe(
    'states.offline neutral pastStates.inside',
  );
});

it('keeps the warning for a dog that was last seen outside', () => {
  expect(describeDog(OUTSIDE, { freshness: 'stale' })).toBe('pastStates.outside warning');
});

it('does not call a dog outside when there is no fence', () => {
  const status = { ...OUTSIDE, hasSafeFence: false };
  expect(describeDog(status)).toBe('states.noFence neutral');
  expect(describeDog(status, { ageMinutes: 11 })).toBe('states.offline neutral');
});

it('shows Danger above the covered state until it ends', () => {
  const status = { ...OUTSIDE, ...DANGER };
  expect(describeDog(status)).toBe('states.danger danger states.outside');
  expect(describeDog(status, { ageMinutes: 5 })).toBe('states.outside warning');
});
