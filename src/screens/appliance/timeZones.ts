import rawTimeZones from '@vvo/tzdb/raw-time-zones.json';

import { formatTimeZone } from '../../utils/formatTime';
import { matchesSearch } from '../../utils/normalizeText';

type TimeZoneOption = {
  id: string;
  city: string;
  description: string;
  searchText: string;
};

// Hermes has no Intl.supportedValuesOf, so the zones are bundled.
const OPTIONS: TimeZoneOption[] = rawTimeZones
  .map(zone => ({
    id: zone.name,
    city: formatTimeZone(zone.name),
    description: `${zone.countryName} · ${zone.alternativeName}`,
    searchText: [
      zone.name.replaceAll('_', ' '),
      zone.countryName,
      zone.alternativeName,
      ...zone.mainCities,
    ].join(' '),
  }))
  .sort((first, second) => (first.city < second.city ? -1 : 1));

/** Describes any IANA id, including an alias that the bundled list lacks. */
function getTimeZoneOption(id: string): TimeZoneOption {
  const option = OPTIONS.find(candidate => candidate.id === id);
  return (
    option ?? { id, city: formatTimeZone(id), description: '', searchText: id }
  );
}

/** Lists the zones that match `query`, starting with `pinnedIds`. */
export function searchTimeZones(
  query: string,
  pinnedIds: string[],
): TimeZoneOption[] {
  const pinnedOptions = [...new Set(pinnedIds)].map(getTimeZoneOption);
  const otherOptions = OPTIONS.filter(({ id }) => !pinnedIds.includes(id));
  return [...pinnedOptions, ...otherOptions].filter(({ searchText }) =>
    matchesSearch(searchText, query),
  );
}
