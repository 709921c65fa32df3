import { z } from 'zod';
import { REFUSAL_REASONS } from '../../gateways/retailerClient.ts';
import { tankSchema } from '../dosing/schemas.ts';

export const orderStatusSchema = z.enum(['pending', 'placed', 'failed']);

/** Only `unconfirmed` and `notConfigured` are not refusals by the retailer. */
export const orderFailureReasonSchema = z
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
    status: orderStatusSchema,
    failureReason: orderFailureReasonSchema.nullable(),
    retailerOrderId: z.string().nullable(),
    active: z
      .boolean()
      .describe(
        'True while this order prevents a new one for its tank. POST /orders returns an active order, and retries it if it failed.',
      ),
    createdAt: z.iso.datetime(),
    placedAt: z.iso.datetime().nullable(),
  })
  .meta({ id: 'Order' });
export type Order = z.infer<typeof orderSchema>;

export const orderRequestSchema = z
  .strictObject({ applianceId: z.uuid(), tank: tankSchema })
  .meta({ id: 'OrderRequest' });
