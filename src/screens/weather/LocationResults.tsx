import type { UseQueryResult } from '@tanstack/react-query';

import type { LocationMatch } from '../../api/generated';
import {
  EmptyState,
  ListGroup,
  ListRow,
  QueryView,
  SkeletonList,
} from '../../components/ui';

interface Props {
  query: string;
  search: UseQueryResult<LocationMatch[]>;
  onSelect: (match: LocationMatch) => void;
}

function describeArea({ region, country }: LocationMatch): string {
  return region ? `${region}, ${country}` : country;
}

function getNoMatchAdvice(query: string): string {
  return /\d/.test(query.normalize('NFKC'))
    ? 'We don’t know that postcode. Enter your town instead.'
    : 'Check the spelling, type the town’s name alone, or try a larger town nearby.';
}

export function LocationResults({ query, search, onSelect }: Props) {
  return (
    <QueryView query={search} skeleton={<SkeletonList rowCount={3} />} compact>
      {matches =>
        matches.length === 0 ? (
          <EmptyState
            compact
            illustration="location"
            title="No place found"
            message={getNoMatchAdvice(query)}
          />
        ) : (
          <ListGroup>
            {matches.map(match => (
              <ListRow
                key={match.id}
                icon="location-outline"
                title={match.name}
                subtitle={describeArea(match)}
                aria-label={`${match.name}, ${describeArea(match)}`}
                onPress={() => onSelect(match)}
              />
            ))}
          </ListGroup>
        )
      }
    </QueryView>
  );
}
