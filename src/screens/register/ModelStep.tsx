import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';

import type { Model } from '../../api/generated';
import { WasherIcon } from '../../components/illustrations';
import {
  Button,
  ListGroup,
  ListRow,
  QueryView,
  SectionTitle,
} from '../../components/ui';
import { useModels } from '../../queries/models';
import { describeModel } from '../../utils/describeModel';
import { StepHeading } from './StepHeading';
import { type StepPosition, StepScreen } from './StepScreen';

const FAMILY_NAMES: Record<Model['family'], string> = {
  drumDryer: 'Drum washer-dryers',
  drum: 'Drum washers',
  topDryer: 'Top-load washer-dryers',
  top: 'Top-load washers',
};

type Props = { position: StepPosition; onSelect: (model: Model) => void };

export function ModelStep({ position, onSelect }: Props) {
  const navigation = useNavigation();
  const modelsQuery = useModels();

  return (
    <StepScreen
      position={position}
      footer={
        <Button label="Not now" variant="text" onPress={navigation.goBack} />
      }
    >
      <StepHeading
        title="Which washer is yours?"
        message="The model number is inside the door or lid."
      />
      <ListGroup>
        <ListRow
          icon="people-outline"
          title="I have an invitation code"
          subtitle="Someone at home already set it up"
          onPress={() => navigation.navigate('JoinHousehold')}
        />
      </ListGroup>
      <QueryView query={modelsQuery} compact>
        {models =>
          Object.entries(FAMILY_NAMES).map(([family, name]) => {
            const familyModels = models.filter(
              model => model.family === family,
            );
            if (familyModels.length === 0) return null;
            return (
              <Fragment key={family}>
                <SectionTitle title={name} />
                <ListGroup>
                  {familyModels.map(model => (
                    <ListRow
                      key={model.modelCode}
                      leading={<WasherIcon family={model.family} />}
                      title={model.name}
                      subtitle={describeModel(model)}
                      onPress={() => onSelect(model)}
                    />
                  ))}
                </ListGroup>
              </Fragment>
            );
          })
        }
      </QueryView>
    </StepScreen>
  );
}
