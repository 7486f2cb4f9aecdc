import type { SignUpRequest } from '@roamwell/contracts/accounts';
import { timeZoneSchema } from '@roamwell/contracts/households';
import { getCalendars, getLocales } from 'expo-localization';

/** A new account's defaults, from the phone's settings. */
export function getRegionalSettings(): Pick<SignUpRequest, 'timeZone' | 'units'> {
  const { measurementSystem, regionCode } = getLocales()[0];
  // Browsers report no measurement system.
  const isImperial = measurementSystem ? measurementSystem === 'us' : regionCode === 'US';
  return {
    timeZone: timeZoneSchema.catch('UTC').parse(getCalendars()[0].timeZone),
    units: isImperial ? 'imperial' : 'metric',
  };
}
