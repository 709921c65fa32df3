import type { DevSettings } from '../scripts/devSettings.ts';
import { SIMULATED_WIFI } from '../simulator/wifi.ts';
import { TEST_LOGINS } from './testLogins.ts';

export function formatSummary({
  publicUrls,
  lanAddress,
  ports,
}: DevSettings): string {
  const { owner, sharedUser, emptyAccount } = TEST_LOGINS;
  const phoneText = lanAddress
    ? `exp://${lanAddress}:${ports.expo}`
    : 'run "npm run dev -- --lan"';
  return `
Spinwell is ready. Ctrl-C stops it.

  App          ${publicUrls.app}
  Phone        ${phoneText}
  Simulator    ${publicUrls.simulator}
  API          ${publicUrls.api}

  Sign in      ${owner.email} (owns a washer)
               ${sharedUser.email} (shares it)
               ${emptyAccount.email} (has none)
  Password     ${owner.password}
  Wi-Fi        "${SIMULATED_WIFI.ssid}", password ${SIMULATED_WIFI.password}
`;
}
