import { splitQuantities } from './splitQuantities';

test.each([
  ['30 s · 206 m · up to 32 km/h', ['30 s', '206 m', '32 km/h']],
  ['Rest averaged 16 h 48 min a day (12.5 kg).', ['16 h', '48 min', '12.5 kg']],
  ['Tone-only for 10 minutes, until 3:10 PM.', ['10 minutes', '3:10 PM']],
  ['Safe · 1,250 acres', ['1,250 acres']],
  ['updated 12 s ago', ['updated 12 s ago']],
  ['2 meals for K9 m', []],
])('finds the quantities in "%s"', (text, expectedQuantities) => {
  const parts = splitQuantities(text);
  expect(parts.filter((_, index) => index % 2 === 1)).toEqual(expectedQuantities);
  expect(parts.join('')).toBe(text);
});
