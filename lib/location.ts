import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import type { Point } from '@domain/geo';

import { withDeadline } from './deadline';

/** A permission for approximate location gives an error radius of kilometres. */
const MAX_EXACT_ERROR_M = 100;

interface DevicePosition {
  point: Point;
  exact: boolean;
}

/** Null when location is denied, switched off or times out. */
export async function getDevicePosition(): Promise<DevicePosition | null> {
  try {
    const { granted } = await requestForegroundPermissionsAsync();
    if (!granted) return null;
    const { coords } = await withDeadline(getCurrentPositionAsync({ accuracy: Accuracy.High }));
    return {
      point: { lat: coords.latitude, lng: coords.longitude },
      exact: coords.accuracy !== null && coords.accuracy <= MAX_EXACT_ERROR_M,
    };
  } catch {
    return null;
  }
}
