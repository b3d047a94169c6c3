import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { cutouts } from '@/assets/pictures';
import { AwaitingRest } from '@/components/Awaiting';
import { Cutout } from '@/components/Cutout';
import { Gold } from '@/components/Gold';
import { layout } from '@/components/layout';
import { Text } from '@/components/Text';
import { useOnline } from '@/hooks/online';
import { useProfile } from '@/hooks/profile';
import { formatNumber } from '@/lib/format';
import { t } from '@/lib/i18n';
import { colors } from '@/lib/theme';
import { POINTS_EARN_PERCENT } from '@domain/totals';

export function BalanceCard(): ReactElement {
  const { data: profile, error, refetch } = useProfile();
  const online = useOnline();
  const count = profile?.pointsBalance;
  if (!profile && (error || !online)) return <AwaitingRest error={error} onRetry={refetch} />;

  return (
    <Gold accessible style={[layout.row, styles.card]}>
      <View style={layout.fill}>
        <Text variant="card" color={colors.ink} style={styles.amount}>
          <Text testID="balance" variant="display" color={colors.ink}>
            {count === undefined ? '…' : formatNumber(count)}
          </Text>
          {` ${t('points.unit', { count: count ?? 0 })}`}
        </Text>
        <Text variant="tag" color={colors.ink}>
          {t('points.inShort', { percent: POINTS_EARN_PERCENT })}
        </Text>
      </View>
      <View style={[layout.centre, styles.seal]}>
        <Cutout source={cutouts.logo} size={42} />
      </View>
    </Gold>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 18, paddingVertical: 16 },
  amount: { lineHeight: 46 },
  seal: { width: 60, height: 60, borderRadius: 30, backgroundColor: colors.pine },
});
