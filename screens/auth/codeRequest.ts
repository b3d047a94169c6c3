import { sendCode, signInWithCode } from '@/lib/api/auth';

/** Supabase sends one code a minute to an address, and answers 429 in between. */
const RESEND_INTERVAL_SECONDS = 60;

/** Outlives the sign-in screen, so that an unused code can still be entered after Back. */
const sentAtByEmail = new Map<string, number>();

export function getSecondsUntilResend(email: string, nowMs: number): number {
  const sentAtMs = sentAtByEmail.get(email);
  if (sentAtMs === undefined) return 0;
  const elapsedSeconds = Math.max(0, Math.floor((nowMs - sentAtMs) / 1000));
  return Math.max(0, RESEND_INTERVAL_SECONDS - elapsedSeconds);
}

/** Sends a code, unless an unused one was sent within the resend interval. */
export async function requestCode(email: string): Promise<void> {
  if (getSecondsUntilResend(email, Date.now()) > 0) return;
  await sendCode(email);
  sentAtByEmail.set(email, Date.now());
}

export async function submitCode(email: string, code: string): Promise<void> {
  await signInWithCode(email, code);
  sentAtByEmail.delete(email);
}
