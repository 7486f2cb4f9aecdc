import { expect, test } from 'vitest';

import { getStaticRefusal } from '.';

test.each([
  ['2026-07-08', 20, '2027-01-07T23:59:59Z', 'under 6 months'],
  ['2026-08-31', 20, '2027-02-27T12:00:00Z', 'under 6 months'],
  ['2020-01-01', 3.59, '2027-01-07T12:00:00Z', 'under 3.6 kg'],
])('refuses Static for a dog born on %s of %s kg at %s', (birthDate, weightKg, now, expected) => {
  expect(getStaticRefusal({ birthDate, weightKg }, Date.parse(now))).toContain(expected);
});

test.each([
  ['2026-07-07', 3.6, '2027-01-07T00:00:00Z'],
  ['2026-08-31', 20, '2027-02-28T00:00:00Z'],
])('allows Static for a dog born on %s of %s kg at %s', (birthDate, weightKg, now) => {
  expect(getStaticRefusal({ birthDate, weightKg }, Date.parse(now))).toBeNull();
});
