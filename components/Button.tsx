import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { formatRubles } from '@/lib/format';
import { colors, radii, tint, TOUCH_SIZE } from '@/lib/theme';

import { Gold } from './Gold';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Text } from './Text';
import { Touch } from './Touch';

const INK = { main: colors.ink, quiet: colors.text, danger: colors.danger, link: colors.gold };

interface Props {
  label: string;
  onPress: () => void;
  kind?: keyof typeof INK;
  icon?: IconName;
  /** Rubles, shown in a pill beside the label. */
  amount?: number;
  disabled?: boolean;
  busy?: boolean;
  /** False keeps a press alive when a parent's gesture requests the touch. */
  cancelable?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  kind = 'main',
  icon,
  amount,
  disabled,
  busy,
  cancelable,
  style,
}: Props): ReactElement {
  const Surface = kind === 'main' && !disabled ? Gold : View;
  const color = disabled ? colors.muted : INK[kind];
  const price = amount === undefined ? null : formatRubles(amount);

  return (
    <Touch
      label={price ? `${label}, ${price}` : label}
      onPress={() => onPress()}
      disabled={disabled || busy}
      aria-busy={busy}
      cancelable={cancelable}
      style={[styles.outline, style]}
    >
      <Surface style={[styles.surface, styles[kind]]}>
        {busy && <ActivityIndicator aria-hidden color={color} />}
        {icon && !busy && <Icon name={icon} size={20} color={color} />}
        <Text
          variant={kind === 'link' ? 'label' : 'card'}
          color={color}
          centred
          style={layout.shrink}
        >
          {label}
        </Text>
        {price && (
          <View style={styles.amount}>
            <Text variant="card" color={color}>
              {price}
            </Text>
          </View>
        )}
      </Surface>
    </Touch>
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: radii.card },
  surface: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    minHeight: 50,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: radii.card,
  },
  main: { minHeight: 56, backgroundColor: colors.hairline },
  quiet: { backgroundColor: colors.hairline },
  danger: { borderWidth: 1, borderColor: tint(colors.danger, 0.5), backgroundColor: colors.smoke },
  link: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE, paddingHorizontal: 0, gap: 6 },
  amount: {
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: 10,
    backgroundColor: tint(colors.ink, 0.15),
  },
});
