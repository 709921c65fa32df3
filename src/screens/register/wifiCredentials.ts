import { z } from 'zod';

// Limits of IEEE 802.11. Neither value is trimmed: spaces and letter case are part of both.
const MAX_SSID_BYTES = 32;
const MAX_PASSWORD_LENGTH = 64;

export const wifiCredentialsSchema = z.object({
  ssid: z
    .string()
    .min(1, 'Enter your Wi-Fi network’s name.')
    .refine(
      ssid => new TextEncoder().encode(ssid).length <= MAX_SSID_BYTES,
      'That’s too long for a Wi-Fi name.',
    ),
  password: z
    .string()
    .max(MAX_PASSWORD_LENGTH, 'That’s too long for a Wi-Fi password.'),
});

/** For an SSID that the appliance did not find. Names what a keyboard inserts unnoticed, if present. */
export function getSsidAdvice(ssid: string): string {
  if (ssid !== ssid.trim()) {
    return 'The name you typed starts or ends with a space. Remove it unless your network’s name has one.';
  }
  if (/[‘’“”]/.test(ssid)) {
    return 'Your keyboard typed a curly quote mark. If your network’s name has a straight one, hold the key to choose it.';
  }
  return 'Check the name. Capitals and spaces count.';
}
