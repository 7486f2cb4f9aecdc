import fc from 'fast-check';

const SEED = Number(process.env.FUZZ_SEED ?? 8);
const RUN_FACTOR = Number(process.env.FUZZ_RUN_FACTOR ?? 1);

/** Shrinking is off, since a run changes the server's state and so cannot be repeated. */
export function buildRunOptions(runCount) {
  return { seed: SEED, numRuns: runCount * RUN_FACTOR, endOnFailure: true, unbiased: true };
}

// The limits of JavaScript numbers and of PostgreSQL's smallint, integer, bigint and real.
const INTEGERS = [0, 1, -1, 2 ** 15, 2 ** 31, -(2 ** 31) - 1, Number.MAX_SAFE_INTEGER];
const NUMBERS = [...INTEGERS, 0.5, 5e-324, 1e-46, 2 ** 63, 1e39, 1.7e308, -1.7e308];
const TEXTS = [
  ...['', ' ', '\0', 'a\0b', '\ud800', '\u202e\ufeff', 'İß'.repeat(10), '🐕'.repeat(20)],
  ...["'; --", '%_\\', '{"', '\r\n', '__proto__', 'constructor', '<b>', 'NaN', '-1', '1e400'],
  ...['9'.repeat(15), '9'.repeat(30), 'x'.repeat(199), 'x'.repeat(5000)],
];
const TEXTS_BY_FORMAT = {
  date: ['0000-01-01', '1990-01-01', '2024-02-29', '2199-12-31', '9999-12-31'],
  'date-time': [
    '0000-01-01T00:00:00+23:59',
    '1969-12-31T23:59:59Z',
    '2025-01-01T00:00:00.123456789123-23:59',
    '9999-12-31T23:59:59-23:59',
  ],
  uuid: ['00000000-0000-0000-0000-000000000000', 'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF'],
};

export const malformedValue = fc.oneof(
  fc.constantFrom(undefined, null, true, [], {}, [[[null]]], { length: 1e9 }, ...NUMBERS),
  fc.constantFrom(...TEXTS, ...Object.values(TEXTS_BY_FORMAT).flat()),
  fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }),
);

/**
 * Values at the limits of a JSON Schema, most of which pass validation and reach the service.
 * `knownValues` adds realistic values by property name or format.
 */
export function createExtremeValue(schema, knownValues = {}, name = undefined) {
  const extremeValue = createSchemaValue(schema, knownValues);
  const values = knownValues[name] ?? knownValues[schema.format];
  return values
    ? fc.oneof({ arbitrary: fc.constantFrom(...values), weight: 4 }, extremeValue)
    : extremeValue;
}

function createSchemaValue(schema, knownValues) {
  const createChild = (child, name?) => createExtremeValue(child, knownValues, name);
  const alternatives = schema.anyOf ?? schema.oneOf;
  if (alternatives) return fc.oneof(...alternatives.map((child) => createChild(child)));
  if (schema.enum || 'const' in schema) return fc.constantFrom(...(schema.enum ?? [schema.const]));
  const { minimum = -Number.MAX_VALUE, maximum = Number.MAX_VALUE, properties = {} } = schema;
  switch ([schema.type].flat()[0]) {
    case 'object':
      return fc.record(
        Object.fromEntries(
          Object.entries(properties).map(([name, child]) => [name, createChild(child, name)]),
        ),
        { requiredKeys: schema.required ?? [] },
      );
    case 'array':
      return schema.prefixItems
        ? fc.tuple(...schema.prefixItems.map((child) => createChild(child)))
        : fc.array(createChild(schema.items), { maxLength: 6 });
    case 'integer':
    case 'number':
      return fc.constantFrom(
        minimum,
        maximum,
        ...(schema.type === 'integer' ? INTEGERS : NUMBERS).filter(
          (value) => value > minimum && value < maximum,
        ),
      );
    case 'string':
      return fc.constantFrom(...(TEXTS_BY_FORMAT[schema.format] ?? TEXTS));
    case 'boolean':
      return fc.boolean();
    case 'null':
      return fc.constant(null);
    default:
      return malformedValue;
  }
}
