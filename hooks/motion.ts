import { startTransition, useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform } from 'react-native';

import { MOTION_MS } from '@/lib/theme';

export function useReducedMotion(): boolean {
  const [reduced, setReduced] = useState(false);
  useEffect(
    () => void AccessibilityInfo.isReduceMotionEnabled().then((on) => on && setReduced(true)),
    [],
  );
  return reduced;
}

/**
 * Animates from 0 to 1 on mount, or jumps to 1 under reduced motion. `durationMs` counts from the
 * first render, so that a slow render shortens the animation instead of delaying the content.
 */
export function useEntrance(durationMs: number = MOTION_MS): Animated.Value {
  const [progress] = useState(() => new Animated.Value(0));
  const [endTimeMs] = useState(() => performance.now() + durationMs);
  const reducedMotion = useReducedMotion();

  useEffect(() => {
    Animated.timing(progress, {
      toValue: 1,
      duration: reducedMotion ? 0 : Math.max(0, endTimeMs - performance.now()),
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    }).start();
    return () => progress.stopAnimation();
  }, [progress, endTimeMs, reducedMotion]);

  return progress;
}

/** False just after mount, so that off-screen content does not delay the first frames. */
export function useOffscreenRendering(): boolean {
  const [enabled, setEnabled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setEnabled(true)), MOTION_MS);
    return () => clearTimeout(timer);
  }, []);
  return enabled;
}
