import { useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';

import type { Brand, Tank } from '../../api/generated';
import {
  Divider,
  EmptyState,
  RadioRow,
  SearchField,
  Sheet,
} from '../../components/ui';
import { matchesSearch } from '../../utils/normalizeText';
import { formatDose, TANK_NAMES } from '../../utils/tanks';
import { getBrandDose } from './doseForm';
import type { DoseLimits } from './parseDose';

interface Props {
  tank: Tank;
  brands: Brand[];
  limits: DoseLimits;
  /** Null is "Other"; undefined is no choice yet. */
  selectedBrandId: string | null | undefined;
  onSelect: (brand: Brand | null) => void;
  onClose: () => void;
}

export function BrandSheet({
  tank,
  brands,
  limits,
  selectedBrandId,
  onSelect,
  onClose,
}: Props) {
  const [searchText, setSearchText] = useState('');
  const { height } = useWindowDimensions();
  const matchingBrands = brands.filter(
    brand => brand.tank === tank && matchesSearch(brand.name, searchText),
  );

  return (
    <Sheet
      visible
      scroll={false}
      title={`${TANK_NAMES[tank]} brand`}
      onClose={onClose}
    >
      <SearchField
        label="Search brands"
        value={searchText}
        onChangeText={setSearchText}
      />
      <FlatList
        // A fixed height keeps the search field in place while the results change.
        style={[styles.list, { height: height * 0.6 }]}
        data={matchingBrands}
        keyboardShouldPersistTaps="handled"
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={
          <>
            <RadioRow
              title="Other"
              subtitle="Enter the dose from the bottle"
              selected={selectedBrandId === null}
              onPress={() => onSelect(null)}
            />
            <Divider />
          </>
        }
        ListEmptyComponent={
          <EmptyState
            compact
            illustration="noResults"
            title="No brand by that name"
            message="Check the spelling, or choose Other."
          />
        }
        renderItem={({ item: brand }) => (
          <RadioRow
            title={brand.name}
            subtitle={formatDose(getBrandDose(brand, limits))}
            selected={brand.id === selectedBrandId}
            onPress={() => onSelect(brand)}
          />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 1 },
});
