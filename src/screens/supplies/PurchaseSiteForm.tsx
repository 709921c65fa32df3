import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm, useWatch } from 'react-hook-form';

import type { PurchaseSetting, PurchaseSite, Tank } from '../../api/generated';
import {
  Banner,
  Button,
  ErrorBanner,
  ListGroup,
  Note,
  OfflineBanner,
  RadioRow,
  Screen,
  SectionTitle,
  useDiscardGuard,
  useToast,
} from '../../components/ui';
import { useIsConnected } from '../../context/connection';
import { useUpdatePurchaseSetting } from '../../queries/purchaseSettings';
import { ProductPicker } from './ProductPicker';
import { purchaseFormSchema } from './purchaseFormSchema';
import { RemoveSiteButton } from './RemoveSiteButton';

interface Props {
  title: string;
  subtitle: string | undefined;
  applianceId: string;
  tank: Tank;
  sites: PurchaseSite[];
  setting: PurchaseSetting | undefined;
}

export function PurchaseSiteForm({
  title,
  subtitle,
  applianceId,
  tank,
  sites,
  setting,
}: Props) {
  const navigation = useNavigation();
  const isConnected = useIsConnected();
  const showToast = useToast();
  const updateSetting = useUpdatePurchaseSetting(applianceId, tank);
  const { control, formState, handleSubmit, reset } = useForm({
    resolver: zodResolver(purchaseFormSchema),
    defaultValues: {
      siteId: setting?.siteId ?? '',
      productRef: setting?.productRef ?? '',
    },
  });
  const { discardSheet, allowLeave } = useDiscardGuard(formState.isDirty);
  const { siteId, productRef } = useWatch({ control });
  const selectedSite = sites.find(site => site.id === siteId);
  // The code field takes the focus and shows its own error; the product list cannot.
  const isChoiceMissing =
    formState.errors.productRef !== undefined &&
    productRef === '' &&
    selectedSite?.products.some(product => product.tank === tank);

  function selectSite({ id }: PurchaseSite) {
    if (id === siteId) return;
    // A product code is valid at one site only.
    const savedProductRef = id === setting?.siteId ? setting.productRef : '';
    reset(
      { siteId: id, productRef: savedProductRef },
      { keepDefaultValues: true },
    );
  }

  function closeScreen(message: string) {
    showToast(message);
    allowLeave();
    if (navigation.isFocused()) navigation.goBack();
  }

  const submitSetting = handleSubmit(values =>
    updateSetting.mutate(values, {
      onSuccess: () => closeScreen('Purchase site saved'),
    }),
  );

  return (
    <Screen
      title={title}
      subtitle={subtitle}
      footer={
        <>
          {isChoiceMissing && (
            <Banner
              tone="danger"
              message="Choose a product, or enter its code."
            />
          )}
          <ErrorBanner error={updateSetting.error} />
          <Button
            label="Save"
            loading={updateSetting.isPending}
            disabled={!selectedSite || !formState.isDirty || !isConnected}
            onPress={submitSetting}
          />
        </>
      }
    >
      <OfflineBanner />
      <SectionTitle title={`Where do you buy ${tank}?`} />
      <ListGroup role="radiogroup" aria-label="Purchase site">
        {sites.map(site => (
          <RadioRow
            key={site.id}
            icon={site.isAutoReorderRetailer ? 'repeat' : 'storefront-outline'}
            title={site.name}
            subtitle={
              site.isAutoReorderRetailer
                ? 'Offers automatic reorder'
                : 'Opens the shop’s page'
            }
            selected={site.id === siteId}
            onPress={() => selectSite(site)}
          />
        ))}
      </ListGroup>
      {setting?.autoReorder && siteId !== setting.siteId && (
        <Banner
          tone="warning"
          message="Saving this site turns automatic reorder off."
        />
      )}
      {selectedSite && (
        <ProductPicker
          key={selectedSite.id}
          control={control}
          site={selectedSite}
          tank={tank}
        />
      )}
      {setting?.autoReorder && siteId === setting.siteId && (
        <Note>
          Automatic reorder is on and will order the product that you save here.
        </Note>
      )}
      {setting && (
        <RemoveSiteButton
          setting={setting}
          onRemoved={() => closeScreen('Purchase site removed')}
        />
      )}
      {discardSheet}
    </Screen>
  );
}
