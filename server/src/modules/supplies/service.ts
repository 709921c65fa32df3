import type { Database } from '../../db/database.ts';
import { runTransaction } from '../../db/transaction.ts';
import { ApiError } from '../../errors.ts';
import { publishUserChange } from '../events/messages.ts';
import {
  deletePurchaseSetting,
  listPurchaseSettings,
  savePurchaseSetting,
} from './purchaseSettingRepository.ts';
import { lockPurchaseSite } from './purchaseSiteRepository.ts';
import type { PurchaseSetting, PurchaseSettingRequest } from './schemas.ts';
import type { TankKey } from './tankRepository.ts';

/** Returns the settings of all tanks. */
export function updatePurchaseSetting(
  database: Database,
  ownerId: string,
  key: TankKey,
  request: PurchaseSettingRequest,
): Promise<PurchaseSetting[]> {
  const { siteId, autoReorder } = request;
  return runTransaction(database, async transaction => {
    const site = await lockPurchaseSite(transaction, siteId);
    if (!site) {
      throw new ApiError(
        'unknownPurchaseSite',
        `siteId "${siteId}" is not a purchase site`,
      );
    }
    if (autoReorder && site.retailerAccountUrl === null) {
      throw new ApiError(
        'autoReorderUnavailable',
        `autoReorder requires the auto-reorder retailer; siteId is "${siteId}"`,
      );
    }
    await savePurchaseSetting(transaction, key, request);
    await publishUserChange(
      transaction,
      ownerId,
      'purchaseSettings',
      key.applianceId,
    );
    return listPurchaseSettings(transaction, key.applianceId);
  });
}

export async function removePurchaseSetting(
  database: Database,
  ownerId: string,
  key: TankKey,
): Promise<void> {
  await deletePurchaseSetting(database, key);
  await publishUserChange(
    database,
    ownerId,
    'purchaseSettings',
    key.applianceId,
  );
}
