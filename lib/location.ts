import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import type { Point } from '@domain/geo';

import { withDeadline } from './deadline';

async function askDevice(): Promise<Point | null> {
  const { granted } = await requestForegroundPermissionsAsync();
  if (!granted) return null;
  const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.High });
  return { lat: coords.latitude, lng: coords.longitude };
}

/** Null when location is denied, switched off or never answers. */
export const currentPosition = (): Promise<Point | null> =>
  withDeadline(askDevice()).catch(() => null);
