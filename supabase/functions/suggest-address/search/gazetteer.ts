import { type CityPoint, distanceM } from '../../_shared/domain/geo.ts';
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
  const [, before, own = name, after] = /^(?:([^,]+), *)?(.+?)(?: *\((.+)\))?$/.exec(name) ?? [];
  return { own, localities: [before, after].filter((part) => part !== undefined) };
}

function nameWords(name: string, type: string, wordsOf: (text: string) => Word[]): NameWord[] {
  const { own, localities } = splitName(name);
  const words = wordsOf(own);
  const naming = NAMING_KINDS.find((kind) => words.some((word) => word.kind === kind));
  const roleOf = ({ kind, text }: Word): Role =>
    kind === naming && text !== 'улица' ? 'name' : kind;
  return [
    ...words.map((word) => ({ word, role: roleOf(word) })),
    ...wordsOf(type).map((word) => ({ word, role: 'type' as const })),
    ...localities.flatMap(wordsOf).map((word) => ({ word, role: 'locality' as const })),
  ];
}

function nearestDistrict(point: CityPoint, places: ListedPlace[]): string | null {
  let nearest = { name: null as string | null, metres: Infinity };
  for (const place of places) {
    if (place.kind !== 'district' || place.city !== point.city) continue;
    const metres = distanceM(point, place);
    if (metres < nearest.metres) nearest = { name: place.name, metres };
  }
  return nearest.name;
}

function tellTwinsApart(streets: Entry[], places: ListedPlace[]): void {
  for (const twins of groupBy(streets, ({ city, name }) => [city + splitName(name).own]).values()) {
    if (twins.length === 1) continue;
    for (const twin of twins) {
      twin.district = splitName(twin.name).localities[0] ?? nearestDistrict(twin, places);
    }
  }
}

/** Indexes the names of a list. Houses stay packed until their street is asked for. */
export function buildGazetteer(list: AddressList): Gazetteer {
  const words = new Map<string, Word>();
  const wordsOf = (name: string): Word[] =>
    splitWords(name).map((text) => {
      const word = words.get(text) ?? toWord(text);
      words.set(text, word);
      return word;
    });
  const entries = [
    ...list.streets.map((street) => ({ ...street, kind: 'street' as const })),
    ...list.places.map((place) => ({ ...place, houses: [], anchors: [] })),
  ].map(({ kind, city, name, lat, lng, houses, anchors }, rank): Entry => {
    const named = nameWords(name, PLACE_TYPES[kind], wordsOf);
    return { kind, city, name, lat, lng, houses, anchors, rank, district: null, words: named };
  });
  const streets = entries.filter(({ kind }) => kind === 'street');
  tellTwinsApart(streets, list.places);
  return {
    streets,
    vocabulary: buildVocabulary([...words.values()]),
    entriesByWord: groupBy(entries, (entry) =>
      entry.words.filter(({ role }) => role !== 'type').map(({ word }) => word),
    ),
    sounds: new Set([...words.values()].map(({ sound }) => sound)),
  };
}
