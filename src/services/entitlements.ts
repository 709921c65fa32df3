export type PaidFeature = 'download';

export const DOWNLOAD_PRODUCT_ID = 'spinwell.download';

export interface Entitlements {
  isUnlocked(feature: PaidFeature): Promise<boolean>;
  /** Rejects when the store refuses the purchase. */
  purchase(productId: string): Promise<void>;
  /** Re-reads earlier purchases; `isUnlocked` gives the outcome. */
  restore(): Promise<void>;
}

/** Nothing is for sale, so every feature is unlocked and no store is contacted. */
export function createEntitlements(): Entitlements {
  return {
    isUnlocked: async () => true,
    purchase: async productId => {
      throw new Error(`productId "${productId}" is not for sale`);
    },
    restore: async () => {},
  };
}
