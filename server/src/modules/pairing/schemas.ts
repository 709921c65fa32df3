import { z } from 'zod';
import { instantSchema } from '../../schemas.ts';

export const createdPairingSchema = z
  .object({
    id: z.uuid(),
    token: z.string().describe('Single use; the phone passes it to the device'),
    expiresAt: instantSchema,
  })
  .meta({ id: 'CreatedPairing' });

export const pairingSchema = z
  .object({
    id: z.uuid(),
    status: z
      .enum([
        'waiting',
        'connected',
        'reconnected',
        'otherHousehold',
        'expired',
      ])
      .describe(
        "reconnected: the device is already an appliance of the user's household",
      ),
    modelCode: z.string().nullable(),
    applianceId: z.uuid().nullable(),
  })
  .meta({ id: 'Pairing' });

export type Pairing = z.infer<typeof pairingSchema>;
