import { type ReactNode, useEffect, useState } from 'react';
import { Marker } from 'react-native-maps';

import type { MapMarker } from '../contract';
import { MARKER_LOOKS, MarkerBadge } from '../MarkerBadge';
import { useGlide } from '../useGlide';
import { toLatLng } from './coordinates';

const MIDDLE = { x: 0.5, y: 0.5 };
const DRAW_MS = 1500;

export function PhoneMarker({ id, kind, point, label, onPress }: MapMarker): ReactNode {
  const shown = useGlide(point);

  // Google's map copies a tracked view on every frame, so it tracks only until the icon is drawn.
  const [drawnKind, setDrawnKind] = useState<MapMarker['kind']>();
  useEffect(() => {
    const timer = setTimeout(() => setDrawnKind(kind), DRAW_MS);
    return () => clearTimeout(timer);
  }, [kind]);

  return (
    <Marker
      testID={`marker-${id}`}
      coordinate={toLatLng(shown)}
      anchor={MIDDLE}
      zIndex={MARKER_LOOKS[kind].layer}
      tracksViewChanges={drawnKind !== kind}
      // The title is the only text that reaches Google's own marker, and so the screen reader.
      title={label}
      accessibilityLabel={label}
      onPress={() => onPress?.()}
    >
      <MarkerBadge kind={kind} />
    </Marker>
  );
}
