import { groupBy } from '@/supabase/functions/suggest-address/group';

export type Skip = { where: string; reason: string };

const EXAMPLES = 3;

export const count = (amount: number, noun: string): string =>
  `${amount.toLocaleString('en')} ${noun}${amount === 1 ? '' : 's'}`;

/** A line for each reason, with the first few places to look. */
export function describeSkips(skips: Skip[]): string[] {
  return [...groupBy(skips, ({ reason }) => [reason])].map(([reason, group]) => {
    const examples = group.slice(0, EXAMPLES).map(({ where }) => where);
    const more = group.length > EXAMPLES ? '; …' : '';
    return `Skipped ${group.length.toLocaleString('en')} (${reason}): ${examples.join('; ')}${more}`;
  });
}
