import * as z from 'zod';

import { PAYMENT_METHODS } from '@domain/order';
import { promoCodeSchema } from '@domain/promo';

import { createStored } from './stored';

/** Unvalidated, so that half-typed input is restored too. */
const editedFieldsSchema = z
  .object({
    phone: z.string(),
    promoText: z.string(),
    requestedPoints: z.int().nonnegative(),
    paymentMethod: z.enum(PAYMENT_METHODS),
    changeFrom: z.string(),
  })
  .partial();

/** The applied promo code and the edited checkout fields, kept until the order is placed. */
export const useCheckoutInput = createStored(
  'checkout',
  z.object({ promo: promoCodeSchema.nullable(), editedFields: editedFieldsSchema }),
  { promo: null, editedFields: {} },
);

export function saveCheckoutField(name: string, value: unknown): void {
  useCheckoutInput.setState(({ editedFields }) => ({
    editedFields: { ...editedFields, [name]: value },
  }));
}
