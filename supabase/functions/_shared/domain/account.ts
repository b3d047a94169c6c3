import * as z from 'zod';

import { phoneSchema } from './phone.ts';
import { typedText } from './text.ts';

export const profileSchema = z.object({
  id: z.string(),
  displayName: z.string().nullable(),
  phone: z.string().nullable(),
  pointsBalance: z.number(),
  firstOrderUsed: z.boolean(),
  firstOrderCodeHeldBy: z.number().nullable(),
});
export type Profile = z.infer<typeof profileSchema>;

export const contactSchema = z.object({ displayName: typedText(60), phone: phoneSchema });
export type Contact = z.infer<typeof contactSchema>;

export const pointsEntrySchema = z.object({
  id: z.string(),
  /** Later entries have greater numbers. */
  number: z.number(),
  orderId: z.string(),
  venueName: z.string(),
  venueNameEn: z.string().nullable(),
  delta: z.number(),
  kind: z.enum(['earn', 'spend', 'refund']),
  createdAt: z.string(),
});
export type PointsEntry = z.infer<typeof pointsEntrySchema>;
