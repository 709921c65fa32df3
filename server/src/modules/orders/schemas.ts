import { z } from 'zod';
import { REFUSAL_REASONS } from '../../gateways/retailerClient.ts';
import { instantSchema } from '../../schemas.ts';
import { tankSchema } from '../status/schemas.ts';

/** Only `unconfirmed` and `notConfigured` are not refusals by the retailer. */
const orderFailureReasonSchema = z
  .enum([...REFUSAL_REASONS, 'unconfirmed', 'notConfigured'])
  .meta({ id: 'OrderFailureReason' });
export type OrderFailureReason = z.infer<typeof orderFailureReasonSchema>;

export const orderSchema = z
  .object({
    id: z.uuid(),
    applianceId: z.uuid(),
    tank: tankSchema,
    siteId: z.string(),
    siteName: z.string(),
    productRef: z.string(),
    productName: z.string().nullable(),
    automatic: z.boolean(),
    status: z.enum(['pending', 'placed', 'failed']),
    failureReason: orderFailureReasonSchema.nullable(),
    retailerOrderId: z.string().nullable(),
    tankRefilled: z
      .boolean()
      .describe('Whether the level has returned to ok since this order'),
    active: z
      .boolean()
      .describe(
        'True while this order prevents a new one for its tank. POST /orders returns an active order, and retries it if it failed.',
      ),
    createdAt: instantSchema,
    placedAt: instantSchema.nullable(),
  })
  .meta({ id: 'Order' });
export type Order = z.infer<typeof orderSchema>;

export const orderRequestSchema = z
  .strictObject({ applianceId: z.uuid(), tank: tankSchema })
  .meta({ id: 'OrderRequest' });
