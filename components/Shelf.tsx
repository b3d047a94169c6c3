import { Children, type ReactElement, type Ref } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';

import { useGutter } from '@/hooks/layout';
import { useOffscreenRendering } from '@/hooks/motion';

export const SHELF_GAP = 8;
/** Enough to fill a phone's width. */
const INITIAL_CHILD_COUNT = 5;

/** A row that scrolls sideways, out to the edges of the screen. It sits inside the gutters. */
export function Shelf({
  children,
  ...props
}: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactElement {
  const gutter = useGutter();
  const childCount = useOffscreenRendering() ? Infinity : INITIAL_CHILD_COUNT;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.shelf, { marginHorizontal: -gutter }]}
      contentContainerStyle={{ paddingHorizontal: gutter, gap: SHELF_GAP }}
      {...props}
    >
      {Children.toArray(children).slice(0, childCount)}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ shelf: { flexGrow: 0, flexShrink: 0 } });
