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
  const [drawn, setDrawn] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setDrawn(true), DRAW_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      testID={`marker-${id}`}
      coordinate={toLatLng(shown)}
      anchor={MIDDLE}
      zIndex={MARKER_LOOKS[kind].layer}
      tracksViewChanges={!drawn}
      // On iOS, Google's map centres on a tapped marker whatever `moveOnMarkerPress` says.
      tappable={onPress !== undefined}
      // The title is the only text that reaches Google's own marker, and so the screen reader.
      title={label}
      accessibilityLabel={label}
      onPress={() => onPress?.()}
    >
      <MarkerBadge kind={kind} />
    </Marker>
  );
}
