import { Map as LeafletMap, svg } from 'leaflet';

/** Every kind of zoom turns about the centre, so that looking closer never moves the pin. */
export function createMap(container: HTMLElement): LeafletMap {
  return new LeafletMap(container, {
    minZoom: 8,
    maxZoom: 17,
    bounceAtZoomLimits: false,
    touchZoom: 'center',
    scrollWheelZoom: 'center',
    doubleClickZoom: 'center',
    wheelPxPerZoomLevel: 120,
    boxZoom: false,
    keyboard: false,
    trackResize: false,
    fadeAnimation: false,
    zoomAnimation: !prefersStillness(),
    inertia: !prefersStillness(),
    zoomControl: false,
    attributionControl: false,
    renderer: svg({ padding: 1 }),
  });
}

export function allowGestures(map: LeafletMap, allowed: boolean): void {
  const { dragging, touchZoom, scrollWheelZoom, doubleClickZoom, keyboard } = map;
  for (const gesture of [dragging, touchZoom, scrollWheelZoom, doubleClickZoom, keyboard]) {
    if (allowed) gesture.enable();
    else gesture.disable();
  }
}

export function prefersStillness(): boolean {
  return matchMedia('(prefers-reduced-motion: reduce)').matches;
}
