import * as z from 'zod';

import { deliveryAddressSchema } from './address.ts';
import { citySchema, pointSchema } from './geo.ts';
import { askedLineSchema, lineKey, lineSchema, MAX_ORDER_LINES, rublesSchema } from './lines.ts';
import { phoneSchema } from './phone.ts';
import { promoInputSchema } from './promo.ts';
import { orderStatusSchema } from './status.ts';
import { typedText } from './text.ts';
import { amountsSchema } from './totals.ts';

export const PAYMENT_METHODS = ['cash', 'card_on_delivery'] as const;

export const orderDraftSchema = z.object({
  venueId: z.guid(),
  address: deliveryAddressSchema,
  lines: z
    .array(askedLineSchema)
    .min(1)
    .max(MAX_ORDER_LINES)
    // Splitting a line in two would get round its limit.
    .refine((lines) => new Set(lines.map(lineKey)).size === lines.length, 'repeated_line'),
  promoCode: promoInputSchema.nullish(),
  pointsUsed: rublesSchema.default(0),
  paymentMethod: z.enum(PAYMENT_METHODS),
  changeFrom: rublesSchema.nullish(),
  phone: phoneSchema.nullish(),
});
export type OrderDraft = z.infer<typeof orderDraftSchema>;

export const placementSchema = orderDraftSchema.extend({
  idempotencyKey: typedText(100, 1),
  expectedTotal: rublesSchema,
});
export type Placement = z.infer<typeof placementSchema>;

export const orderRefSchema = z.object({ orderId: z.guid() });

const progressSchema = z.object({
  status: orderStatusSchema,
  statusHistory: z.array(z.object({ status: orderStatusSchema, at: z.string() })),
  etaAt: z.string(),
});

export const trackingSchema = progressSchema.extend({
  courier: pointSchema.extend({ at: z.string() }).nullable(),
});
export type Tracking = z.infer<typeof trackingSchema>;

export const orderSchema = z.object({
  id: z.string(),
  /** Short enough to quote on the phone. Later orders have greater numbers. */
  number: z.number(),
  profileId: z.string(),
  venueId: z.string(),
  venueName: z.string(),
  venueNameEn: z.string().nullable(),
  addressSnapshot: deliveryAddressSchema.extend({ city: citySchema }),
  phone: z.string().nullable(),
  lines: z.array(lineSchema),
  promoCode: z.string().nullable(),
  paymentMethod: z.enum(PAYMENT_METHODS),
  changeFrom: z.number().nullable(),
  createdAt: z.string(),
  ...amountsSchema.shape,
  ...progressSchema.shape,
});
export type Order = z.infer<typeof orderSchema>;
