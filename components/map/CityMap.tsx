import { Component, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { lazily } from '@/components/lazily';
import { colors } from '@/lib/theme';

import type { CityMapProps } from './contract';

const PlatformMap = lazily(async () => (await import('./PlatformMap')).PlatformMap);

class GuardedMap extends Component<CityMapProps, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  override componentDidCatch() {
    this.props.onUnavailable();
  }

  override render() {
    return !this.state.failed && <PlatformMap {...this.props} />;
  }
}

export function CityMap(props: CityMapProps): ReactNode {
  return (
    <View testID="map" style={[styles.land, props.interactive === false && styles.still]}>
      <GuardedMap {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  land: {
    position: 'absolute',
    inset: 0,
    zIndex: 0,
    overflow: 'hidden',
    backgroundColor: colors.mapLand,
  },
  still: { pointerEvents: 'none' },
});
