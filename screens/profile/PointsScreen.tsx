import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Awaiting, AwaitingPage } from '@/components/Awaiting';
import { layout } from '@/components/layout';
import { List } from '@/components/List';
import { Placeholder } from '@/components/Placeholder';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { TopBar } from '@/components/TopBar';
import { loadMore } from '@/hooks/paging';
import { usePointsHistory, useProfile } from '@/hooks/profile';
import { useBrowseVenues } from '@/hooks/venues';
import { t } from '@/lib/i18n';
import { colors } from '@/lib/theme';
import { POINTS_CAP_PERCENT, POINTS_EARN_PERCENT } from '@domain/totals';

import { BalanceCard } from './BalanceCard';
import { PointsRow } from './PointsRow';

export function PointsScreen(): ReactElement {
  const history = usePointsHistory();
  const profile = useProfile();
  const browseVenues = useBrowseVenues();

  return (
    <Screen>
      <TopBar title={t('points.title')} />
      <List
        testID="points"
        data={history.data}
        keyExtractor={(entry) => entry.id}
        renderItem={({ item }) => <PointsRow entry={item} style={styles.entry} />}
        ListHeaderComponent={
          <View style={styles.header}>
            {/* When neither query has data, the list shows the failure once. */}
            {(profile.data || history.data || history.isLoading) && <BalanceCard />}
            <Text color={colors.muted}>
              {t('points.rules', { earn: POINTS_EARN_PERCENT, cap: POINTS_CAP_PERCENT })}
            </Text>
          </View>
        }
        ListEmptyComponent={
          history.data ? (
            <Placeholder
              picture="points"
              title={t('points.none')}
              message={t('points.noneHint')}
              action={browseVenues}
            />
          ) : (
            <Awaiting query={history} shape="lines" />
          )
        }
        ListFooterComponent={<AwaitingPage query={history} />}
        onEndReached={() => loadMore(history)}
        onRefresh={() => Promise.all([history.refetch(), profile.refetch()])}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: 14, paddingTop: 6, paddingBottom: 14 },
  entry: { ...layout.smoked, marginBottom: 8, paddingHorizontal: 14, paddingVertical: 10 },
});
