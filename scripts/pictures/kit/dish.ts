import type { Art } from './svg';

/** A drawing, and the colour of the glow that it stands on. */
export type Dish = { glow: string; art: Art };
export type Family = Record<string, Dish>;

export const GLOWS = {
  red: '#7E2226',
  berry: '#74244A',
  ember: '#80391A',
  amber: '#7C5618',
  cocoa: '#644028',
  green: '#35632A',
  teal: '#1C5A60',
  blue: '#254A7C',
  violet: '#503476',
} as const;

export type Glow = keyof typeof GLOWS;

export const dish = (glow: Glow, ...layers: Art[]): Dish => ({ glow: GLOWS[glow], art: layers });
