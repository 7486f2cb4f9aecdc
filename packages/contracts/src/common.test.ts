import { expect, test } from 'vitest';

import { emailSchema } from './accounts';
import { createLineSchema } from './common';

test.each([
  '\u202Aanna@roamwell.test\u202C',
  '\u200Eanna@roam\u00ADwell.test',
  'Ａｎｎａ＠roamwell．test',
])('reads %j as the plain e-mail address', (text) => {
  expect(emailSchema.parse(text)).toBe('anna@roamwell.test');
});

test('refuses a name with no visible character, and keeps a joined emoji', () => {
  const nameSchema = createLineSchema(40, 'Enter a name');
  expect(() => nameSchema.parse('\u200E\u2060\u001B')).toThrow('Enter a name');
  expect(nameSchema.parse('Rex 🐕\u200D🦺')).toBe('Rex 🐕\u200D🦺');
});
