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
  search: UseQueryResult<LocationMatch[]>;
  onSelect: (match: LocationMatch) => void;
}

function describeArea({ region, country }: LocationMatch): string {
  return region ? `${region}, ${country}` : country;
}

export function LocationResults({ search, onSelect }: Props) {
  return (
    <QueryView query={search} skeleton={<SkeletonList rowCount={3} />} compact>
      {matches =>
        matches.length === 0 ? (
          <EmptyState
            compact
            illustration="location"
            title="No place found"
            message="Check the spelling, or try the English name or a larger town nearby."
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
