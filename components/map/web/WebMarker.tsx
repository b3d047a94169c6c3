import { divIcon, DomEvent, type Map as LeafletMap, marker } from 'leaflet';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import type { MapMarker } from '../contract';
import { MARKER_LOOKS, MarkerBadge } from '../MarkerBadge';
import { useGlide } from '../useGlide';

/** Leaflet stacks markers by their height on the screen, which a layer must outweigh. */
const LAYER_STEP = 1000;

export function WebMarker(props: MapMarker & { map: LeafletMap }): ReactNode {
  const { map, id, kind, point, label, onPress } = props;
  const shown = useGlide(point);
  const host = useRef<HTMLDivElement>(null);
  const [pin] = useState(() => marker(point, { interactive: false, keyboard: false }));

  useEffect(() => {
    if (!host.current) return;
    DomEvent.disableClickPropagation(host.current);
    pin.setIcon(divIcon({ html: host.current, className: '', iconSize: [0, 0] })).addTo(map);
    return () => void pin.remove();
  }, [pin, map]);

  useEffect(() => {
    pin.setLatLng(shown).setZIndexOffset(MARKER_LOOKS[kind].layer * LAYER_STEP);
  }, [pin, shown, kind]);

  const badge = {
    testID: `marker-${id}`,
    'aria-label': label,
    children: <MarkerBadge kind={kind} />,
  };
  // Leaflet takes the inner element into the map; the outer one stays for React to remove.
  return (
    <div hidden>
      <div ref={host}>
        {onPress ? (
          <Pressable
            {...badge}
            role="button"
            onPress={() => onPress()}
            style={({ pressed }) => [styles.centred, styles.button, pressed && styles.pressed]}
          />
        ) : (
          <View {...badge} role="img" style={styles.centred} />
        )}
      </div>
    </div>
  );
}

const styles = StyleSheet.create({
  centred: { position: 'absolute', transform: 'translate(-50%, -50%)' },
  button: { pointerEvents: 'auto' },
  pressed: { opacity: 0.7 },
});
