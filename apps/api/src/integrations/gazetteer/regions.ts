import { tokenizeText } from './searchKeys';

const COUNTRY_NAMES = new Intl.DisplayNames('en', { type: 'region' });
const COUNTRY_ALIASES: Record<string, string[]> = {
  GB: ['UK', 'Great Britain'],
  US: ['USA', 'United States of America'],
};
/** Postal abbreviations that are not the region's GeoNames code, its initials or a prefix. */
const REGION_ALIASES: Record<string, string> = {
  Alberta: 'AB',
  Manitoba: 'MB',
  'Newfoundland and Labrador': 'NL',
  Quebec: 'QC',
  Queensland: 'QLD',
  Saskatchewan: 'SK',
  Yukon: 'YT',
};

export type Region = { name: string; country: string; keys: string[]; countryKeys: string[] };

function convertToKeys(names: string[]): string[] {
  return names.map((name) => tokenizeText(name).join('')).filter((key) => key.length > 1);
}

export function createRegion(countryCode: string, regionCode: string, name: string): Region {
  const country = COUNTRY_NAMES.of(countryCode) ?? countryCode;
  const initials = tokenizeText(name).map((token) => token[0]);
  return {
    name,
    country,
    keys: convertToKeys([name, regionCode, initials.join(''), REGION_ALIASES[name] ?? '']),
    countryKeys: convertToKeys([country, countryCode, ...(COUNTRY_ALIASES[countryCode] ?? [])]),
  };
}

/** `qualifier` is the key of the text after a name: a region, a country, or both in that order. */
export function matchRegion(region: Region, qualifier: string): 'exact' | 'prefix' | 'none' {
  let isPrefix = false;
  for (const key of ['', ...region.keys]) {
    if (key === qualifier) return 'exact';
    isPrefix ||= key.startsWith(qualifier);
    if (!qualifier.startsWith(key)) continue;
    const remainder = qualifier.slice(key.length);
    if (region.countryKeys.includes(remainder)) return 'exact';
    isPrefix ||= region.countryKeys.some((countryKey) => countryKey.startsWith(remainder));
  }
  return isPrefix ? 'prefix' : 'none';
}
