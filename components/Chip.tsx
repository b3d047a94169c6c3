import type { ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';

import { colors, radii, TOUCH_SIZE } from '@/lib/theme';

import { Cutout } from './Cutout';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Text } from './Text';
import { Touch } from './Touch';

interface Props extends Pick<ViewProps, 'onLayout' | 'style'> {
  label: string;
  onPress: () => void;
  /** Given for one of a set of choices; left out for a chip that simply acts. */
  selected?: boolean;
  icon?: IconName;
  picture?: number;
}

export function Chip({ label, selected, icon, picture, style, ...props }: Props): ReactElement {
  const color = selected ? colors.ink : colors.text;
  return (
    <Touch
      label={label}
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      style={[layout.smoked, layout.tightRow, styles.chip, selected && styles.selected, style]}
      {...props}
    >
      {icon && <Icon name={icon} size={17} color={color} />}
      {picture !== undefined && <Cutout source={picture} size={26} />}
      <Text variant="label" color={color} style={layout.shrink}>
        {label}
      </Text>
    </Touch>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: radii.chip,
  },
  selected: { backgroundColor: colors.gold },
});
