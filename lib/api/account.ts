import * as z from 'zod';

import {
  type Contact,
  type PointsEntry,
  pointsEntrySchema,
  type Profile,
  profileSchema,
} from '@domain/account';
import { type Feedback, type FeedbackRequest, feedbackSchema } from '@domain/feedback';

import { callFunction, callSql } from './call';

export const fetchProfile = (): Promise<Profile> =>
  callSql('customer', 'my_profile', {}, profileSchema);

export const saveContact = ({ displayName, phone }: Contact): Promise<Profile> =>
  callSql('customer', 'save_contact', { display_name: displayName, phone }, profileSchema);

export const fetchPointsHistory = (
  beforeNumber: number | null,
  take: number,
): Promise<PointsEntry[]> =>
  callSql(
    'customer',
    'points_history',
    { before_number: beforeNumber, take },
    pointsEntrySchema.array(),
  );

export const sendFeedback = (request: FeedbackRequest): Promise<Feedback> =>
  callFunction('customer', 'send-feedback', request, feedbackSchema);

export const deleteAccount = (): Promise<unknown> =>
  callFunction('customer', 'delete-account', {}, z.unknown());
