import { Fragment, useState } from 'react';
import { IconButton, Note, Screen, SectionTitle } from '../../components/ui';
import { LAUNDERING_SYMBOL_GROUPS } from '../../utils/care/careSymbols';
import type { CareSymbol } from '../../utils/care/careSymbolTypes';
import { toggleSymbol } from '../../utils/care/labelMatching';
import { CareSymbolGrid } from './CareSymbolGrid';
import { LabelResult } from './LabelResult';

export function MatchLabelScreen() {
  const [label, setLabel] = useState<CareSymbol[]>([]);

  return (
    <Screen
      title="Match my label"
      headerRight={
        label.length > 0 && (
          <IconButton
            icon="refresh"
            label="Clear symbols"
            onPress={() => setLabel([])}
          />
        )
      }
      footer={<LabelResult label={label} />}
    >
      {LAUNDERING_SYMBOL_GROUPS.map(group => (
        <Fragment key={group.category}>
          <SectionTitle title={group.title} />
          <CareSymbolGrid
            symbols={group.symbols}
            selectedSymbols={label}
            onPress={symbol => setLabel(toggleSymbol(label, symbol))}
          />
        </Fragment>
      ))}
      <Note>
        You can skip the iron and the plain circles. They don’t affect the wash.
      </Note>
    </Screen>
  );
}
