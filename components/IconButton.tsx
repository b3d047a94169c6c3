import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { colors, tint, TOUCH_SIZE } from '@/lib/theme';

import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Touch } from './Touch';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: string;
  /** Without the smoked disc behind it. */
  bare?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({ icon, label, onPress, color, bare, style }: Props): ReactElement {
  return (
    <Touch
      label={label}
      onPress={() => onPress()}
      style={[layout.centre, styles.target, !bare && styles.disc, style]}
    >
      <Icon name={icon} color={color} />
    </Touch>
  );
}

const styles = StyleSheet.create({
  target: { width: TOUCH_SIZE, height: TOUCH_SIZE, borderRadius: TOUCH_SIZE / 2 },
  disc: { backgroundColor: tint(colors.ink, 0.5) },
});
