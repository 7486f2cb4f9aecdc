import { z } from 'zod';

export const idSchema = z.guid().toLowerCase();
export const timestampSchema = z.iso.datetime({ offset: true });
/** A calendar date in the household's time zone. */
export const dateSchema = z.iso
  .date({ error: ({ input }) => (input ? 'Enter a real date as YYYY-MM-DD' : 'Choose a date') })
  .refine((date) => date >= '1990-01-01' && date < '2200-01-01', 'Check the year of that date');
export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

export const idParamsSchema = z.object({ id: idSchema });
/** An omitted `householdId` means the user's newest membership. */
export const householdScopeSchema = z.object({ householdId: idSchema.optional() });
export const pageQuerySchema = z.object({
  cursor: z.string().max(200).optional(),
  limit: z.coerce.number<number>().int().min(1).max(200).default(50),
});

export const errorSchema = z.object({
  code: z.string(),
  /** Text for the app's user. */
  message: z.string(),
  /** The request field that `message` belongs beside. */
  field: z.string().optional(),
  vertexIndexes: z.array(z.int()).optional(),
});
export type ErrorBody = z.infer<typeof errorSchema>;

type ListSchema<Item extends z.ZodType> = z.ZodObject<{
  items: z.ZodArray<Item>;
  nextCursor: z.ZodOptional<z.ZodNullable<z.ZodString>>;
}>;

export function createListSchema<Item extends z.ZodType>(itemSchema: Item): ListSchema<Item> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullish() });
}

const DEFAULT_MAX_ARRAY_LENGTH = 100;

/**
 * For input only, since zod cannot encode it. `z.array().max()` alone would first build an issue
 * for each item of an oversized array.
 */
export function createBoundedArraySchema<Item extends z.ZodType>(
  itemSchema: Item,
  maxLength = DEFAULT_MAX_ARRAY_LENGTH,
): z.ZodType<z.output<Item>[], z.input<Item>[]> {
  return z.preprocess(
    (items: z.input<Item>[]) => (Array.isArray(items) ? items.slice(0, maxLength + 1) : items),
    z.array(itemSchema).max(maxLength),
  ) as z.ZodType<z.output<Item>[], z.input<Item>[]>;
}

/** Unpaired surrogates, and control characters other than whitespace. PostgreSQL cannot store NUL. */
const UNPRINTABLE_PATTERN = /[\0-\x08\x0E-\x1F\x7F-\x9F\uD800-\uDFFF]/gu;
/** Contact apps and web pages add these to copied text. Joiners stay, since emoji need them. */
const INVISIBLE_PATTERN = /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/g;

export function normalizeText(text: string): string {
  return text
    .replace(UNPRINTABLE_PATTERN, '')
    .replace(INVISIBLE_PATTERN, '')
    .replace(/\r\n?/g, '\n')
    .normalize()
    .trim();
}

export function normalizeLine(text: string): string {
  return normalizeText(text).replace(/\s+/g, ' ');
}

/** For an address or a serial number, where a full-width character stands for the ASCII one. */
export function normalizeIdentifier(text: string): string {
  return normalizeLine(text.normalize('NFKC'));
}

/** Typed text. It is required when `requiredMessage` is given. */
export function createTextSchema(
  maxLength: number,
  requiredMessage?: string,
  normalizeValue = normalizeText,
): z.ZodString {
  const textSchema = z
    .string(requiredMessage)
    .overwrite(normalizeValue)
    .max(maxLength, `Use ${maxLength} characters or fewer`);
  return requiredMessage ? textSchema.min(1, requiredMessage) : textSchema;
}

export function createLineSchema(maxLength: number, requiredMessage?: string): z.ZodString {
  return createTextSchema(maxLength, requiredMessage, normalizeLine);
}
