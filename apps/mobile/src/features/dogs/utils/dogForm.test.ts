import { createDogFormSchema, getChangedFields, getDefaultValues } from './dogForm';

const today = '2027-01-07';
const values = { name: 'Rex', breed: '', birthDate: '2024-05-01', sex: 'male', weightKg: '12' };

function parseForm(overrides, units = 'metric') {
  const { data, error } = createDogFormSchema({ units, today }).safeParse({
    ...values,
    ...overrides,
  });
  return data ?? error.issues[0].message;
}

test.each([
  ['12,5', 'metric', 12.5],
  [' 12.5 KG ', 'metric', 12.5],
  ['１２．５', 'metric', 12.5],
  [',8', 'metric', 0.8],
  ['28 lb', 'metric', 12.7],
  ['28lbs.', 'imperial', 12.7],
  ['28', 'imperial', 12.7],
  ['12 kilos', 'imperial', 12],
])('reads the weight "%s" in %s units as %d kg', (weightKg, units, expectedKg) => {
  expect(parseForm({ weightKg }, units)).toMatchObject({ weightKg: expectedKg });
});

test.each(['', 'heavy', '-4', '1.2.3', '12 5', '2 stone'])(
  'explains the format for the weight "%s"',
  (weightKg) => {
    expect(parseForm({ weightKg })).toBe('Enter a weight like 12.5 kg');
  },
);

test("states the weight range in the user's units, and accepts both ends of it", () => {
  expect(parseForm({ weightKg: '400' }, 'imperial')).toBe(
    'Enter a weight between 1.1 lb and 330.7 lb',
  );
  expect(parseForm({ weightKg: '1.1' }, 'imperial')).toMatchObject({ weightKg: 0.5 });
  expect(parseForm({ weightKg: '330.7' }, 'imperial')).toMatchObject({ weightKg: 150 });
});

test('requires a birth date that is not after today', () => {
  expect(parseForm({ birthDate: '' })).toBe('Choose a date');
  expect(parseForm({ birthDate: '2021-02-30' })).toBe('Enter a real date as YYYY-MM-DD');
  expect(parseForm({ birthDate: '2027-01-08' })).toBe("The birth date can't be in the future");
  expect(parseForm({ birthDate: today })).toMatchObject({ birthDate: today });
});

test('keeps the stored weight when its rounded text in pounds is untouched', () => {
  const context = { units: 'imperial', today, initialProfile: { ...values, weightKg: 3.6 } };
  const profile = createDogFormSchema(context).parse({ ...getDefaultValues(context), name: 'Max' });
  expect(getChangedFields(profile, context.initialProfile)).toEqual({ name: 'Max' });
});
