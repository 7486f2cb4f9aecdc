import { expect, test } from 'vitest';

import { buildQrPayload, parseSerial } from './collarSerials';

const SERIAL = 'RW-10VK-9QXA-2D4F';

test.each([
  SERIAL,
  ' rw 10vk 9qxa 2d4f\n',
  '10VK9QXA2D4F',
  'RW–lOUK—9QXA\u00a02D4F\u200b',
  'ＲＷ－Ｉ０ＶＫ－９ＱＸＡ－２Ｄ４Ｆ',
  buildQrPayload(SERIAL),
])('reads %j as the canonical serial', (text) => {
  expect(parseSerial(text)).toBe(SERIAL);
});

test('keeps leading symbols that equal the prefix', () => {
  expect(parseSerial('RW12 3456 789A')).toBe('RW-RW12-3456-789A');
});

test.each(['', 'RW-10VK-9QXA-2D4', 'XX-10VK-9QXA-2D4F', 'https://example.com/menu'])(
  'finds no serial in %j',
  (text) => {
    expect(parseSerial(text)).toBeNull();
  },
);
