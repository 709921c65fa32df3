import { useNavigation } from '@react-navigation/native';
import { Banner, Button, Note } from '../../components/ui';
import { useAppliances, useSelectedAppliance } from '../../queries/appliances';
import type { CareSymbol } from '../../utils/care/careSymbolTypes';
import {
  getLabelLimits,
  hasWashingSymbol,
} from '../../utils/care/labelMatching';
import { LabelCourses } from './LabelCourses';
import { LabelQueryFallback } from './LabelQueryFallback';

export function LabelResult({ label }: { label: CareSymbol[] }) {
  const navigation = useNavigation();
  const appliancesQuery = useAppliances();
  const { appliance } = useSelectedAppliance();

  if (!hasWashingSymbol(label)) {
    return (
      <Note icon="pricetag-outline">Tap your label’s symbols, tub first.</Note>
    );
  }
  if (getLabelLimits(label).allowsWashing === false) {
    return (
      <Banner
        tone="danger"
        title="No course is safe"
        message="The crossed tub means that water would damage it. Take it to a professional cleaner."
      />
    );
  }
  if (appliance) return <LabelCourses appliance={appliance} label={label} />;
  if (!appliancesQuery.data)
    return <LabelQueryFallback query={appliancesQuery} />;
  return (
    <>
      <Note>Add your washer to see which of its courses suit this label.</Note>
      <Button
        label="Add a washer"
        variant="secondary"
        onPress={() => navigation.navigate('RegisterAppliance')}
      />
    </>
  );
}
