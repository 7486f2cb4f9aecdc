import { placeEndpoints } from '@roamwell/contracts/places';
import { createOwner } from '@roamwell/test/support/accounts';
import { startTestServer } from '@roamwell/test/support/testServer';
import { afterAll, expect, test } from 'vitest';

const server = await startTestServer();
const owner = await createOwner(server);
afterAll(() => server.close());

async function searchPlaces(query, origin = {}) {
  return (await owner.call(placeEndpoints.searchPlaces, { query: { query, ...origin } })).items;
}

test.each([
  'Springfield, Illinois',
  'springfield il',
  '  SPRINGFIELD,IL ',
  'Springfield, Ill.',
  'springf, illin',
  'Springfield, IL 62701, USA',
  'springfield illinois united states',
])('ranks Springfield, Illinois first for "%s"', async (query) => {
  expect((await searchPlaces(query))[0]).toEqual({
    name: 'Springfield',
    region: 'Illinois',
    country: 'United States',
    lat: 39.80172,
    lng: -89.64371,
  });
});

test.each([
  ['minneap', { name: 'Minneapolis', region: 'Minnesota' }],
  ['sao paulo', { name: 'São Paulo' }],
  ['Sa\u0303o Paulo', { name: 'São Paulo' }],
  ['lodz', { name: 'Łódź' }],
  ['tromso', { name: 'Tromsø' }],
  ['München', { name: 'Munich' }],
  ['munchen', { name: 'Munich' }],
  ['Москва', { name: 'Moscow', country: 'Russia' }],
  ['東京', { name: 'Tokyo' }],
  ['new york', { name: 'New York City' }],
  ['saint louis mo', { name: 'St. Louis' }],
  ['ft worth', { name: 'Fort Worth' }],
  ['winston salem', { name: 'Winston-Salem' }],
  ['coeur d’alene', { region: 'Idaho' }],
  ['Washington, D.C.', { region: 'District of Columbia' }],
  ['paris', { country: 'France' }],
  ['paris il', { region: 'Illinois' }],
  ['london on', { region: 'Ontario' }],
  ['perth uk', { region: 'Scotland' }],
  ['victoria bc', { region: 'British Columbia' }],
])('for "%s" the first result is %j', async (query, expectedPlace) => {
  expect((await searchPlaces(query))[0]).toMatchObject(expectedPlace);
});

test.each([
  [{}, 'Missouri'],
  [{ lat: 42.4, lng: -71.1 }, 'Massachusetts'],
  [{ lat: 45.5, lng: -122.7 }, 'Oregon'],
])('from %j the first Springfield is in %s', async (origin, expectedRegion) => {
  expect((await searchPlaces('springfield', origin))[0].region).toBe(expectedRegion);
});

test('reads an empty lat and lng as no position', async () => {
  expect(await searchPlaces('san', { lat: '', lng: '' })).toEqual(await searchPlaces('san'));
});

test('returns eight distinct places for one letter', async () => {
  const places = await searchPlaces('s');
  expect(new Set(places.map((place) => JSON.stringify(place))).size).toBe(8);
});

test.each(['zzqqxx', '%_*', 'springfield zzqqxx', '🐕'])(
  'finds nothing for "%s"',
  async (query) => {
    expect(await searchPlaces(query)).toEqual([]);
  },
);

test.each([
  [' ', {}, 'Type a place name'],
  ['a'.repeat(201), {}, '200 characters'],
  ['paris', { lat: 45 }, 'lat and lng together'],
  ['paris', { lat: 91, lng: 0 }, '90'],
])('rejects invalid query %#', async (query, origin, expectedMessage) => {
  await expect(searchPlaces(query, origin)).rejects.toThrow(expectedMessage);
});
