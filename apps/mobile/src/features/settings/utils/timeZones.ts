// Hermes has no Intl.supportedValuesOf, and zone ids alone would not find Seattle or India.
import rawTimeZones from '@vvo/tzdb/raw-time-zones.json';

export type TimeZoneOption = { id: string; title: string; region: string };
type IndexedOption = TimeZoneOption & { aliases: string[]; searchText: string };

/** Lowercase words without accents, each after a space, so that a prefix match is `includes`. */
function normalizeWords(text: string): string {
  return ` ${text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’.]/g, '')
    .toLowerCase()
    .replace(/[\s/_,-]+/g, ' ')
    .trim()}`;
}

/** "America/New_York" becomes "New York". */
export function formatTimeZoneName(id: string): string {
  return id.slice(id.lastIndexOf('/') + 1).replace(/_/g, ' ');
}

function buildIndex(): IndexedOption[] {
  const utc = {
    name: 'UTC',
    alternativeName: 'Coordinated Universal Time',
    abbreviation: 'UTC',
    countryName: '',
    countryCode: '',
    mainCities: [],
    group: ['Etc/UTC'],
  };
  return [...rawTimeZones, utc]
    .map(
      ({ name, alternativeName, abbreviation, countryName, countryCode, mainCities, group }) => ({
        id: name,
        title: formatTimeZoneName(name),
        region: countryName || alternativeName,
        aliases: group,
        searchText: normalizeWords(
          [
            name,
            alternativeName,
            abbreviation,
            countryName,
            countryCode,
            ...mainCities,
            ...group,
          ].join(' '),
        ),
      }),
    )
    .sort((first, second) => (first.title < second.title ? -1 : 1));
}

let index: IndexedOption[] | undefined;

/** Lists the zones that match every word of `query` by prefix, starting with `preferredIds`. */
export function searchTimeZones(query: string, preferredIds: string[]): TimeZoneOption[] {
  index ??= buildIndex();
  const words = normalizeWords(query).split(' ');
  const matches = index.filter(({ searchText }) =>
    words.every((word) => searchText.includes(` ${word}`)),
  );
  const preferredOptions = preferredIds.flatMap((id) => {
    const matchIndex = matches.findIndex(
      (option) => option.id === id || option.aliases.includes(id),
    );
    // A device may report an alias, such as Asia/Calcutta, which is then the id to compare with.
    return matchIndex < 0 ? [] : { ...matches.splice(matchIndex, 1)[0], id };
  });
  return [...preferredOptions, ...matches];
}
