import * as z from 'zod';

import { type Venue, venueSchema } from '@domain/catalogue';
import {
  countOf,
  type Line,
  lineKey,
  lineSchema,
  MAX_LINE_QTY,
  MAX_ORDER_LINES,
} from '@domain/lines';

import { createStored } from './stored';

export const cartSchema = z.object({ venue: venueSchema.nullable(), lines: z.array(lineSchema) });

export const useCart = createStored('cart', cartSchema, { venue: null, lines: [] });

export function fillCart(venue: Venue | null, lines: Line[]): void {
  useCart.setState({ venue: lines.length > 0 ? venue : null, lines });
}

export function holdsOtherVenue(venueId: string): boolean {
  const { venue } = useCart.getState();
  return venue !== null && venue.id !== venueId;
}

/** Merges the line into the cart, starting afresh for another venue. Past a limit, nothing changes. */
export function addLine(venue: Venue, line: Line): 'added' | 'lineFull' | 'cartFull' {
  const lines = holdsOtherVenue(venue.id) ? [] : useCart.getState().lines;
  const key = lineKey(line);
  const twin = lines.find((other) => lineKey(other) === key);
  const merged = { ...line, qty: line.qty + (twin?.qty ?? 0) };
  if (merged.qty > MAX_LINE_QTY) return 'lineFull';
  if (!twin && lines.length >= MAX_ORDER_LINES) return 'cartFull';

  fillCart(
    venue,
    twin ? lines.map((other) => (other === twin ? merged : other)) : [...lines, line],
  );
  return 'added';
}

/** Zero removes the line. */
export function setLineQty(line: Line, qty: number): void {
  const { venue, lines } = useCart.getState();
  const key = lineKey(line);
  fillCart(
    venue,
    lines
      .map((other) =>
        lineKey(other) === key ? { ...other, qty: Math.min(qty, MAX_LINE_QTY) } : other,
      )
      .filter((other) => other.qty > 0),
  );
}

/** Returns the way to put the line back where it was, unless the cart has since changed venue. */
export function removeLine(line: Line): () => void {
  const before = useCart.getState();
  const isRemoved = (other: Line): boolean => lineKey(other) === lineKey(line);
  setLineQty(line, 0);

  return () => {
    if (!before.venue || holdsOtherVenue(before.venue.id)) return;
    const lines = useCart.getState().lines.filter((other) => !isRemoved(other));
    lines.splice(before.lines.findIndex(isRemoved), 0, ...before.lines.filter(isRemoved));
    fillCart(before.venue, lines);
  };
}

export const getLatestLine = (itemId: string): Line | undefined =>
  useCart.getState().lines.findLast((line) => line.itemId === itemId);

/** Takes one from the dish's latest line, for a menu row that counts all its lines together. */
export function takeOneAway(itemId: string): void {
  const line = getLatestLine(itemId);
  if (line) setLineQty(line, line.qty - 1);
}

export const useDishCount = (itemId: string): number =>
  useCart(({ lines }) => countOf(lines.filter((line) => line.itemId === itemId)));
