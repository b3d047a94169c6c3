import { distanceM, type Point } from '../../_shared/domain/geo.ts';
import { groupBy } from '../group.ts';
import type { AddressList, ListedPlace, ListedStreet } from '../list.ts';
import { buildVocabulary, type Vocabulary } from './vocabulary.ts';
import type { WordKind } from '../text/lexicon.ts';
import { splitWords, toWord, type Word } from '../text/words.ts';

/** What a word does in one listed name. Колпино is the `locality` of "Колпино, Тверская улица". */
export type Role = WordKind | 'locality';
export type NameWord = { word: Word; role: Role };

/** A street, metro station or district, ready to be searched. */
export type Entry = ListedStreet & {
  kind: 'street' | ListedPlace['kind'];
  words: NameWord[];
  /** Its place in the list, where the best known come first. */
  rank: number;
  district: string | null;
};

export type Gazetteer = {
  streets: Entry[];
  vocabulary: Vocabulary;
  entriesByWord: Map<Word, Entry[]>;
  streetsByType: Map<Word, Entry[]>;
  sounds: Set<string>;
};

const PLACE_TYPES = { street: '', metro: 'метро', district: 'район' };
// With no proper name, another word serves as one: Большой проспект, 7-я линия, Набережная улица.
const NAMING_KINDS: WordKind[] = [
  'name',
  'qualifier',
  'title',
  'ordinal',
  'side',
  'type',
  'filler',
];

/** Splits "Шушары, Ростовская улица (Славянка)" into the street's own name and what locates it. */
function splitName(name: string): { own: string; localities: string[] } {
  const [, before, own = name, after] = /^(?:([^,]+), *)?([^(]+)(?: \((.+)\))?$/.exec(name) ?? [];
  return { own, localities: [before, after].filter((part) => part !== undefined) };
}

/** Equal words are one object, so that they can be compared and looked up by identity. */
function wordsOf(text: string, known: Map<string, Word>): Word[] {
  return splitWords(text).map((spelling) => {
    const word = known.get(spelling) ?? toWord(spelling);
    known.set(spelling, word);
    return word;
  });
}

function nameWords(name: string, kind: Entry['kind'], known: Map<string, Word>): NameWord[] {
  const { own, localities } = splitName(name);
  const words = wordsOf(own, known);
  const naming = NAMING_KINDS.find((wanted) => words.some((word) => word.kind === wanted));
  const named = words.map((word): NameWord => ({
    word,
    role: word.kind === naming && word.text !== 'улица' ? 'name' : word.kind,
  }));
  for (const locality of localities) {
    for (const word of wordsOf(locality, known)) named.push({ word, role: 'locality' });
  }
  if (kind !== 'street') {
    for (const word of wordsOf(PLACE_TYPES[kind], known)) named.push({ word, role: 'type' });
  }
  return named;
}

function nearestName(point: Point, places: ListedPlace[]): string | null {
  let nearest = { name: null as string | null, metres: Infinity };
  for (const place of places) {
    const metres = distanceM(point, place);
    if (metres < nearest.metres) nearest = { name: place.name, metres };
  }
  return nearest.name;
}

function tellTwinsApart(streets: Entry[], places: ListedPlace[]): void {
  const districts = places.filter(({ kind }) => kind === 'district');
  for (const twins of groupBy(streets, ({ city, name }) => [city + splitName(name).own]).values()) {
    if (twins.length === 1) continue;
    for (const twin of twins) {
      twin.district = splitName(twin.name).localities[0] ?? nearestName(twin, districts);
    }
  }
}

/** Indexes the names of a list. Houses stay packed until their street is asked for. */
export function buildGazetteer(list: AddressList): Gazetteer {
  const known = new Map<string, Word>();
  const entries = [...list.streets, ...list.places].map((listed, rank): Entry => {
    const { city, name, lat, lng } = listed;
    const kind = 'kind' in listed ? listed.kind : 'street';
    const { houses, anchors } = 'kind' in listed ? { houses: [], anchors: [] } : listed;
    const words = nameWords(name, kind, known);
    return { kind, city, name, lat, lng, houses, anchors, words, rank, district: null };
  });
  const streets = entries.filter(({ kind }) => kind === 'street');
  tellTwinsApart(streets, list.places);
  return {
    streets,
    vocabulary: buildVocabulary([...known.values()]),
    entriesByWord: groupBy(entries, (entry) =>
      entry.words.filter(({ role }) => role !== 'type').map(({ word }) => word),
    ),
    streetsByType: groupBy(streets, ({ words }) => {
      const type = words.find(({ role }) => role === 'type');
      return type ? [type.word] : [];
    }),
    sounds: new Set([...known.values()].map(({ sound }) => sound)),
  };
}
