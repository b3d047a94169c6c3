import { useEffect, useRef, useState } from 'react';

import { useReducedMotion } from '@/hooks/motion';
import type { Point } from '@domain/geo';

const GLIDE_MS = 1000;

/**
 * Follows a point frame by frame. react-native-maps can animate a marker itself, but not on
 * Google's map on iOS, and Leaflet not at all.
 */
export function useGlide({ lat, lng }: Point): Point {
  const reducedMotion = useReducedMotion();
  const [shown, setShown] = useState({ lat, lng });
  const reached = useRef(shown);

  useEffect(() => {
    const from = reached.current;
    if (from.lat === lat && from.lng === lng) return;
    const startedAt = performance.now();
    let frame = requestAnimationFrame(function step() {
      const elapsed = reducedMotion ? 1 : Math.min(1, (performance.now() - startedAt) / GLIDE_MS);
      const left = (1 + Math.cos(Math.PI * elapsed)) / 2;
      reached.current = { lat: lat + (from.lat - lat) * left, lng: lng + (from.lng - lng) * left };
      setShown(reached.current);
      if (elapsed < 1) frame = requestAnimationFrame(step);
    });
    return () => cancelAnimationFrame(frame);
  }, [lat, lng, reducedMotion]);

  return shown;
}
