import type { AuthError, Session, SupabaseClient } from '@supabase/supabase-js';

import { Failure, type FailureReason } from '../failure';
import { supabase } from './client';
import { withDeadline } from '../deadline';

export interface Customer {
  id: string;
  email: string;
}

const REASONS: Record<string, FailureReason> = {
  otp_expired: 'wrong_code',
  invalid_credentials: 'wrong_password',
  email_not_confirmed: 'wrong_password',
  weak_password: 'weak_password',
  same_password: 'same_password',
  email_address_invalid: 'bad_email',
};

function reasonOf({ code, status }: AuthError): FailureReason {
  if (status === 0) return 'unreachable';
  if (status === 429) return 'too_many_tries';
  if (status === undefined || status >= 500) return 'server';
  return REASONS[code ?? ''] ?? 'sign_in_refused';
}

async function callAuth(
  call: (auth: SupabaseClient['auth']) => Promise<{ error: AuthError | null }>,
): Promise<void> {
  const { error } = await withDeadline(supabase().then(({ auth }) => call(auth)));
  if (error) throw new Failure(reasonOf(error));
}

export const sendCode = (email: string): Promise<void> =>
  callAuth((auth) => auth.signInWithOtp({ email }));

export const signInWithCode = (email: string, token: string): Promise<void> =>
  callAuth((auth) => auth.verifyOtp({ email, token, type: 'email' }));

export const signInWithPassword = (email: string, password: string): Promise<void> =>
  callAuth((auth) => auth.signInWithPassword({ email, password }));

export const setPassword = (password: string): Promise<void> =>
  callAuth((auth) => auth.updateUser({ password }));

export { dropSession } from './client';

const customerOf = ({ user }: Session): Customer => ({ id: user.id, email: user.email ?? '' });

/** Reports each new token, and the session's end. A refresh that gets no answer is neither. */
export async function watchSession(
  onChange: (customer: Customer | null) => void,
): Promise<() => void> {
  const { auth } = await supabase();
  const { data } = auth.onAuthStateChange((event, session) => {
    if (session) onChange(customerOf(session));
    else if (event === 'SIGNED_OUT') onChange(null);
  });
  void auth.getSession().then((first) => !first.data.session && !first.error && onChange(null));
  return () => data.subscription.unsubscribe();
}

/** Phones must tell the SDK when they are in the foreground; in a browser it knows. */
export async function keepSessionFresh(foreground: boolean): Promise<void> {
  const { auth } = await supabase();
  await (foreground ? auth.startAutoRefresh() : auth.stopAutoRefresh());
}
