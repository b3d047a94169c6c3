import type { Alignment } from './align.ts';
import type { Gazetteer } from './gazetteer.ts';
import { housesFor } from './houses.ts';
import { interpret } from './interpret.ts';
import { rank } from './rank.ts';
import { entrySuggestion, houseSuggestion } from './suggestion.ts';
import type { City } from '../../_shared/domain/geo.ts';
import type { Suggestion, SuggestReply } from '../../_shared/domain/suggestions.ts';

const MAX_SUGGESTIONS = 8;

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
  const preference = { city: query.city ?? chosen ?? null, typed: query.city !== null };
  const best = rank(matches, preference).slice(0, MAX_SUGGESTIONS);
  return {
    suggestions: shareLines(best.map(suggestionsFor)),
    outsideZone: otherTown,
    ...(query.apartment && { apartment: query.apartment }),
  };
}
