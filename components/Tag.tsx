import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, tint } from '@/lib/theme';

import { Text } from './Text';

export function Tag({ label, color }: { label: string; color: string }): ReactElement {
  return (
    <View style={[styles.tag, { borderColor: tint(color, 0.45) }]}>
      <Text variant="tag" color={color}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: 10,
    borderWidth: 1,
    backgroundColor: colors.smoke,
  },
});
