import type { Session, SupabaseClient } from '@supabase/supabase-js';

import { guestClient } from './clients';
import { lastCode, waitForCode } from './mail';

export interface Customer {
  id: string;
  email: string;
  /** Signed in as this customer. */
  client: SupabaseClient;
  session: Session;
}

/** Signs in as the app does, with an e-mailed code. The first time, that creates the account. */
export async function signInByCode(email: string): Promise<Customer> {
  const client = guestClient();
  const replaced = await lastCode(email);
  const sent = await client.auth.signInWithOtp({ email });
  if (sent.error) throw sent.error;

  const token = await waitForCode(email, replaced);
  const { data, error } = await client.auth.verifyOtp({ email, token, type: 'email' });
  if (!data.session) throw error;
  return { id: data.session.user.id, email, client, session: data.session };
}

export async function setPassword({ client }: Customer, password: string): Promise<void> {
  const { error } = await client.auth.updateUser({ password });
  if (error && error.code !== 'same_password') throw error;
}
