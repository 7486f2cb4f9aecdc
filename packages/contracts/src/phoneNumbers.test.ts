import { expect, it } from 'vitest';

import { buildDialUrl, phoneNumberSchema } from './phoneNumbers';

it.each([
  [' (555) 010-0199 ', '5550100199'],
  ['555.010.0199, ext. 12', '5550100199,12'],
  ['+44 (0)20 7946 0958', '+442079460958'],
  ['Tel. 030 / 23125 000', '03023125000'],
  ['\u202A+1\u00A0555\u2011010\u20110199\u202C', '+15550100199'],
  ['＋８１ ３－１２３４', '+8131234'],
])('dials %j as %s', (text, expectedDialString) => {
  expect(buildDialUrl(phoneNumberSchema.parse(text))).toBe(`tel:${expectedDialString}`);
});

it.each(['', '  ', null])('reads %j as no number', (text) => {
  expect(phoneNumberSchema.parse(text)).toBeNull();
});

it('refuses text that is not one phone number', () => {
  for (const text of [
    'the clinic',
    '12',
    '555 0100 or 555 0199',
    '5+55 0100',
    '1'.repeat(200_000),
  ]) {
    expect(phoneNumberSchema.safeParse(text).error.issues[0].message).toMatch(/^Enter one phone/);
  }
});
