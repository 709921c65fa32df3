import { WasherIcon } from '../../components/illustrations';
import { ListGroup, ListRow } from '../../components/ui';
import type { AffectedAppliance } from '../../queries/deletionImpact';

function describeLostAccess(sharedUserNames: string[]) {
  if (sharedUserNames.length === 0) return 'Only you use this washer';
  return `${sharedUserNames.join(', ')} will lose access`;
}

export function AffectedApplianceList({
  affectedAppliances,
}: {
  affectedAppliances: AffectedAppliance[];
}) {
  if (affectedAppliances.length === 0) return null;
  return (
    <ListGroup>
      {affectedAppliances.map(({ appliance, sharedUserNames }) => (
        <ListRow
          key={appliance.id}
          leading={<WasherIcon family={appliance.family} />}
          title={appliance.nickname}
          subtitle={describeLostAccess(sharedUserNames)}
        />
      ))}
    </ListGroup>
  );
}
