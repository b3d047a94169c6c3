import { type RefObject, useEffect, useEffectEvent, useRef } from 'react';
import type { Details, LatLng, default as MapView, MapViewProps, Region } from 'react-native-maps';

import { useReducedMotion } from '@/hooks/motion';

import { CAMERA_MS } from '../camera';
import type { Camera, CityMapProps } from '../contract';
import { regionOf, sameCentre, toPoint } from './coordinates';

/**
 * Follows the camera, and returns the handlers that tell the customer's moves from the map's. At
 * rest, the centre is the last camera's or the last one reported.
 */
export function useSteering(
  map: RefObject<MapView | null>,
  movable: boolean,
  { camera, onDragStart, onDragEnd }: CityMapProps,
): MapViewProps {
  const duration = useReducedMotion() ? 0 : CAMERA_MS;
  const followed = useRef<Camera>(null);
  const restsAt = useRef(regionOf(camera));
  // A camera overrules a drag that is still coasting, whose last events are then on their way.
  const gesture = useRef<'none' | 'touched' | 'dragging' | 'overruled'>('none');
  const strayed = useRef(false);

  const follow = useEffectEvent((next: Camera) => {
    // The first is set too: Android keeps zoom 10 if `initialRegion` came before it had a size.
    const first = followed.current === null;
    followed.current = next;
    gesture.current = gesture.current === 'dragging' ? 'overruled' : 'none';
    strayed.current = false;
    restsAt.current = regionOf(next);
    map.current?.animateToRegion(restsAt.current, first ? 0 : duration);
  });

  useEffect(() => {
    if (movable && followed.current !== camera) follow(camera);
  }, [movable, camera]);

  // Apple's map never sets `isGesture`, so there the touches themselves tell.
  function noteTouch(): void {
    if (gesture.current !== 'dragging') gesture.current = 'touched';
  }

  function startDrag(): void {
    if (gesture.current !== 'dragging') onDragStart?.();
    gesture.current = 'dragging';
  }

  function endDrag(region: Region): void {
    gesture.current = 'none';
    strayed.current = false;
    restsAt.current = region;
    onDragEnd?.(toPoint(region));
  }

  function noteMove(region: Region, { isGesture }: Details): void {
    const byHand = gesture.current === 'touched' || (isGesture && gesture.current !== 'overruled');
    if (byHand && !sameCentre(region, restsAt.current)) startDrag();
  }

  function rest(region: Region, details: Details): void {
    noteMove(region, details);
    if (gesture.current === 'dragging') return endDrag(region);
    gesture.current = 'none';
    if (!movable) return;

    if (sameCentre(region, restsAt.current)) {
      const { latitude, longitude } = restsAt.current;
      restsAt.current = { ...region, latitude, longitude };
      strayed.current = false;
    } else if (!strayed.current) {
      // A touch cut an animation short, or iOS centred on a marker. One try, so it cannot loop.
      strayed.current = true;
      map.current?.animateToRegion(restsAt.current, duration);
    }
  }

  // Reported at once: a tap on the very centre moves nothing, so no event would end it.
  function tap(center: LatLng): void {
    startDrag();
    endDrag({ ...restsAt.current, ...center });
    // `animateCamera` takes a duration of 0 to mean its default.
    if (duration === 0) map.current?.setCamera({ center });
    else map.current?.animateCamera({ center }, { duration });
  }

  return {
    onPanDrag: noteTouch,
    onDoublePress: noteTouch,
    onTouchStart: ({ nativeEvent }) => {
      if (nativeEvent.touches.length > 1) noteTouch();
    },
    onRegionChangeStart: () => {
      if (gesture.current === 'overruled') gesture.current = 'none';
    },
    onRegionChange: noteMove,
    onRegionChangeComplete: rest,
    onPress: ({ nativeEvent }) => {
      if (nativeEvent.action !== 'marker-press') tap(nativeEvent.coordinate);
    },
    onPoiClick: ({ nativeEvent }) => tap(nativeEvent.coordinate),
  };
}
