import { z } from 'zod';

// Limits of IEEE 802.11. Neither value is trimmed: spaces and letter case are part of both.
const MAX_SSID_BYTES = 32;
const MAX_PASSWORD_LENGTH = 64;

export const wifiCredentialsSchema = z.object({
  ssid: z
    .string()
    .min(1, 'Enter your Wi-Fi network’s name')
    .refine(
      ssid => new TextEncoder().encode(ssid).length <= MAX_SSID_BYTES,
      'That’s too long for a Wi-Fi name',
    ),
  password: z
    .string()
    .max(MAX_PASSWORD_LENGTH, 'That’s too long for a Wi-Fi password'),
});
