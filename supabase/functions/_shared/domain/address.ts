import * as z from 'zod';

import { citySchema, pointSchema } from './geo.ts';
import { typedText } from './text.ts';

export const ADDRESS_LABELS = ['home', 'work', 'other'] as const;

export const addressDetailsSchema = z.object({
  apartment: typedText(20),
  entrance: typedText(20),
  floor: typedText(20),
  comment: typedText(300),
});
const details = addressDetailsSchema.shape;

/** What the courier needs. The server works out the city from the point. */
export const deliveryAddressSchema = pointSchema.extend({
  line: typedText(200, 1),
  apartment: details.apartment.nullish(),
  entrance: details.entrance.nullish(),
  floor: details.floor.nullish(),
  comment: details.comment.nullish(),
  /** False when the point is an estimate that the customer has not moved to the door. */
  exact: z.boolean().default(false),
});
export type DeliveryAddress = z.infer<typeof deliveryAddressSchema>;

export const addressSchema = deliveryAddressSchema.extend({
  id: z.guid(),
  city: citySchema,
  label: z.enum(ADDRESS_LABELS),
  isDefault: z.boolean(),
});
export type Address = z.infer<typeof addressSchema>;

/** The account's addresses, and the id under which each one sent is now kept. */
export const addressBookSchema = z.object({
  addresses: z.array(addressSchema),
  keptAs: z.record(z.string(), z.string()),
});
export type AddressBook = z.infer<typeof addressBookSchema>;
