import { useState } from 'react';
import { ListGroup, ListRow, Screen, SectionTitle } from '../../components/ui';
import type { TabScreenProps } from '../../types/navigation';
import { findCareSymbols } from '../../utils/care/careSymbols';
import type { CareSymbol } from '../../utils/care/careSymbolTypes';
import { CareSymbolGrid } from './CareSymbolGrid';
import { CareSymbolSheet } from './CareSymbolSheet';
import { CourseSearchCard } from './CourseSearchCard';

const COMMON_SYMBOLS = findCareSymbols([
  '140',
  '131',
  '110',
  '200',
  '310',
  '300',
  '420',
  '620',
]);

export function GuideScreen({ navigation }: TabScreenProps<'Guide'>) {
  const [openSymbol, setOpenSymbol] = useState<CareSymbol | null>(null);

  return (
    <Screen isTab title="Guide">
      <CourseSearchCard />
      <ListGroup>
        <ListRow
          icon="pricetag-outline"
          title="Match my label"
          subtitle="Tap its symbols, get a safe course"
          onPress={() => navigation.navigate('MatchLabel')}
        />
        <ListRow
          icon="book-outline"
          title="Care symbols"
          subtitle="What every mark on a label means"
          onPress={() => navigation.navigate('CareSymbols')}
        />
        <ListRow
          icon="partly-sunny-outline"
          title="Weather"
          subtitle="Hang it out, or dry it indoors?"
          onPress={() => navigation.navigate('Weather')}
        />
      </ListGroup>
      <SectionTitle title="Common symbols" />
      <CareSymbolGrid symbols={COMMON_SYMBOLS} onPress={setOpenSymbol} />
      {openSymbol && (
        <CareSymbolSheet
          symbol={openSymbol}
          onClose={() => setOpenSymbol(null)}
        />
      )}
    </Screen>
  );
}
