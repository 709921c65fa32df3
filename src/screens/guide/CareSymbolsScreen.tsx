import { Fragment, useState } from 'react';
import { Keyboard } from 'react-native';
import {
  EmptyState,
  Note,
  Screen,
  SearchField,
  SectionTitle,
} from '../../components/ui';
import { searchCareSymbols } from '../../utils/care/careSymbols';
import type { CareSymbol } from '../../utils/care/careSymbolTypes';
import { CareSymbolGrid } from './CareSymbolGrid';
import { CareSymbolSheet } from './CareSymbolSheet';

export function CareSymbolsScreen() {
  const [query, setQuery] = useState('');
  const [openSymbol, setOpenSymbol] = useState<CareSymbol | null>(null);
  const groups = searchCareSymbols(query);

  function showMeaning(symbol: CareSymbol) {
    Keyboard.dismiss();
    setOpenSymbol(symbol);
  }

  return (
    <Screen title="Care symbols">
      <SearchField
        label="Search symbols"
        placeholder="Try “iron”, “40” or “triangle”"
        value={query}
        onChangeText={setQuery}
      />
      {groups.map(group => (
        <Fragment key={group.category}>
          <SectionTitle title={group.title} />
          <CareSymbolGrid symbols={group.symbols} onPress={showMeaning} />
        </Fragment>
      ))}
      {groups.length > 0 ? (
        <Note>
          A symbol shows the harshest treatment that is safe. One bar under it
          means mild, and two mean very mild.
        </Note>
      ) : (
        <EmptyState
          illustration="noResults"
          title="No symbol matches"
          message="Try its shape, such as tub, triangle, square or circle."
          actionLabel="Show all symbols"
          onAction={() => setQuery('')}
        />
      )}
      {openSymbol && (
        <CareSymbolSheet
          symbol={openSymbol}
          onClose={() => setOpenSymbol(null)}
        />
      )}
    </Screen>
  );
}
