import { z } from 'zod';

import { normalizeIdentifier } from './common';

const MAX_PHONE_LENGTH = 40;
/** From a short code up to the 15 digits of E.164 behind an international prefix. */
const DIAL_STRING_PATTERN = /^\+?\d{3,18}(,\d{1,6})?$/;
const EXTENSION_PATTERN = /[\s,;]*(?:ext(?:ension)?\.?|x|#|,|;)\s*(\d+)$/i;
const SEPARATOR_PATTERN = /[\s()./\u2010-\u2015\u2212-]/g;

function normalizePhoneNumber(text: string): string {
  return normalizeIdentifier(text).replace(/^(?:tel|phone)[.:\s]+/i, '');
}

function buildDialString(phoneNumber: string): string {
  return (
    phoneNumber
      // The trunk prefix in "+44 (0)20" is not dialled after a country code.
      .replace(/^((?:\+|00)\d+)[\s-]*\(0\)/, '$1')
      .replace(EXTENSION_PATTERN, ',$1')
      .replace(SEPARATOR_PATTERN, '')
  );
}

/** Keeps the user's own grouping for display. An empty field is null. */
export const phoneNumberSchema = z
  .string()
  .overwrite(normalizePhoneNumber)
  .refine(
    (text) =>
      text === '' ||
      (text.length <= MAX_PHONE_LENGTH && DIAL_STRING_PATTERN.test(buildDialString(text))),
    'Enter one phone number in digits, such as (555) 010-0199',
  )
  .nullable()
  .overwrite((text) => text || null);

export function buildDialUrl(phoneNumber: string): string {
  return `tel:${buildDialString(phoneNumber)}`;
}
