import { sql } from 'kysely';
import type { Database } from '../../db/database.ts';
import { buildProductUrl } from './productUrl.ts';
import type {
  Product,
  PurchaseSetting,
  PurchaseSettingRequest,
} from './schemas.ts';
import type { TankKey } from './tankRepository.ts';

export async function listPurchaseSettings(
  database: Database,
  applianceId: string,
): Promise<PurchaseSetting[]> {
  const rows = await database
    .selectFrom('purchaseSettings')
    .innerJoin('purchaseSites', 'purchaseSites.id', 'siteId')
    .selectAll('purchaseSettings')
    .select([
      'name as siteName',
      'retailerAccountUrl',
      'productUrlTemplate',
      'products',
    ])
    .where('applianceId', '=', applianceId)
    .orderBy('tank')
    .$narrowType<{ products: Product[] }>()
    .execute();
  return rows.map(({ products, productUrlTemplate, ...row }) => ({
    ...row,
    isAutoReorderRetailer: row.retailerAccountUrl !== null,
    productName:
      products.find(product => product.productRef === row.productRef)?.name ??
      null,
    productUrl: buildProductUrl(productUrlTemplate, row.productRef),
  }));
}

export async function findPurchaseSetting(
  database: Database,
  { applianceId, tank }: TankKey,
): Promise<PurchaseSetting | undefined> {
  const settings = await listPurchaseSettings(database, applianceId);
  return settings.find(setting => setting.tank === tank);
}

export async function savePurchaseSetting(
  transaction: Database,
  key: TankKey,
  { siteId, productRef, autoReorder }: PurchaseSettingRequest,
): Promise<void> {
  const retainedAutoReorder = sql<boolean>`purchase_settings.auto_reorder and purchase_settings.site_id = ${siteId}`;
  await transaction
    .insertInto('purchaseSettings')
    .values({ ...key, siteId, productRef, autoReorder: autoReorder ?? false })
    .onConflict(conflict =>
      conflict.columns(['applianceId', 'tank']).doUpdateSet({
        siteId,
        productRef,
        autoReorder: autoReorder ?? retainedAutoReorder,
      }),
    )
    .execute();
}

export async function deletePurchaseSetting(
  database: Database,
  { applianceId, tank }: TankKey,
): Promise<void> {
  await database
    .deleteFrom('purchaseSettings')
    .where('applianceId', '=', applianceId)
    .where('tank', '=', tank)
    .execute();
}
