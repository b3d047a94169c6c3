import * as z from 'zod';

import type { Customer } from '@/lib/api/auth';

import { createStored } from './stored';

/** Who is signed in. Kept apart from the tokens, so that it is known at once and offline. */
export const useSession = createStored(
  'session',
  z.object({ customer: z.object({ id: z.string(), email: z.string() }).nullable() }),
  { customer: null },
);

export const useCustomer = (): Customer | null => useSession((session) => session.customer);

export const isSignedIn = (): boolean => useSession.getState().customer !== null;
