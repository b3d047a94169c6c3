import { inEnglish } from '@/lib/i18n';
import { placeName } from '@/lib/placeName';
import { colors } from '@/lib/theme';

import { ENGLISH_NAMES } from './englishNames';
import { extentOf, type Feature, isThroughRoad } from './features';
import type { FeatureKind } from './mapFile';

export interface Lettering {
  kind: FeatureKind;
  color: string;
  font: string;
  zooms?: [from: number, to?: number];
  only?: (feature: Feature, zoom: number) => boolean;
}

const FAMILY = '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Arial, sans-serif';
const PLAIN = { color: colors.muted, font: `12px ${FAMILY}` };
const STRONG = { color: colors.muted, font: `600 12px ${FAMILY}` };
const WATER = { color: colors.sky, font: `italic 12px ${FAMILY}` };

const isLarge = (area: Feature): boolean => extentOf(area) > 70;
const isFamous = (street: Feature): boolean => street.rank < 40;

/** In the order in which they get room. */
export const LETTERINGS: Lettering[] = [
  { kind: 'city', color: colors.text, font: `700 14px ${FAMILY}`, zooms: [0, 9] },
  {
    kind: 'landmark',
    ...PLAIN,
    color: colors.goldLight,
    zooms: [13],
    only: (area) => extentOf(area) > 45,
  },
  { kind: 'highway', ...STRONG, zooms: [9, 13] },
  { kind: 'water', ...WATER, only: isLarge },
  { kind: 'street', ...PLAIN, zooms: [12, 12], only: (street) => extentOf(street) > 220 },
  { kind: 'district', ...STRONG, zooms: [10, 12] },
  { kind: 'street', ...PLAIN, zooms: [14], only: isFamous },
  { kind: 'metro', ...STRONG, zooms: [13] },
  { kind: 'river', ...WATER, only: (river) => river.width > 4 },
  { kind: 'park', ...WATER, color: colors.success, only: isLarge },
  { kind: 'street', ...PLAIN, zooms: [12, 12], only: isFamous },
  { kind: 'street', ...PLAIN, zooms: [13, 13], only: isThroughRoad },
  { kind: 'street', ...PLAIN, zooms: [14], only: (street) => !isFamous(street) },
  { kind: 'avenue', ...PLAIN, zooms: [14] },
  { kind: 'highway', ...STRONG, zooms: [14] },
  { kind: 'district', ...STRONG, zooms: [13, 13] },
  { kind: 'street', ...PLAIN, zooms: [13, 13], only: (street) => extentOf(street) > 90 },
];

const SHORT_FORMS: Record<string, string> = {
  улица: 'ул.',
  переулок: 'пер.',
  проспект: 'пр.',
  набережная: 'наб.',
  площадь: 'пл.',
  Большая: 'Б.',
  Малая: 'М.',
  район: '',
};

/** A name as the map prints it, in the customer's alphabet. */
export function caption(kind: FeatureKind, name: string): string {
  if (kind === 'street' || kind === 'district') {
    return placeName(name.replace(/[а-яё]+/gi, (word) => SHORT_FORMS[word] ?? word).trim());
  }
  // A station named after a sight is still spelt as on the metro's signs.
  return (inEnglish() && kind !== 'metro' && ENGLISH_NAMES[name]) || placeName(name);
}

/** Breaks a long name at the space nearest its middle. */
export function wrap(text: string): string[] {
  const offMiddle = (index: number) => Math.abs(index - text.length / 2);
  const [space] = [...text.matchAll(/ /g)].sort((a, b) => offMiddle(a.index) - offMiddle(b.index));
  return space && text.length > 13
    ? [text.slice(0, space.index), text.slice(space.index + 1)]
    : [text];
}
