import { readFile } from 'node:fs/promises';
import * as z from 'zod';

import { localSupabase, supabaseStatus } from './localSupabase';
import { repeat, until } from './until';

interface SentCode {
  email: string;
  code: string;
}

export const codesInLog = (log: string): SentCode[] =>
  [...log.matchAll(/^To: (\S+)\nSubject: .*\n\n.*?\b(\d{6})\b/gm)].map(
    ([, email = '', code = '']) => ({ email, code }),
  );

const inboxSchema = z.object({
  messages: z.array(
    z.object({ To: z.array(z.object({ Address: z.string() })), Snippet: z.string() }),
  ),
});

export const codesInInbox = (inbox: unknown): SentCode[] =>
  inboxSchema
    .parse(inbox)
    .messages.flatMap(({ To: [to], Snippet }) => {
      const code = /\b\d{6}\b/.exec(Snippet)?.[0];
      return to && code ? [{ email: to.Address, code }] : [];
    })
    .reverse();

let logPath: string | undefined;

/** Oldest first. The official CLI catches mail in Mailpit, and the emulator writes it to a log. */
async function sentCodes(): Promise<SentCode[]> {
  const { mailpitUrl } = localSupabase();
  if (mailpitUrl) {
    return codesInInbox(await (await fetch(`${mailpitUrl}/api/v1/messages?limit=500`)).json());
  }
  logPath ??= /^Log.*?: (.+)$/m.exec(supabaseStatus())?.[1];
  if (!logPath) throw new Error('`supabase status` names neither Mailpit nor a mail log.');
  return codesInLog(await readFile(logPath, 'utf8'));
}

export const lastCode = async (email: string): Promise<string | undefined> =>
  (await sentCodes()).findLast((sent) => sent.email === email.toLowerCase())?.code;

/** The newest code sent to an address. After a resend, pass the code that it replaces. */
export const waitForCode = (email: string, replaced?: string): Promise<string> =>
  until(`a sign-in code for ${email}`, async () => {
    const code = await lastCode(email);
    return code !== replaced && code;
  });

/** Prints each sign-in code sent from now on. */
export async function printCodes(signal: AbortSignal): Promise<void> {
  const notices = async (): Promise<string[]> =>
    (await sentCodes()).map(({ email, code }) => `Sign-in code for ${email}: ${code}`);
  const printed = new Set(await notices());

  const printNew = async (): Promise<void> => {
    for (const notice of await notices()) {
      if (!printed.has(notice)) console.log(notice);
      printed.add(notice);
    }
  };
  await repeat(printNew, 500, signal);
}
