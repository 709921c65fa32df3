import type { Appliance } from '../api/generated';
import { useAppliances } from './appliances';

/** The nickname, or undefined if the account has no other appliance to confuse it with. */
export function getApplianceLabel(
  appliances: Appliance[] | undefined,
  applianceId: string,
): string | undefined {
  return appliances && appliances.length > 1
    ? appliances.find(({ id }) => id === applianceId)?.nickname
    : undefined;
}

export function useApplianceLabel(applianceId: string): string | undefined {
  return getApplianceLabel(useAppliances().data, applianceId);
}
