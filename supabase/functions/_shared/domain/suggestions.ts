import * as z from 'zod';

import { citySchema, pointSchema } from './geo.ts';
import { typedText } from './text.ts';

export const MAX_ADDRESS_QUERY_LENGTH = 300;

/** A listed house this close to the pin is taken to be the customer's. */
export const PIN_SNAP_M = 75;

export const suggestRequestSchema = z.union([
  z.object({ query: typedText(MAX_ADDRESS_QUERY_LENGTH), city: citySchema.nullish() }),
  z.object({ point: pointSchema }),
]);
export type SuggestRequest = z.infer<typeof suggestRequestSchema>;

const suggestionSchema = pointSchema.extend({
  kind: z.enum(['house', 'street', 'metro', 'district']),
  city: citySchema,
  /** The street as the list spells it, or the station's or district's name. */
  street: z.string(),
  house: z.string().nullable(),
  /** Set where two streets of one city share a name. */
  district: z.string().nullable(),
  /** Whether the point is the listed position of this very house. */
  exact: z.boolean(),
});
export type Suggestion = z.infer<typeof suggestionSchema>;

export const suggestReplySchema = z.object({
  suggestions: z.array(suggestionSchema),
  outsideZone: z.boolean(),
  /** The flat named in a pasted address. */
  apartment: z.string().optional(),
});
export type SuggestReply = z.infer<typeof suggestReplySchema>;
