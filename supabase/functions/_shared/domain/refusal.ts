import * as z from 'zod';

import { reviewedLineSchema } from './lines.ts';
import { orderStatusSchema } from './status.ts';

/** Why the server will not do what was asked. The app turns each code into words. */
export const refusalSchema = z.discriminatedUnion('code', [
  z.object({
    code: z.enum([
      'unauthorized',
      'method_not_allowed',
      'body_too_large',
      'order_not_found',
      'venue_not_found',
      'venue_paused',
      'outside_zone',
      'out_of_reach',
      'promo_invalid',
      'promo_first_order_only',
      'too_many_promo_attempts',
      'too_many_open_orders',
      'too_many_addresses',
      'too_many_favourites',
      'too_much_feedback',
      'order_open',
    ]),
  }),
  z.object({ code: z.literal('invalid_request'), field: z.string(), reason: z.string() }),
  z.object({ code: z.literal('venue_closed'), opensAt: z.string() }),
  z.object({ code: z.literal('below_minimum'), minOrder: z.number(), missing: z.number() }),
  z.object({ code: z.literal('promo_in_use'), orderNumber: z.number() }),
  z.object({ code: z.literal('too_many_points'), maxPoints: z.number() }),
  z.object({ code: z.literal('change_too_small'), total: z.number() }),
  z.object({ code: z.literal('not_cancellable'), status: orderStatusSchema }),
  z.object({
    code: z.enum(['lines_changed', 'total_changed']),
    lines: z.array(reviewedLineSchema),
    total: z.number(),
  }),
]);
export type Refusal = z.infer<typeof refusalSchema>;

export class Refused extends Error {
  readonly refusal: Refusal;

  constructor(refusal: Refusal) {
    super(refusal.code);
    this.refusal = refusal;
  }
}
