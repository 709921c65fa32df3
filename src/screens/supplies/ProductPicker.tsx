import { useState } from 'react';
import { type Control, useController } from 'react-hook-form';

import type { PurchaseSite, Tank } from '../../api/generated';
import {
  FormTextField,
  ListGroup,
  RadioRow,
  SectionTitle,
} from '../../components/ui';
import { formatProductName } from './orderLabels';
import type { PurchaseFormValues } from './purchaseFormSchema';

interface Props {
  control: Control<PurchaseFormValues>;
  site: PurchaseSite;
  tank: Tank;
}

export function ProductPicker({ control, site, tank }: Props) {
  const { field } = useController({ control, name: 'productRef' });
  const products = site.products.filter(product => product.tank === tank);
  const isListed = products.some(product => product.productRef === field.value);
  const [isCodeEntry, setIsCodeEntry] = useState(
    products.length === 0 || (field.value !== '' && !isListed),
  );

  return (
    <>
      {products.length > 0 && (
        <>
          <SectionTitle title="Product" />
          <ListGroup role="radiogroup" aria-label="Product">
            {products.map(({ productRef, name }) => (
              <RadioRow
                key={productRef}
                title={formatProductName(name)}
                selected={!isCodeEntry && productRef === field.value}
                onPress={() => {
                  setIsCodeEntry(false);
                  field.onChange(productRef);
                }}
              />
            ))}
            <RadioRow
              title="Another product"
              selected={isCodeEntry}
              onPress={() => {
                if (!isCodeEntry) field.onChange('');
                setIsCodeEntry(true);
              }}
            />
          </ListGroup>
        </>
      )}
      {isCodeEntry && (
        <FormTextField
          control={control}
          name="productRef"
          label="Product code"
          hint={`It’s on the product’s page at ${site.name}.`}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="done"
        />
      )}
    </>
  );
}
