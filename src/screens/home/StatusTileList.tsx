import { View } from 'react-native';
import { ListGroup, ListRow } from '../../components/ui';
import type { StatusTile } from './statusTiles';

export function StatusTileList({ tiles }: { tiles: StatusTile[] }) {
  return (
    <ListGroup>
      {tiles.map(({ label, value }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
        >
          <ListRow title={label} value={value} />
        </View>
      ))}
    </ListGroup>
  );
}
