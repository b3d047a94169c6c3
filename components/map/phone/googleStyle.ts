import type { MapStyleElement } from 'react-native-maps';

import { colors } from '@/lib/theme';

const paint = (featureType: string, elementType: string, color: string): MapStyleElement => ({
  featureType,
  elementType,
  stylers: [{ color }],
});

const hide = (featureType: string, elementType: string): MapStyleElement => ({
  featureType,
  elementType,
  stylers: [{ visibility: 'off' }],
});

export const GOOGLE_STYLE: MapStyleElement[] = [
  paint('all', 'geometry', colors.mapLand),
  paint('all', 'labels.text.fill', colors.muted),
  paint('all', 'labels.text.stroke', colors.mapLand),
  // The outlines of buildings are how a customer finds the door.
  paint('landscape.man_made', 'geometry.stroke', colors.mapHighway),
  paint('poi.park', 'geometry', colors.mapPark),
  paint('road', 'geometry', colors.mapStreet),
  paint('road.highway', 'geometry', colors.mapHighway),
  paint('transit.line', 'geometry', colors.mapStreet),
  paint('water', 'geometry', colors.mapWater),
  paint('water', 'labels.text.fill', colors.sky),
  hide('poi', 'labels'),
  hide('road', 'labels.icon'),
];
