import { parseLinkHref } from './parseLinkHref';

test.each([
  ['https://roamwell.test/?dogId=7', '/?dogId=7'],
  ['http://127.0.0.1:3000/dogs/7/edit', '/dogs/7/edit'],
  ['roamwell://dogs/7', '/dogs/7'],
  ['roamwell:///?dogId=7', '/?dogId=7'],
  ['https://roamwell.test//alerts', '/alerts'],
  ['https://roamwell.test/', null],
  ['https://roamwell.test/sign-up', null],
  ['https://roamwell.test/join#code=7K3M', '/join#code=7K3M'],
  ['roamwell://magic-link?token=secret', null],
  ['roamwell://', null],
  ['mailto:owner@roamwell.test', null],
])('maps %s to %s', (url, expectedHref) => {
  expect(parseLinkHref(url)).toBe(expectedHref);
});
