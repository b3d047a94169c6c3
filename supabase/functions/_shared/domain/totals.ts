import * as z from 'zod';

export const FREE_DELIVERY_FROM = 1500;
export const DELIVERY_FEE = 199;
export const POINTS_EARN_PERCENT = 4;
export const POINTS_CAP_PERCENT = 10;

export const amountsSchema = z.object({
  subtotal: z.number(),
  promoDiscount: z.number(),
  pointsUsed: z.number(),
  deliveryFee: z.number(),
  total: z.number(),
  /** Credited if the order is delivered. */
  pointsToEarn: z.number(),
});
export type Amounts = z.infer<typeof amountsSchema>;
export type Totals = Amounts & { pointsCap: number };

type Priced = { unitPrice: number; qty: number };

// Multiply first: 700 * 0.35 is 244.99… in floating point.
const percentOf = (amount: number, percent: number): number => Math.floor((amount * percent) / 100);

export const subtotalOf = (lines: readonly Priced[]): number =>
  lines.reduce((sum, line) => sum + line.unitPrice * line.qty, 0);

export const missingForFreeDelivery = (subtotal: number): number =>
  Math.max(0, FREE_DELIVERY_FROM - subtotal);

/** Takes `pointsUsed` as given: holding it to `pointsCap` and the balance is the caller's check. */
export function totalsOf(lines: readonly Priced[], promoPercent = 0, pointsUsed = 0): Totals {
  const subtotal = subtotalOf(lines);
  const promoDiscount = percentOf(subtotal, promoPercent);
  const paidForFood = subtotal - promoDiscount - pointsUsed;
  const deliveryFee = missingForFreeDelivery(subtotal) > 0 ? DELIVERY_FEE : 0;
  return {
    subtotal,
    promoDiscount,
    pointsCap: percentOf(subtotal - promoDiscount, POINTS_CAP_PERCENT),
    pointsUsed,
    deliveryFee,
    total: paidForFood + deliveryFee,
    pointsToEarn: percentOf(paidForFood, POINTS_EARN_PERCENT),
  };
}
