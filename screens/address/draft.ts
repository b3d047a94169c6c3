import type { Camera } from '@/components/map/contract';
import { placeName } from '@/lib/placeName';
import type { Address } from '@domain/address';
import { type City, CITY_CENTRES, distanceM, type Point } from '@domain/geo';
import { PIN_SNAP_M, type Suggestion } from '@domain/suggestions';

import { joinLine, splitLine, type Words } from './line';

/** How far an estimated point may lie from the real door. */
const ESTIMATE_M = 1500;
/** How far a door may lie from the middle of its street. */
const STREET_M = 5000;

export interface Pin {
  point: Point;
  origin: 'suggestion' | 'area' | 'device' | 'hand';
  exact: boolean;
}

export interface Draft {
  city: City;
  camera: Camera;
  query: string;
  searching: boolean;
  dragging: boolean;
  /** Null until the customer picks a place: the map's own centre is never an address. */
  pin: Pin | null;
  /** The street and house that the customer chose or typed. A lookup never replaces them. */
  words: Words | null;
  /** Moving the pin out of this circle clears `words`. Null for an unlisted street: it can be anywhere. */
  anchor: { point: Point; radiusM: number } | null;
  /** Counts the customer's actions, so that a position fix can tell that it is late. */
  moves: number;
}

export type DraftEvent =
  | { type: 'typed'; query: string }
  | { type: 'picked'; suggestion: Suggestion }
  | { type: 'keptAsTyped'; line: string }
  | { type: 'worded'; words: Words }
  | { type: 'dragStarted' }
  | { type: 'dragEnded'; point: Point }
  | { type: 'switchedCity'; city: City }
  | { type: 'located'; point: Point; exact: boolean; askedAtMove: number };

const closeUp = (centre: Point): Camera => ({ centre });

const createAnchor = (pin: Pin | null): Draft['anchor'] =>
  pin && { point: pin.point, radiusM: ESTIMATE_M };

export const blankDraft = (city: City): Draft => ({
  city,
  camera: closeUp(CITY_CENTRES[city]),
  query: '',
  searching: false,
  dragging: false,
  pin: null,
  words: null,
  anchor: null,
  moves: 0,
});

export function draftOf({ city, line, lat, lng, exact }: Address): Draft {
  const pin: Pin = { point: { lat, lng }, origin: exact ? 'hand' : 'area', exact };
  return {
    ...blankDraft(city),
    camera: closeUp(pin.point),
    pin,
    words: splitLine(line),
    anchor: createAnchor(pin),
  };
}

function pick(
  draft: Draft,
  { kind, city, street, house, lat, lng, exact }: Suggestion,
): Partial<Draft> {
  const point = { lat, lng };
  const handPinWithin = (metres: number): boolean =>
    draft.pin?.origin === 'hand' && distanceM(draft.pin.point, point) <= metres;

  if (kind === 'metro' || kind === 'district') {
    const pin: Pin = { point, origin: 'area', exact: false };
    const words = draft.anchor ? null : draft.words;
    return {
      city,
      camera: closeUp(point),
      query: '',
      searching: false,
      pin,
      words,
      anchor: null,
    };
  }
  if (house === null) {
    return handPinWithin(STREET_M)
      ? {
          query: '',
          searching: false,
          words: { street, house: draft.words?.house ?? '' },
          anchor: createAnchor(draft.pin),
        }
      : { city, camera: closeUp(point), query: `${placeName(street)}, `, pin: null, words: null };
  }

  const words = { street, house };
  const anchor = { point, radiusM: exact ? PIN_SNAP_M : ESTIMATE_M };
  const named = { city, query: placeName(joinLine(words)), searching: false, words, anchor };
  return handPinWithin(anchor.radiusM)
    ? named
    : { ...named, camera: closeUp(point), pin: { point, origin: 'suggestion', exact } };
}

function movePin({ words, anchor }: Draft, pin: Pin): Partial<Draft> {
  const keepsWords =
    words !== null && (!anchor || distanceM(anchor.point, pin.point) <= anchor.radiusM);
  const textChanges = keepsWords ? {} : { query: '', words: null };
  return { ...textChanges, pin, dragging: false, searching: false };
}

function changesFor(draft: Draft, event: DraftEvent): Partial<Draft> {
  switch (event.type) {
    case 'typed': {
      const dropped = draft.pin?.origin === 'suggestion' && { pin: null, words: null };
      return { query: event.query, searching: event.query.trim() !== '', ...dropped };
    }
    case 'picked':
      return pick(draft, event.suggestion);
    case 'keptAsTyped': {
      // Where the phone happens to be says nothing about a typed street.
      const pin = draft.pin?.origin === 'device' ? null : draft.pin;
      return {
        query: '',
        searching: false,
        pin,
        words: splitLine(event.line),
        anchor: null,
      };
    }
    case 'worded': {
      const isUnlisted = draft.words !== null && draft.anchor === null;
      return { words: event.words, anchor: isUnlisted ? null : createAnchor(draft.pin) };
    }
    case 'dragStarted':
      return { dragging: true };
    case 'dragEnded':
      // The map may still be coasting when the customer picks something else.
      return draft.dragging
        ? movePin(draft, { point: event.point, origin: 'hand', exact: true })
        : {};
    case 'switchedCity':
      return {
        ...blankDraft(event.city),
        ...(draft.searching && { query: draft.query, searching: true }),
      };
    case 'located':
      return {
        ...movePin(draft, { point: event.point, origin: 'device', exact: event.exact }),
        camera: closeUp(event.point),
      };
  }
}

export function nextDraft(draft: Draft, event: DraftEvent): Draft {
  if (event.type === 'located' && event.askedAtMove !== draft.moves) return draft;
  // A pick may keep the pin where it was, so a coasting map is called back to it.
  const halted = draft.dragging &&
    event.type === 'picked' && {
      dragging: false,
      ...(draft.pin && { camera: closeUp(draft.pin.point) }),
    };
  return { ...draft, ...halted, ...changesFor(draft, event), moves: draft.moves + 1 };
}
