import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, glow, radii } from '@/lib/theme';

/** The glowing surface of whatever can be paid or must be pressed. */
export function Gold({ style, children, ...props }: ViewProps): ReactElement {
  return (
    // iOS clips a gradient view's shadow, so the glow is on its parent.
    <View style={[styles.gold, style]} {...props}>
      <LinearGradient
        colors={[colors.gold, colors.goldDark]}
        start={{ x: 0, y: 0.5 }}
        end={{ x: 1, y: 0.5 }}
        style={styles.gradient}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  gold: { borderRadius: radii.card, boxShadow: glow(colors.gold) },
  gradient: { position: 'absolute', inset: 0, borderRadius: radii.card },
});
