import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/lib/theme';

import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Caption, Text } from './Text';
import { Touch } from './Touch';

interface Props {
  icon: IconName;
  title: string;
  detail?: string;
  /** A short value at the end of the row. */
  value?: string;
  endIcon?: IconName | null;
  onPress: () => void;
}

export function LinkRow({
  icon,
  title,
  detail,
  value,
  endIcon = 'chevron-forward',
  onPress,
}: Props): ReactElement {
  return (
    <Touch
      label={[title, detail, value].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      style={[layout.row, styles.row]}
    >
      <Icon name={icon} color={colors.gold} />
      <View style={layout.fill}>
        <Text variant={detail ? 'card' : 'body'} style={styles.title}>
          {title}
        </Text>
        {detail ? <Caption>{detail}</Caption> : null}
      </View>
      {value ? <Caption>{value}</Caption> : null}
      {endIcon && <Icon name={endIcon} size={18} color={colors.muted} />}
    </Touch>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 48, paddingVertical: 8 },
  title: { fontSize: 16 },
});
