import {
  type UseInfiniteQueryResult,
  useMutation,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useOnline } from '@/hooks/online';
import { probeConnection } from '@/lib/connection';
import { explain } from '@/lib/explain';
import { t } from '@/lib/i18n';
import { colors } from '@/lib/theme';

import { Callout } from './Callout';
import { Placeholder } from './Placeholder';
import { Skeleton, type SkeletonShape } from './Skeleton';

type Loading = Pick<UseQueryResult, 'error' | 'isFetching'> & { refetch: () => unknown };

interface Props {
  query: Loading;
  shape: SkeletonShape;
}

/** Stands in for data that has not come: a skeleton, or why it will not and a retry. */
export function Awaiting({ query, shape }: Props): ReactElement {
  const online = useOnline();
  const probe = useMutation({ mutationFn: probeConnection });
  const label = t('common.retry');

  if (!online) {
    return (
      <Placeholder
        picture="offline"
        title={t('trouble.noConnection')}
        message={t('trouble.loadsWhenOnline')}
        action={{ label, onPress: probe.mutate, busy: probe.isPending }}
      />
    );
  }
  if (query.error) {
    return (
      <Placeholder
        picture="failed"
        title={t('trouble.notLoaded')}
        message={explain(query.error)}
        action={{ label, onPress: query.refetch, busy: query.isFetching }}
      />
    );
  }
  return <Skeleton shape={shape} />;
}

/** The foot of a list that has more to come. */
export function AwaitingRest({
  error,
  onRetry,
}: {
  error: Error | null;
  onRetry: () => void;
}): ReactElement {
  const online = useOnline();
  if (!online) return <Callout tone="warning" text={t('trouble.restWhenOnline')} />;
  if (error)
    return (
      <Callout
        tone="danger"
        text={explain(error)}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    );
  return (
    <View style={styles.spinner}>
      <ActivityIndicator aria-label={t('common.loading')} color={colors.gold} />
    </View>
  );
}

export function AwaitingPage({ query }: { query: UseInfiniteQueryResult }): ReactElement | null {
  if (!query.hasNextPage) return null;
  return (
    <AwaitingRest error={query.isFetching ? null : query.error} onRetry={query.fetchNextPage} />
  );
}

const styles = StyleSheet.create({ spinner: { padding: 16 } });
