import type { Glow } from '../kit';

/** A glow, then the picture keys of the left, middle and right dishes. */
export type Cover = readonly [glow: Glow, left: string, middle: string, right: string];

export const brandCovers: Record<string, Cover> = {};

/** The middle dish also stands for the cuisine on its chip. */
export const cuisineCovers: Record<string, Cover> = {
  russian: ['red', 'ukha', 'borscht', 'shchi'],
  pizza: ['ember', 'calzone', 'pizza-pepperoni', 'bruschetta'],
};
