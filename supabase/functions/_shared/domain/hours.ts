import type { Venue } from './catalogue.ts';

const MINUTES_A_DAY = 24 * 60;

/** Both cities keep UTC+3 all year. */
export const MOSCOW_OFFSET_MS = 3 * 60 * 60 * 1000;

export type Opening =
  | { state: 'always' }
  | { state: 'open'; closesAt: string }
  | { state: 'closed'; opensAt: string }
  | { state: 'paused' };

type Hours = Pick<Venue, 'isOpen' | 'openFrom' | 'openTo'>;

const minuteOf = (time: string): number => Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));

const minutesBetween = (from: number, to: number): number =>
  (to - from + MINUTES_A_DAY) % MINUTES_A_DAY;

/** Open within `[openFrom, openTo)` in Moscow time. Equal times mean round the clock. */
export function openingAt({ isOpen, openFrom, openTo }: Hours, nowMs: number): Opening {
  if (!isOpen) return { state: 'paused' };
  const shift = minutesBetween(minuteOf(openFrom), minuteOf(openTo));
  if (shift === 0) return { state: 'always' };

  const now = Math.floor((nowMs + MOSCOW_OFFSET_MS) / 60_000) % MINUTES_A_DAY;
  return minutesBetween(minuteOf(openFrom), now) < shift
    ? { state: 'open', closesAt: openTo.slice(0, 5) }
    : { state: 'closed', opensAt: openFrom.slice(0, 5) };
}

export const takesOrders = ({ state }: Opening): boolean => state === 'open' || state === 'always';
