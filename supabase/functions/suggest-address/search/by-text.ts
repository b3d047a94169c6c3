import type { Alignment } from './align.ts';
import type { Gazetteer } from './gazetteer.ts';
import { housesFor, type Standing, standingOf } from './houses.ts';
import { interpret } from './interpret.ts';
import { entrySuggestion, houseSuggestion } from './suggestion.ts';
import type { City } from '../../_shared/domain/geo.ts';
import type { Suggestion, SuggestReply } from '../../_shared/domain/suggestions.ts';

const MAX_SUGGESTIONS = 8;

// These costs add to the judge's. A listed house settles a close call between streets, but never
// outweighs a name that was typed in full.
const HOUSE_COST: Record<Standing, number> = {
  listed: 0,
  numberListed: 3,
  plausible: 13,
  pastTheEnd: 17,
};
const HOUSE_AT_PLACE_COST = 30;
const OTHER_CITY_COST = { chosen: 22, typed: 60 };
// Beside a good fit, a much poorer one is only noise.
const MAX_COST_SPREAD = 29;

function houseCost({ entry, house }: Alignment): number {
  if (!house) return 0;
  return entry.kind === 'street' ? HOUSE_COST[standingOf(entry, house)] : HOUSE_AT_PLACE_COST;
}

function suggestionsFor({ entry, house }: Alignment): Suggestion[] {
  if (!house || entry.kind !== 'street') return [entrySuggestion(entry)];
  return housesFor(entry, house).map((found) => houseSuggestion(entry, found));
}

/** Gives every entry a line, and the spare lines to the further buildings of the best ones. */
function shareLines(groups: Suggestion[][]): Suggestion[] {
  let spare = MAX_SUGGESTIONS - groups.length;
  return groups.flatMap((group) => {
    const shown = group.slice(0, 1 + spare);
    spare -= shown.length - 1;
    return shown;
  });
}

/** Suggestions for typed text, best first. A city named in it outranks the chosen one. */
export function searchByText(
  gazetteer: Gazetteer,
  text: string,
  chosen?: City | null,
): SuggestReply {
  const { query, matches, otherTown } = interpret(gazetteer, text);
  const city = query.city ?? chosen;
  const cityCost = ({ entry }: Alignment): number =>
    city && entry.city !== city ? OTHER_CITY_COST[query.city ? 'typed' : 'chosen'] : 0;
  const bestCost = matches.reduce(
    (best, { cost, alignment }) => Math.min(best, cost + cityCost(alignment)),
    Infinity,
  );
  const groups = matches
    .filter(({ cost }) => cost <= bestCost + MAX_COST_SPREAD)
    .map(({ cost, alignment }) => ({
      alignment,
      cost: cost + cityCost(alignment) + houseCost(alignment),
    }))
    .sort((a, b) => a.cost - b.cost || a.alignment.entry.rank - b.alignment.entry.rank)
    .slice(0, MAX_SUGGESTIONS)
    .map(({ alignment }) => suggestionsFor(alignment));
  return {
    suggestions: shareLines(groups),
    outsideZone: otherTown,
    ...(query.apartment && { apartment: query.apartment }),
  };
}
