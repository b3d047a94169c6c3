import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { layout } from '@/components/layout';
import { Caption, Text } from '@/components/Text';
import { Touch } from '@/components/Touch';
import { dotted, formatMoment, formatNumber } from '@/lib/format';
import { t } from '@/lib/i18n';
import { colors } from '@/lib/theme';
import { venueNameOf } from '@/lib/wording';
import type { PointsEntry } from '@domain/account';

interface Props {
  entry: PointsEntry;
  style?: StyleProp<ViewStyle>;
}

export const PointsRow = memo(function PointsRow({ entry, style }: Props): ReactElement {
  const navigation = useNavigation();
  const title = dotted(t(`points.kind.${entry.kind}`), venueNameOf(entry));
  const when = formatMoment(entry.createdAt);
  const delta = (entry.delta > 0 ? '+' : '') + formatNumber(entry.delta);

  return (
    <Touch
      label={`${title}, ${when}, ${delta}`}
      testID="points-entry"
      onPress={() => navigation.navigate('Order', { orderId: entry.orderId })}
      style={[layout.row, styles.row, style]}
    >
      <View style={layout.fill}>
        <Text>{title}</Text>
        <Caption>{when}</Caption>
      </View>
      <Text variant="section" color={entry.delta > 0 ? colors.success : colors.text}>
        {delta}
      </Text>
    </Touch>
  );
});

const styles = StyleSheet.create({ row: { paddingVertical: 8 } });
