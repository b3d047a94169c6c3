import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useStore } from 'zustand';

import { IconButton } from '@/components/IconButton';
import { useTopGap } from '@/components/Screen';
import { TopBar } from '@/components/TopBar';
import { useFavourite } from '@/hooks/favourites';
import { useGutter } from '@/hooks/layout';
import { t } from '@/lib/i18n';
import { colors } from '@/lib/theme';
import { nameOf } from '@/lib/wording';
import type { Venue } from '@domain/catalogue';

import type { MenuPosition } from './useMenuScroll';

interface Props extends PropsWithChildren, Pick<ViewProps, 'onLayout'> {
  venue: Venue;
  position: MenuPosition;
}

/** Floats over the cover, and gains the venue's name and the chips once they have scrolled away. */
export function PinnedBar({ venue, position, onLayout, children }: Props): ReactElement {
  const pastCover = useStore(position, (state) => state.pastCover);
  const pinned = useStore(position, (state) => state.pinned);
  const { favourite, toggle } = useFavourite(venue.id);
  const paddingHorizontal = useGutter();

  return (
    <View style={[styles.bar, pastCover && styles.solid]}>
      <View onLayout={onLayout} style={[styles.passThrough, { paddingTop: useTopGap() }]}>
        <TopBar
          title={pastCover ? nameOf(venue) : undefined}
          action={
            <IconButton
              icon={favourite ? 'heart' : 'heart-outline'}
              color={favourite ? colors.gold : colors.text}
              label={t(favourite ? 'menu.unfavourite' : 'menu.favourite')}
              onPress={toggle}
            />
          }
        />
      </View>
      {pinned && <View style={{ paddingHorizontal }}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1, pointerEvents: 'box-none' },
  passThrough: { pointerEvents: 'box-none' },
  solid: { backgroundColor: colors.pine, pointerEvents: 'auto' },
});
