import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useRef, useState } from 'react';
import {
  type LayoutChangeEvent,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  useWindowDimensions,
} from 'react-native';
import { createStore, type StoreApi } from 'zustand';

import { COLUMN_WIDTH } from '@/lib/theme';

import { isDish, type MenuRow } from './rows';

/** The chips' row, with the gap beneath it. */
export const CHIPS_HEIGHT = 54;
/** How far a row may sit below the pinned bar and still count as the top one. */
const SLACK = 16;

/** Kept outside React's state, so that scrolling redraws the chips and never the list. */
export type MenuPosition = StoreApi<{
  /** The cover has scrolled away under the bar. */
  pastCover: boolean;
  /** So have the chips, which the bar now holds. */
  pinned: boolean;
  categoryId?: string;
}>;

export const useCoverHeight = (): number =>
  Math.min(useWindowDimensions().width, COLUMN_WIDTH) / 2.1;

interface MenuScroll {
  list: RefObject<FlashListRef<MenuRow> | null>;
  position: MenuPosition;
  jumpTo: (rowId: string) => Promise<void>;
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  onBarLayout: (event: LayoutChangeEvent) => void;
}

const categoryIdOf = (row: MenuRow | undefined): string | undefined =>
  row && isDish(row) ? row.categoryId : row?.id;

export function useMenuScroll(rows: MenuRow[]): MenuScroll {
  const list = useRef<FlashListRef<MenuRow>>(null);
  const [position] = useState<MenuPosition>(() =>
    createStore(() => ({ pastCover: false, pinned: false })),
  );
  const coverHeight = useCoverHeight();
  const barHeight = useRef(66);
  // The last categories cannot reach the top, so a jump holds its chip until the list moves on.
  const jump = useRef<{ landedAt: number | null } | null>(null);

  function topRow(view: FlashListRef<MenuRow>, edge: number): MenuRow | undefined {
    let index = Math.max(0, view.getFirstVisibleIndex());
    while (index + 1 < rows.length && (view.getLayout(index + 1)?.y ?? Infinity) <= edge + SLACK)
      index += 1;
    return rows[index];
  }

  return {
    list,
    position,
    async jumpTo(rowId) {
      const index = rows.findIndex(({ id }) => id === rowId);
      if (index < 0) return;
      jump.current = { landedAt: null };
      position.setState({ categoryId: categoryIdOf(rows[index]) });
      await list.current?.scrollToIndex({
        index,
        animated: false,
        viewOffset: -(barHeight.current + CHIPS_HEIGHT),
      });
      jump.current = { landedAt: list.current?.getAbsoluteLastScrollOffset() ?? 0 };
    },
    onScroll({ nativeEvent: { contentOffset } }) {
      if (!list.current) return;
      const edge =
        contentOffset.y + barHeight.current + CHIPS_HEIGHT - list.current.getFirstItemOffset();
      if (Math.abs(contentOffset.y - (jump.current?.landedAt ?? contentOffset.y)) > SLACK)
        jump.current = null;
      position.setState({
        pastCover: contentOffset.y + barHeight.current > coverHeight,
        pinned: edge >= -1 && contentOffset.y > 0,
        ...(!jump.current && { categoryId: categoryIdOf(topRow(list.current, edge)) }),
      });
    },
    onBarLayout({ nativeEvent }) {
      barHeight.current = nativeEvent.layout.height;
    },
  };
}
