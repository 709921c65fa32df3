import type { Database } from '../../db/database.ts';
import { runTransaction } from '../../db/transaction.ts';
import type { SiteDefinition } from './purchaseSiteFile.ts';
import type { Product } from './schemas.ts';

/** The auto-reorder retailer comes first. */
export async function listPurchaseSites(database: Database) {
  const rows = await database
    .selectFrom('purchaseSites')
    .selectAll()
    .orderBy('retailerAccountUrl', order => order.nullsLast())
    .orderBy('name')
    .$narrowType<{ products: Product[] }>()
    .execute();
  return rows.map(row => ({
    ...row,
    isAutoReorderRetailer: row.retailerAccountUrl !== null,
  }));
}

/** The lock keeps an operator's import from changing the site before the commit. */
export function lockPurchaseSite(transaction: Database, siteId: string) {
  return transaction
    .selectFrom('purchaseSites')
    .select('retailerAccountUrl')
    .where('id', '=', siteId)
    .forShare()
    .executeTakeFirst();
}

async function assertNoOtherRetailer(
  database: Database,
  siteId: string,
): Promise<void> {
  const retailer = (await listPurchaseSites(database)).find(
    site => site.isAutoReorderRetailer,
  );
  if (retailer && retailer.id !== siteId) {
    throw new Error(
      `Only one site may have a retailerAccountUrl; "${retailer.id}" and "${siteId}" both do`,
    );
  }
}

/**
 * Inserts or replaces `sites` by id and keeps all others. A site that is no
 * longer the auto-reorder retailer loses its automatic reorders.
 */
export async function savePurchaseSites(
  database: Database,
  sites: SiteDefinition[],
): Promise<void> {
  // The unique index requires the former retailer to be saved before the new one.
  const orderedSites = [
    ...sites.filter(site => !site.retailerAccountUrl),
    ...sites.filter(site => site.retailerAccountUrl),
  ];
  await runTransaction(database, async transaction => {
    for (const site of orderedSites) {
      if (site.retailerAccountUrl) {
        await assertNoOtherRetailer(transaction, site.id);
      }
      const row = {
        ...site,
        retailerAccountUrl: site.retailerAccountUrl ?? null,
        products: JSON.stringify(site.products),
      };
      await transaction
        .insertInto('purchaseSites')
        .values(row)
        .onConflict(conflict => conflict.column('id').doUpdateSet(row))
        .execute();
      if (site.retailerAccountUrl) {
        continue;
      }
      await transaction
        .updateTable('purchaseSettings')
        .set({ autoReorder: false })
        .where('siteId', '=', site.id)
        .where('autoReorder', '=', true)
        .execute();
    }
  });
}

/** Also deletes the purchase settings that use the site. Returns false for an unknown id. */
export async function deletePurchaseSite(
  database: Database,
  siteId: string,
): Promise<boolean> {
  const { numDeletedRows } = await database
    .deleteFrom('purchaseSites')
    .where('id', '=', siteId)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0n;
}
