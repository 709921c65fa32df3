import { type Ref, useState } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';

import type { ApplianceStatus, Brand, Tank } from '../../api/generated';
import { TankRow } from '../../components/TankRow';
import {
  AppText,
  Badge,
  ListGroup,
  ListRow,
  TextField,
} from '../../components/ui';
import { spacing } from '../../theme';
import { formatDose, TANK_LEVEL_HINTS, TANK_NAMES } from '../../utils/tanks';
import { BrandSheet } from './BrandSheet';
import { type DoseDraft, getBrandDose, toDoseDraft } from './doseForm';
import { type DoseLimits, parseDose } from './parseDose';

interface Props {
  tank: Tank;
  status: ApplianceStatus;
  brands: Brand[];
  limits: DoseLimits;
  draft: DoseDraft | undefined;
  isUnsaved: boolean;
  error: string | undefined;
  disabled: boolean;
  inputRef: Ref<TextInput>;
  onChange: (draft: DoseDraft) => void;
}

export function DoseCard({
  tank,
  status,
  brands,
  limits,
  draft,
  isUnsaved,
  error,
  disabled,
  inputRef,
  onChange,
}: Props) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const level = status.tankLevels[tank];
  const savedDose = status.doses[tank];
  const value =
    draft ?? (savedDose ? toDoseDraft(savedDose, brands) : undefined);
  const brandName =
    brands.find(brand => brand.id === value?.brandId)?.name ?? 'Other';
  const parsedDose = value && parseDose(value.amount, limits);

  function selectBrand(brand: Brand | null) {
    setIsPickerOpen(false);
    if (brand)
      onChange({
        brandId: brand.id,
        amount: String(getBrandDose(brand, limits)),
      });
    else if (value?.brandId !== null) onChange({ brandId: null, amount: '' });
  }

  return (
    <>
      <ListGroup role="group" aria-label={TANK_NAMES[tank]}>
        <TankRow
          tank={tank}
          level={level}
          subtitle={level ? TANK_LEVEL_HINTS[level] : 'Level not reported yet'}
        />
        <ListRow
          title="Brand"
          value={value && brandName}
          trailing={
            !value && (
              <AppText variant="bodyStrong" color="primary">
                Choose
              </AppText>
            )
          }
          disabled={disabled}
          onPress={() => setIsPickerOpen(true)}
        />
        {value?.brandId === null && (
          <View style={styles.field}>
            <TextField
              ref={inputRef}
              label="Dose from the bottle (ml)"
              hint={`For a medium load, from ${limits.minMl} to ${limits.maxMl} ml`}
              error={error}
              value={value.amount}
              editable={!disabled}
              inputMode="decimal"
              returnKeyType="done"
              onChangeText={amount => onChange({ brandId: null, amount })}
            />
          </View>
        )}
        {parsedDose && 'mlPerLoad' in parsedDose && (
          <ListRow
            title={isUnsaved ? 'New dose' : 'Dose'}
            subtitle={formatDose(parsedDose.mlPerLoad)}
            trailing={
              isUnsaved ? (
                <Badge label="Not saved" tone="warning" />
              ) : (
                <Badge label="Saved" icon="checkmark" />
              )
            }
          />
        )}
      </ListGroup>
      {isPickerOpen && (
        <BrandSheet
          tank={tank}
          brands={brands}
          limits={limits}
          selectedBrandId={value?.brandId}
          onSelect={selectBrand}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: { paddingVertical: spacing.md },
});
