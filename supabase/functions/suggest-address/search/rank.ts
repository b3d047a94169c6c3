import type { Alignment } from './align.ts';
import { type Standing, standingOf } from './houses.ts';
import { SERIOUS_DOUBT } from './judge.ts';
import type { Match } from './matches.ts';
import type { City } from '../../_shared/domain/geo.ts';

/** The customer's city, and whether the text itself names it. */
type Preference = { city: City | null; typed: boolean };

// These costs add to the judge's. A listed house settles a close call between streets, but never
// outweighs a name that was typed in full.
const HOUSE_COST: Record<Standing, number> = {
  listed: 0,
  numberListed: 3,
  plausible: 13,
  pastTheEnd: 17,
};
const HOUSE_AT_PLACE_COST = 45;
const OTHER_CITY_COST = { chosen: 22, typed: 60 };
// Beside a good fit, a much poorer one is only noise.
const MAX_COST_SPREAD = 25;
// The other city is offered for a slip, but not for a slip and more, or for another type of street.
const MAX_CORRECTED_COST_ELSEWHERE = 29;

function houseCost({ entry, house }: Alignment): number {
  if (!house) return 0;
  return entry.kind === 'street' ? HOUSE_COST[standingOf(entry, house)] : HOUSE_AT_PLACE_COST;
}

/** Whether a station or district is standing in for the street of a typed house. */
const standsIn = ({ alignment }: Match): boolean =>
  alignment.house !== null && alignment.entry.kind !== 'street';

/** Drops the matches that would only be noise, or would hide that the street is not listed. */
function worthShowing(matches: Match[], { city, typed }: Preference): Match[] {
  const isLocal = ({ alignment }: Match): boolean => !city || alignment.entry.city === city;
  const credible = matches.filter((match) => {
    if (match.doubt < SERIOUS_DOUBT) return true;
    if (standsIn(match)) return false;
    return isLocal(match) || (!typed && match.cost <= MAX_CORRECTED_COST_ELSEWHERE);
  });
  const direct = credible.filter((match) => !standsIn(match));
  const best = direct.find(isLocal) ?? direct[0];
  if (!best) return credible;
  return credible.filter((match) =>
    standsIn(match) ? match.doubt < best.doubt : match.cost <= best.cost + MAX_COST_SPREAD,
  );
}

/** Orders the matches by their fit, their house and their city. */
export function rank(matches: Match[], preference: Preference): Alignment[] {
  const { city, typed } = preference;
  const elsewhere = OTHER_CITY_COST[typed ? 'typed' : 'chosen'];
  return worthShowing(matches, preference)
    .map(({ cost, alignment }) => ({
      alignment,
      cost: cost + houseCost(alignment) + (city && alignment.entry.city !== city ? elsewhere : 0),
    }))
    .sort((a, b) => a.cost - b.cost || a.alignment.entry.rank - b.alignment.entry.rank)
    .map(({ alignment }) => alignment);
}
