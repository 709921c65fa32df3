import rawTimeZones from '@vvo/tzdb/raw-time-zones.json';

import { formatTimeZone } from '../../utils/formatTime';
import { matchesSearch, normalizeSearchText } from '../../utils/normalizeText';

type TimeZoneOption = {
  id: string;
  city: string;
  countryName?: string;
  description: string;
  searchText: string;
};

const UTC_OPTION: TimeZoneOption = {
  id: 'UTC',
  city: 'UTC',
  description: 'Coordinated Universal Time',
  searchText: 'UTC Coordinated Universal Time',
};

// Hermes has no Intl.supportedValuesOf, so the zones are bundled.
const OPTIONS: TimeZoneOption[] = rawTimeZones
  .map<TimeZoneOption>(zone => ({
    id: zone.name,
    city: formatTimeZone(zone.name),
    countryName: zone.countryName,
    description: `${zone.countryName} · ${zone.alternativeName}`,
    searchText: [
      formatTimeZone(zone.name),
      zone.countryName,
      zone.alternativeName,
      zone.abbreviation,
      ...zone.mainCities,
    ].join(' '),
  }))
  .concat(UTC_OPTION)
  .sort((first, second) => (first.city < second.city ? -1 : 1));

/** Describes any IANA id, including an alias that the bundled list lacks. */
function getTimeZoneOption(id: string): TimeZoneOption {
  const option = OPTIONS.find(candidate => candidate.id === id);
  return (
    option ?? { id, city: formatTimeZone(id), description: '', searchText: id }
  );
}

function hasEveryWord(text: string, query: string): boolean {
  const words = normalizeSearchText(text).split(' ');
  return normalizeSearchText(query)
    .split(' ')
    .every(word => words.includes(word));
}

/**
 * Lists the zones that match `query`: by whole words of the city or country, then by other whole
 * words, then by parts of words. Each group starts with its `pinnedIds`.
 */
export function searchTimeZones(
  query: string,
  pinnedIds: string[],
): TimeZoneOption[] {
  const pinnedOptions = [...new Set(pinnedIds)].map(getTimeZoneOption);
  const otherOptions = OPTIONS.filter(({ id }) => !pinnedIds.includes(id));
  const matches = [...pinnedOptions, ...otherOptions].filter(({ searchText }) =>
    matchesSearch(searchText, query),
  );
  const locationMatches = matches.filter(({ city, countryName = '' }) =>
    hasEveryWord(`${city} ${countryName}`, query),
  );
  const wordMatches = matches.filter(({ searchText }) =>
    hasEveryWord(searchText, query),
  );
  return [...new Set([...locationMatches, ...wordMatches, ...matches])];
}
