import * as z from 'zod';

import type { Refusal } from './refusal.ts';
import { typedText } from './text.ts';

const MAX_CODE_LENGTH = 40;

/** Codes are compared in capitals, without spaces. */
export const promoInputSchema = typedText(MAX_CODE_LENGTH).overwrite((code) =>
  code.replace(/\s/g, '').toUpperCase(),
);

export const promoCodeSchema = z.object({
  code: z.string(),
  percent: z.number(),
  firstOrderOnly: z.boolean(),
  validUntil: z.string().nullable(),
  active: z.boolean(),
});
export type PromoCode = z.infer<typeof promoCodeSchema>;

export interface FirstOrderState {
  firstOrderUsed: boolean;
  /** The number of the order under way that already carries a first-order code. */
  firstOrderCodeHeldBy: number | null;
}

export function promoRefusal(
  promo: PromoCode | null,
  { firstOrderUsed, firstOrderCodeHeldBy }: FirstOrderState,
  nowMs: number,
): Refusal | null {
  if (!promo?.active || (promo.validUntil && Date.parse(promo.validUntil) < nowMs)) {
    return { code: 'promo_invalid' };
  }
  if (!promo.firstOrderOnly) return null;
  if (firstOrderUsed) return { code: 'promo_first_order_only' };
  return firstOrderCodeHeldBy === null
    ? null
    : { code: 'promo_in_use', orderNumber: firstOrderCodeHeldBy };
}
