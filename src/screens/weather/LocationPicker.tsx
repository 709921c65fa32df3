import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import type { LocationMatch } from '../../api/generated';
import { EmptyState, SearchField } from '../../components/ui';
import {
  MIN_LOCATION_QUERY_LENGTH,
  useLocationSearch,
} from '../../queries/weather';
import { useSelectLocationMatch } from '../../queries/weatherLocation';
import { DeviceLocationOption } from './DeviceLocationOption';
import { LocationResults } from './LocationResults';

const SEARCH_DELAY_MS = 250;
const MAX_QUERY_LENGTH = 100;

export function LocationPicker({ onSelected }: { onSelected?: () => void }) {
  const [text, setText] = useState('');
  const [query, setQuery] = useState('');
  const search = useLocationSearch(query);
  const selectLocationMatch = useSelectLocationMatch();
  const typedQuery = text.trim();
  const isSearching = typedQuery.length >= MIN_LOCATION_QUERY_LENGTH;

  useEffect(() => {
    const timer = setTimeout(() => setQuery(typedQuery), SEARCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [typedQuery]);

  function selectMatch(match: LocationMatch) {
    Keyboard.dismiss();
    selectLocationMatch(match);
    onSelected?.();
  }

  /** The return key takes the only match; an ambiguous name leaves its choices on screen. */
  function submitQuery() {
    const isCurrent = query === typedQuery && !search.isPlaceholderData;
    const [match, ...otherMatches] = (isCurrent && search.data) || [];
    if (match && otherMatches.length === 0) selectMatch(match);
  }

  return (
    <>
      <SearchField
        label="City or postcode"
        value={text}
        maxLength={MAX_QUERY_LENGTH}
        onChangeText={setText}
        onSubmitEditing={submitQuery}
      />
      {isSearching ? (
        <LocationResults query={query} search={search} onSelect={selectMatch} />
      ) : (
        <>
          <DeviceLocationOption onSelected={onSelected} />
          <EmptyState
            illustration="location"
            title="Where do you dry your laundry?"
            message="We’ll tell you when it can go outside. Only your general area is used."
          />
        </>
      )}
    </>
  );
}
