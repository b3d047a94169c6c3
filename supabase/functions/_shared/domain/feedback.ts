import * as z from 'zod';

import { typedText } from './text.ts';

export const FEEDBACK_LENGTH = { min: 10, max: 2000 } as const;

export const feedbackRequestSchema = z.object({
  text: typedText(FEEDBACK_LENGTH.max, FEEDBACK_LENGTH.min),
  orderId: z.guid().nullish(),
});
export type FeedbackRequest = z.infer<typeof feedbackRequestSchema>;

export const feedbackSchema = z.object({
  id: z.string(),
  profileId: z.string(),
  orderId: z.string().nullable(),
  text: z.string(),
  createdAt: z.string(),
});
export type Feedback = z.infer<typeof feedbackSchema>;
