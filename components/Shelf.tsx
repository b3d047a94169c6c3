import type { ReactElement, Ref } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';

import { useGutter } from '@/hooks/layout';

export const SHELF_GAP = 8;

/** A row that scrolls sideways, out to the edges of the screen. It sits inside the gutters. */
export function Shelf(props: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactElement {
  const gutter = useGutter();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.shelf, { marginHorizontal: -gutter }]}
      contentContainerStyle={{ paddingHorizontal: gutter, gap: SHELF_GAP }}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ shelf: { flexGrow: 0, flexShrink: 0 } });
