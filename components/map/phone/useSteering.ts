import { type RefObject, useEffect, useRef } from 'react';
import type { Details, LatLng, default as MapView, MapViewProps, Region } from 'react-native-maps';

import { CAMERA_MS } from '../camera';
import type { CityMapProps } from '../contract';
import { useReducedMotion } from '../useReducedMotion';
import { regionOf, sameCentre, toPoint } from './coordinates';

/** Follows the camera, and returns the handlers that tell the customer's moves from the map's. */
export function useSteering(
  map: RefObject<MapView | null>,
  movable: boolean,
  { camera, onDragStart, onDragEnd }: CityMapProps,
): MapViewProps {
  const reducedMotion = useReducedMotion();
  const followed = useRef(camera);
  const restsAt = useRef(regionOf(camera));
  const dragging = useRef(false);
  // Apple's map never sets `isGesture`, so there the touches themselves tell.
  const touched = useRef(false);

  useEffect(() => {
    if (!movable || followed.current === camera) return;
    followed.current = camera;
    if (dragging.current) return;
    touched.current = false;
    restsAt.current = regionOf(camera);
    map.current?.animateToRegion(restsAt.current, reducedMotion ? 0 : CAMERA_MS);
  }, [map, movable, camera, reducedMotion]);

  function noteTouch() {
    touched.current = true;
  }

  function startDrag() {
    if (!dragging.current) onDragStart?.();
    dragging.current = true;
  }

  function noteMove(region: Region, { isGesture }: Details) {
    if ((isGesture || touched.current) && !sameCentre(region, restsAt.current)) startDrag();
  }

  function rest(region: Region) {
    const wasDragging = dragging.current;
    restsAt.current = region;
    dragging.current = false;
    touched.current = false;
    if (wasDragging) onDragEnd?.(toPoint(region));
  }

  // Reported at once: a tap on the very centre moves nothing, so no event would end it.
  function tap(center: LatLng) {
    startDrag();
    rest({ ...restsAt.current, ...center });
    if (reducedMotion) map.current?.setCamera({ center });
    else map.current?.animateCamera({ center }, { duration: CAMERA_MS });
  }

  return {
    onPanDrag: noteTouch,
    onDoublePress: noteTouch,
    onTouchStart: ({ nativeEvent }) => {
      if (nativeEvent.touches.length > 1) noteTouch();
    },
    onRegionChange: noteMove,
    onRegionChangeComplete: (region, details) => {
      noteMove(region, details);
      rest(region);
    },
    onPress: ({ nativeEvent }) => {
      if (nativeEvent.action !== 'marker-press') tap(nativeEvent.coordinate);
    },
    onPoiClick: ({ nativeEvent }) => tap(nativeEvent.coordinate),
  };
}
