import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { colors, tint, TOUCH_SIZE } from '@/lib/theme';

import type { MapMarker } from './contract';

// `box` holds the glow too: phones draw a marker into a bitmap of that size.
const PROMINENT = { box: 72, disc: 42, ring: 3, glow: 14, ink: colors.ink };
const SAVED = { box: TOUCH_SIZE, disc: 30, ring: 2, glow: 6, ink: colors.gold, layer: 1 };

export const MARKER_LOOKS = {
  home: { ...SAVED, fill: colors.charcoal, icon: 'home' },
  work: { ...SAVED, fill: colors.charcoal, icon: 'briefcase' },
  other: { ...SAVED, fill: colors.charcoal, icon: 'location' },
  destination: { ...PROMINENT, fill: colors.gold, icon: 'home', layer: 2 },
  courier: { ...PROMINENT, fill: colors.sky, icon: 'bicycle', layer: 3 },
} as const;

export const MarkerBadge = memo(function MarkerBadge({ kind }: Pick<MapMarker, 'kind'>): ReactNode {
  const { box, disc, ring, glow, fill, ink, icon } = MARKER_LOOKS[kind];
  return (
    <View collapsable={false} style={[styles.centred, { width: box, height: box }]}>
      <View
        style={[
          styles.centred,
          {
            width: disc,
            height: disc,
            borderRadius: disc / 2,
            borderWidth: ring,
            borderColor: colors.text,
            backgroundColor: fill,
            boxShadow: `0 0 ${glow}px ${tint(fill, 0.7)}`,
          },
        ]}
      >
        <Icon name={icon} size={Math.round(disc * 0.52)} color={ink} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({ centred: { alignItems: 'center', justifyContent: 'center' } });
