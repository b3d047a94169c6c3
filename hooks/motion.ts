import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform } from 'react-native';

import { MOTION_MS } from '@/lib/theme';

/** Runs from 0 to 1 once, on mounting, or jumps there for those who asked for less motion. */
export function useEntrance(duration: number = MOTION_MS): Animated.Value {
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((reduced) =>
      Animated.timing(progress, {
        toValue: 1,
        duration: reduced ? 0 : duration,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: Platform.OS !== 'web',
      }).start(),
    );
    return () => progress.stopAnimation();
  }, [progress, duration]);

  return progress;
}

export function useReducedMotion(): boolean {
  const [reduced, setReduced] = useState(false);
  useEffect(
    () => void AccessibilityInfo.isReduceMotionEnabled().then((on) => on && setReduced(true)),
    [],
  );
  return reduced;
}
