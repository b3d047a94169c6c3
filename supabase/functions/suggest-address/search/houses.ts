import type { Point } from '../../_shared/domain/geo.ts';
import { type ListedStreet, type PackedHouse, pointBetween, unpackHouse } from '../list.ts';
import { houseLabel, type HouseNumber, type HousePart, parseHouse } from '../text/house-number.ts';

export type House = Point & { label: string; number: number; exact: boolean };

/** What the list knows of a typed house: itself, others of its number, or only its neighbours. */
export type Standing = 'listed' | 'numberListed' | 'plausible' | 'pastTheEnd';

const unpacked = new WeakMap<ListedStreet, House[]>();

export const leadingNumber = (label: string): number => Number(/\d+/.exec(label)?.[0]);

/** A street's houses and anchors, in the order of their numbers. */
export function housesOf(street: ListedStreet): House[] {
  const unpack = (house: PackedHouse, exact: boolean): House => {
    const { label, lat, lng } = unpackHouse(house, street);
    return { label, number: leadingNumber(label), lat, lng, exact };
  };
  const houses =
    unpacked.get(street) ??
    [
      ...street.houses.map((house) => unpack(house, true)),
      ...street.anchors.map((anchor) => unpack(anchor, false)),
    ].sort((a, b) => a.number - b.number);
  unpacked.set(street, houses);
  return houses;
}

const isLetter = ({ joint }: HousePart): boolean => joint === '' || joint === ' лит';

function samePart(typed: HousePart, listed: HousePart): boolean {
  // "30-2" and "30/2" are also how people write block or structure 2.
  const vague = typed.joint === '/' || typed.joint === '-';
  const sameJoint = typed.joint === listed.joint || (isLetter(typed) && isLetter(listed));
  return typed.value === listed.value && (vague || sameJoint);
}

/** How many details a listed house adds to the typed one, or null if it is another building. */
function addedDetails(typed: HouseNumber, label: string): number | null {
  const listed = parseHouse(label);
  if (!listed) return null;
  if (houseLabel(listed) === houseLabel(typed)) return 0;
  const added = [...listed.parts];
  for (const part of typed.parts) {
    const at = added.findIndex((other) => samePart(part, other));
    // In St. Petersburg литера А is the main building, so lists often leave it out.
    const implied = part.joint === ' лит' && part.value === 'А' && !added.some(isLetter);
    if (at >= 0) added.splice(at, 1);
    else if (!implied) return null;
  }
  return added.some(({ joint }) => joint === '') ? null : added.length + 1;
}

function withNumber(street: ListedStreet, typed: HouseNumber): Record<'same' | 'others', House[]> {
  const rated = housesOf(street)
    .filter(({ number }) => number === typed.number)
    .map((house) => ({ house, added: addedDetails(typed, house.label) }))
    .sort((a, b) => (a.added ?? 0) - (b.added ?? 0));
  return {
    same: rated.filter(({ added }) => added !== null).map(({ house }) => house),
    others: rated.filter(({ added }) => added === null).map(({ house }) => house),
  };
}

function between(houses: House[], number: number): Point | undefined {
  const below = houses.findLast((house) => house.number <= number);
  const above = houses.find((house) => house.number >= number);
  if (!below || !above) return undefined;
  if (above.number === number) return above;
  return pointBetween(below, above, (number - below.number) / (above.number - below.number));
}

/** Where an unlisted number should be. The two sides of a street often run out of step. */
function estimatePoint(street: ListedStreet, number: number): Point {
  const houses = housesOf(street);
  const side = houses.filter((house) => house.number % 2 === number % 2);
  const nearestEnd = houses.find((house) => house.number > number) ?? houses.at(-1);
  return between(side, number) ?? between(houses, number) ?? nearestEnd ?? street;
}

export function standingOf(street: ListedStreet, typed: HouseNumber): Standing {
  if (street.houses.length === 0) return 'plausible';
  const { same, others } = withNumber(street, typed);
  if (same.length > 0) return 'listed';
  if (others.length > 0) return 'numberListed';
  return housesOf(street).some(({ number }) => number > typed.number) ? 'plausible' : 'pastTheEnd';
}

/** The houses to offer for a typed one, best first. All of them have its number. */
export function housesFor(street: ListedStreet, typed: HouseNumber): House[] {
  const { same, others } = withNumber(street, typed);
  if (same.length > 0) return [...same, ...others];
  const { lat, lng } = estimatePoint(street, typed.number);
  return [{ label: houseLabel(typed), number: typed.number, lat, lng, exact: false }, ...others];
}
