import * as z from 'zod';

import { MAX_RUBLES } from '@domain/lines';
import { PAYMENT_METHODS } from '@domain/order';
import { phoneSchema } from '@domain/phone';
import { promoInputSchema } from '@domain/promo';

const WHOLE_RUBLES = /^(\d+|\d{1,3}(?:[.,']\d{3})+)(?:[.,]00?)?(?:₽|р|руб\S*|r|rub\S*)?\.?$/i;

/** "2 000", "2,000" and "2000,00 ₽" all become "2000". Empty text stays empty. */
export const changeSchema = z
  .string()
  .overwrite((text) => text.replace(/\s/g, ''))
  .overwrite((text) => WHOLE_RUBLES.exec(text)?.[1]?.replace(/\D/g, '') ?? text)
  .refine((digits) => /^\d*$/.test(digits) && Number(digits) <= MAX_RUBLES, 'bad_amount');

export const choicesSchema = z.object({
  phone: phoneSchema,
  /** A code that has been typed and not yet applied. */
  promoText: promoInputSchema,
  requestedPoints: z.number(),
  paymentMethod: z.enum(PAYMENT_METHODS),
  changeFrom: changeSchema,
});
export type Choices = z.infer<typeof choicesSchema>;
