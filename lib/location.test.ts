import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';

import { getDevicePosition } from './location';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getCurrentPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
}));

test.each([
  [15, true],
  [3000, false],
  [null, false],
])('an error radius of %s m gives exact: %s', async (accuracy, exact) => {
  getCurrentPositionAsync.mockResolvedValueOnce({
    coords: { latitude: 55.75, longitude: 37.61, accuracy },
  });
  expect(await getDevicePosition()).toEqual({ point: { lat: 55.75, lng: 37.61 }, exact });
});

test('a denied permission gives null', async () => {
  requestForegroundPermissionsAsync.mockResolvedValueOnce({ granted: false });
  expect(await getDevicePosition()).toBeNull();
});

test('disabled location services give null', async () => {
  getCurrentPositionAsync.mockRejectedValueOnce(new Error('Location services are disabled'));
  expect(await getDevicePosition()).toBeNull();
});

test('a position request that never resolves gives null after the timeout', async () => {
  jest.useFakeTimers();
  getCurrentPositionAsync.mockReturnValueOnce(new Promise(() => {}));
  const position = getDevicePosition();
  await jest.advanceTimersByTimeAsync(12_000);
  jest.useRealTimers();
  expect(await position).toBeNull();
});
