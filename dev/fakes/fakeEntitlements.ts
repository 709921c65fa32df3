import type { Entitlements } from '../../src/services/entitlements';

export interface FakeEntitlementsState {
  isLocked: boolean;
  refusesPurchase: boolean;
  hasEarlierPurchase: boolean;
}

export function createFakeEntitlements(
  overrides: Partial<FakeEntitlementsState> = {},
): Entitlements {
  const state = {
    isLocked: false,
    refusesPurchase: false,
    hasEarlierPurchase: false,
    ...overrides,
  };
  return {
    isUnlocked: async () => !state.isLocked,
    purchase: async productId => {
      if (state.refusesPurchase) {
        throw new Error(`Purchase of productId "${productId}" was refused`);
      }
      state.isLocked = false;
    },
    restore: async () => {
      if (state.hasEarlierPurchase) state.isLocked = false;
    },
  };
}
