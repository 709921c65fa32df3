import type { NetworkInterfaceInfo } from 'node:os';

import { SetupError } from './devSettings.ts';

// Home routers use the first range most; container bridges and VPNs use the others.
const PRIVATE_RANGES = [/^192\.168\./, /^10\./, /^172\.(1[6-9]|2\d|3[01])\./];

type Interfaces = NodeJS.Dict<Pick<NetworkInterfaceInfo, 'address'>[]>;

/** Picks the address at which a phone on the same Wi-Fi most likely reaches this computer. */
export function selectLanAddress(interfaces: Interfaces): string {
  const addresses = Object.values(interfaces).flatMap(entries =>
    (entries ?? []).map(entry => entry.address),
  );
  const [address] = PRIVATE_RANGES.flatMap(range =>
    addresses.filter(candidate => range.test(candidate)),
  );
  if (!address) {
    throw new SetupError(
      "This computer has no private IPv4 address. Join the phone's Wi-Fi, or set LAN_ADDRESS.",
    );
  }
  return address;
}
