import 'leaflet/dist/leaflet.css';

import type { Map as LeafletMap } from 'leaflet';
import {
  type CSSProperties,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';

import { colors } from '@/lib/theme';
import type { Point } from '@domain/geo';

import type { CityMapProps } from './contract';
import { BaseLayer } from './web/BaseLayer';
import { allowGestures, createMap } from './web/createMap';
import { steer, type Steering } from './web/steer';
import { WebMarker } from './web/WebMarker';

const FILL: CSSProperties = {
  position: 'absolute',
  inset: 0,
  background: colors.mapLand,
  outlineOffset: -2,
};

export function PlatformMap(props: CityMapProps): ReactNode {
  const { label, camera, zones, markers, interactive = true } = props;
  const container = useRef<HTMLDivElement>(null);
  const [{ map, steering }, setMounted] = useState<{ map?: LeafletMap; steering?: Steering }>({});
  const [base] = useState(() => new BaseLayer());
  const reportStart = useEffectEvent(() => props.onDragStart?.());
  const reportEnd = useEffectEvent((centre: Point) => props.onDragEnd?.(centre));

  useEffect(() => {
    if (!container.current) return;
    const map = createMap(container.current);
    const steering = steer(map, {
      onDragStart: () => reportStart(),
      onDragEnd: (centre) => reportEnd(centre),
    });
    setMounted({ map, steering });
    return () => {
      steering.stop();
      map.remove();
    };
  }, []);

  useEffect(() => steering?.follow(camera), [steering, camera]);

  useEffect(() => map && allowGestures(map, interactive), [map, interactive]);

  useEffect(() => base.outline(zones), [base, zones]);

  useEffect(() => {
    map?.addLayer(base);
    return () => void base.remove();
  }, [map, base]);

  return (
    <>
      <div
        ref={container}
        role={interactive ? 'application' : 'group'}
        aria-label={label}
        tabIndex={interactive ? 0 : -1}
        style={FILL}
      />
      {map && markers?.map((marker) => <WebMarker key={marker.id} map={map} {...marker} />)}
    </>
  );
}
