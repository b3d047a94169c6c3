import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement, Ref } from 'react';
import { Platform, RefreshControl } from 'react-native';

import { useBottomGap, useGutter } from '@/hooks/layout';
import { useOffscreenRendering } from '@/hooks/motion';
import { useOnline } from '@/hooks/online';
import { probeConnection } from '@/lib/connection';
import { colors } from '@/lib/theme';

const DRAW_DISTANCE = 500;
const NO_ROWS: never[] = [];

// Rows that arrive on top, such as a new order, are meant to be seen.
const UNANCHORED = { disabled: true };

interface Props<Row> extends Omit<FlashListProps<Row>, 'onRefresh'> {
  ref?: Ref<FlashListRef<Row>>;
  onRefresh?: () => Promise<unknown>;
  /** Room at the end for something that floats above the list. */
  clearance?: number;
}

/** A recycling list between the gutters, which can be pulled to refresh. */
export function List<Row>({ data, onRefresh, clearance = 0, ...props }: Props<Row>): ReactElement {
  const online = useOnline();
  const pull = useMutation({ mutationFn: online ? onRefresh : probeConnection });

  return (
    <FlashList
      // FlashList's viewability timer throws if `data` has become undefined.
      data={data ?? NO_ROWS}
      keyboardShouldPersistTaps="handled"
      // A browser counts any scroll as a drag, even the list shrinking under a search.
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      drawDistance={useOffscreenRendering() ? DRAW_DISTANCE : 0}
      maintainVisibleContentPosition={UNANCHORED}
      contentContainerStyle={{
        paddingHorizontal: useGutter(),
        paddingBottom: useBottomGap() + clearance,
      }}
      refreshControl={
        onRefresh && (
          <RefreshControl
            refreshing={pull.isPending && online}
            onRefresh={() => pull.mutate()}
            tintColor={colors.gold}
            colors={[colors.gold]}
            progressBackgroundColor={colors.charcoal}
          />
        )
      }
      {...props}
    />
  );
}
