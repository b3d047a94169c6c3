import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';

import { colors, glow, radii } from '@/lib/theme';

/** The glowing surface of whatever can be paid or must be pressed. */
export function Gold({ style, ...props }: ViewProps): ReactElement {
  return (
    <LinearGradient
      colors={[colors.gold, colors.goldDark]}
      start={{ x: 0, y: 0.5 }}
      end={{ x: 1, y: 0.5 }}
      style={[styles.gold, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  gold: { borderRadius: radii.card, boxShadow: glow(colors.gold) },
});
