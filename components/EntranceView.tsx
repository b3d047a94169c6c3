import type { ReactElement } from 'react';
import { Animated, type ViewProps } from 'react-native';

import { useEntrance } from '@/hooks/motion';

/** Fades in and rises on mount. */
export function EntranceView({ style, children }: ViewProps): ReactElement {
  const opacity = useEntrance();
  const translateY = opacity.interpolate({ inputRange: [0, 1], outputRange: [12, 0] });
  return (
    <Animated.View style={[style, { opacity, transform: [{ translateY }] }]}>
      {children}
    </Animated.View>
  );
}
