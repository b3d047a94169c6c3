import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '@/components/Icon';
import { layout } from '@/components/layout';
import { colors, COLUMN_WIDTH, MOTION_MS, radii } from '@/lib/theme';

const REMOVE_FROM = 110;

/** Lets its content be swiped off to the left, over a red bin. */
export function SwipeAway({
  onSwiped,
  children,
}: PropsWithChildren<{ onSwiped: () => void }>): ReactElement {
  const pulled = useSharedValue(0);

  const swipe = Gesture.Pan()
    .activeOffsetX(-16)
    .failOffsetY([-12, 12])
    .onUpdate(({ translationX }) => pulled.set(Math.max(0, -translationX)))
    .onEnd((_event, completed) => {
      if (completed && pulled.get() > REMOVE_FROM) {
        pulled.set(withTiming(COLUMN_WIDTH, { duration: MOTION_MS }, () => scheduleOnRN(onSwiped)));
      } else {
        pulled.set(withSpring(0));
      }
    });

  const sliding = useAnimatedStyle(() => ({ transform: [{ translateX: -pulled.get() }] }));
  const uncovered = useAnimatedStyle(() => ({ width: Math.max(0, pulled.get() - 8) }));

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false}>
        <Animated.View style={[layout.centre, styles.bin, uncovered]}>
          <Icon name="trash" />
        </Animated.View>
        <Animated.View style={sliding}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  bin: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    maxWidth: '100%',
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.badge,
  },
});
