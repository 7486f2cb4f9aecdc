import { expect, test } from 'vitest';

import { parseCoordinates } from '.';

function expectPosition(text, lat, lng) {
  expect(parseCoordinates(text)).toEqual({
    position: { lat: expect.closeTo(lat, 4), lng: expect.closeTo(lng, 4) },
  });
}

test.each([
  '44.4312, -93.2468',
  '44.4312,-93.2468',
  ' 44.4312\t-93.2468\n',
  '(44.4312, −93.2468)',
  '\u200E44.4312; -93.2468.',
  '44,4312 -93,2468',
  '44,4312, -93,2468',
  '44,4312,-93,2468',
  '44.4312° N, 93.2468° W',
  '44,43120° N, 93,24680° W',
  '44.4312n 93.2468w',
  'N44.4312 W93.2468',
  '93.2468 West, 44.4312 North',
  '44.4312 93.2468 W',
  '44.4312 N, -93.2468 W',
  'Latitude: 44.4312 Longitude: -93.2468',
  'lng=-93.2468, lat=44.4312',
  'Lat 44.4312 N Long 93.2468 W',
  `44°25'52.3"N 93°14'48.5"W`,
  '44° 25′ 52.3″ N, 93° 14′ 48.5″ W',
  '44°25’52.3”N 93°14’48.5”W',
  'N 44° 25.872 W 093° 14.808',
  `44°25,872'N 93°14,808'W`,
  '44 25.872, -93 14.808',
  'https://www.google.com/maps/@44.4312,-93.2468,17z',
  'google.com/maps/@44.4312,-93.2468,412m/data=!3m1!1e3%',
  'https://www.google.com/maps/place/Farm/@44.5,-93.1,12z/data=!4m6!8m2!3d44.4312!4d-93.2468!16s',
  `https://www.google.com/maps/place/44%C2%B025'52.3%22N+93%C2%B014'48.5%22W/`,
  'https://www.google.com/maps/search/?api=1&query=44.4312%2C-93.2468',
  'https://www.google.com/maps/search/44.4312,+-93.2468?entry=tts',
  'Dropped pin\nhttps://maps.google.com/?q=44.4312,-93.2468',
  'https://maps.apple.com/?q=Dropped%20Pin&ll=44.4312,-93.2468&t=m',
  'https://maps.apple.com/place?coordinate=44.4312%2C-93.2468&name=Marked%20Location',
  'geo:44.4312,-93.2468,300;u=35',
  'geo:0,0?q=44.4312,-93.2468(Farm)',
])('reads %j', (text) => expectPosition(text, 44.4312, -93.2468));

test.each([
  ['52,52,13,405', 52.52, 13.405],
  ['44,93', 44, 93],
  ['33.86 S 151.21 E', -33.86, 151.21],
  [`51°30' -0°7.5'`, 51.5, -0.125],
  ['-16.8, 180', -16.8, 180],
])('reads %j as %d, %d', (text, lat, lng) => expectPosition(text, lat, lng));

test.each(['-93.2468, 44.4312', '44, 181', `44°75'N 93°14'W`, '44 N 93 S', '1.5 2.5 3.5 4.5'])(
  'reports %j as invalid',
  (text) => expect(parseCoordinates(text)).toEqual({ error: 'invalidCoordinates' }),
);

test.each(['https://maps.app.goo.gl/a1B2c3', 'geo:0,0?q=Main+Street', 'https://maps.apple/p/a1B2'])(
  'reports that the link %j has no coordinates',
  (text) => expect(parseCoordinates(text)).toEqual({ error: 'linkWithoutCoordinates' }),
);

test.each(['', 'Springfield', '29 Palms', 'Paris 15 16', 'New', '44.4312'])(
  'leaves %j to the name search',
  (text) => expect(parseCoordinates(text)).toBeNull(),
);
