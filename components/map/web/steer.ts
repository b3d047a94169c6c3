import { type Map as LeafletMap, latLngBounds } from 'leaflet';

import { CITY_CENTRES, distanceM, type Point } from '@domain/geo';

import { boxOf, CAMERA_MS } from '../camera';
import type { Camera, CityMapProps } from '../contract';
import { prefersStillness } from './createMap';

export interface Steering {
  follow: (camera: Camera) => void;
  stop: () => void;
}

type Reports = Required<Pick<CityMapProps, 'onDragStart' | 'onDragEnd'>>;

/** Wider than on a phone: closer in, a map without lanes and houses stops looking like a city. */
const ZOOMS = { suburb: 13, downtown: 14, closestFrame: 15 };
const DOWNTOWN_M = 4000;
const DOUBLE_TAP_MS = 250;

function zoomFor(map: LeafletMap, camera: Camera): number {
  const { centre, latSpan, lngSpan } = boxOf(camera);
  if ('centre' in camera) {
    const downtown = Object.values(CITY_CENTRES).some((at) => distanceM(at, centre) < DOWNTOWN_M);
    return downtown ? ZOOMS.downtown : ZOOMS.suburb;
  }
  const bounds = latLngBounds(
    [centre.lat - latSpan / 2, centre.lng - lngSpan / 2],
    [centre.lat + latSpan / 2, centre.lng + lngSpan / 2],
  );
  return Math.min(map.getBoundsZoom(bounds), ZOOMS.closestFrame);
}

/**
 * Keeps one promise: at rest, the centre is the last camera's or the last one reported. Whatever
 * else shifts it (a resize, rounding while zooming, a cut-off animation) is put right in silence.
 */
export function steer(map: LeafletMap, { onDragStart, onDragEnd }: Reports): Steering {
  let centre: Point = CITY_CENTRES.moscow;
  /** The camera in force, until the customer moves or zooms the map. */
  let camera: Camera | undefined;
  let placed = false;
  let dragging = false;
  let resizing = false;
  let restFrame = 0;
  let tapTimer = 0;

  function show(smoothly: boolean) {
    const zoom = camera ? zoomFor(map, camera) : Math.round(map.getZoom());
    const animate = smoothly && !prefersStillness() && map.getBounds().pad(1).contains(centre);
    const motion = { animate, duration: CAMERA_MS / 1000 };
    // A drag can interrupt `flyTo`, but not the zoom that `setView` animates.
    if (animate && zoom !== map.getZoom()) map.flyTo(centre, zoom, motion);
    else map.setView(centre, zoom, motion);
  }

  function startDrag() {
    clearTimeout(tapTimer);
    camera = undefined;
    if (!dragging) onDragStart();
    dragging = true;
  }

  function endDrag(at: Point) {
    const { lat, lng } = map.wrapLatLng(at);
    centre = { lat, lng };
    dragging = false;
    onDragEnd(centre);
  }

  function rest() {
    if (dragging) endDrag(map.getCenter());
    const drift = map.project(centre).distanceTo(map.project(map.getCenter()));
    if (drift > 2 || (camera && zoomFor(map, camera) !== map.getZoom())) show(false);
  }

  map.on('dragstart drag', startDrag);
  map.on('movestart', () => cancelAnimationFrame(restFrame));
  map.on('moveend', () => {
    if (resizing) return;
    // A move that interrupts another ends that one first, so rest is known only a frame later.
    cancelAnimationFrame(restFrame);
    restFrame = requestAnimationFrame(rest);
  });
  map.on('keydown', ({ originalEvent: { key, target, altKey, ctrlKey, metaKey } }) => {
    const pans = key.startsWith('Arrow') && !altKey && !ctrlKey && !metaKey;
    if (pans && target === map.getContainer() && map.keyboard.enabled()) startDrag();
  });
  map.on('dblclick', () => clearTimeout(tapTimer));
  map.on('click', ({ latlng, originalEvent }) => {
    clearTimeout(tapTimer);
    if (originalEvent.detail > 1) return;
    tapTimer = window.setTimeout(() => {
      startDrag();
      endDrag(latlng);
      show(true);
    }, DOUBLE_TAP_MS);
  });

  const listening = new AbortController();
  for (const input of ['wheel', 'pointerdown', 'keydown']) {
    const options = { passive: true, signal: listening.signal };
    map.getContainer().addEventListener(input, () => (camera = undefined), options);
  }

  const sizes = new ResizeObserver(() => {
    // A screen that another covers has no size, and is to come back as it was left.
    if (map.getContainer().clientHeight === 0) return;
    resizing = true;
    map.invalidateSize({ pan: !dragging });
    resizing = false;
    if (camera && 'frame' in camera) show(false);
  });
  sizes.observe(map.getContainer());

  return {
    follow(next) {
      // A camera overrules a drag that is still coasting.
      dragging = false;
      clearTimeout(tapTimer);
      camera = next;
      centre = boxOf(next).centre;
      show(placed);
      placed = true;
    },
    stop() {
      map.off('moveend');
      sizes.disconnect();
      listening.abort();
      cancelAnimationFrame(restFrame);
      clearTimeout(tapTimer);
    },
  };
}
