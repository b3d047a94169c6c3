import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { settings } from '@/lib/settings';
import { nativeMap } from '@/testing/mapsStandIn';

import { PlatformMap } from './PlatformMap';

const HOME = { lat: 55.76, lng: 37.6 };
const NEARBY = { lat: 55.762, lng: 37.603 };
const FAR = { lat: 55.8, lng: 37.7 };
const ZONES = [{ city: 'moscow', polygon: [HOME, NEARBY, FAR] }];

const reports = { onDragStart: jest.fn(), onDragEnd: jest.fn(), onUnavailable: jest.fn() };
const closeUp = (centre) => ({ centre });
const coordinate = ({ lat, lng }) => ({ latitude: lat, longitude: lng });
const region = (point, delta = 0.005) => ({
  ...coordinate(point),
  latitudeDelta: delta,
  longitudeDelta: delta,
});
const courierAt = (point) => [{ id: 'courier', kind: 'courier', point, label: 'Courier' }];

const map = () => screen.getByTestId('native-map');
const courier = () => screen.getByTestId('marker-courier');
const wait = (ms) => act(() => jest.advanceTimersByTime(ms));

function move(
  to,
  isGesture,
  events = ['regionChangeStart', 'regionChange', 'regionChangeComplete'],
) {
  for (const event of events) fireEvent(map(), event, to, { isGesture });
}

/** Resolves to a function that changes the map's props. */
async function open(first = {}) {
  const props = { label: 'Map', camera: closeUp(HOME), ...reports, ...first };
  await renderAsync(<PlatformMap {...props} />);
  return (next) => screen.rerenderAsync(<PlatformMap {...Object.assign(props, next)} />);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest.replaceProperty(settings, 'hasGoogleMapsKey', true);
  jest.spyOn(AccessibilityInfo, 'isReduceMotionEnabled').mockResolvedValue(false);
});

describe('starting', () => {
  test("with a key, it is Google's map", async () => {
    await open();
    wait(60_000);

    expect(map()).toHaveProp('provider', 'google');
    expect(map()).toHaveProp('initialRegion', region(HOME));
    expect(reports.onUnavailable).not.toHaveBeenCalled();
  });

  if (Platform.OS === 'android') {
    test('with no key, no map is mounted and the screen is told', async () => {
      jest.replaceProperty(settings, 'hasGoogleMapsKey', false);
      await open();

      expect(nativeMap.starts).not.toHaveBeenCalled();
      expect(reports.onUnavailable).toHaveBeenCalledTimes(1);
    });
  } else {
    test("with no key, it is Apple's map, where touches tell a drag", async () => {
      jest.replaceProperty(settings, 'hasGoogleMapsKey', false);
      await open();
      fireEvent(map(), 'panDrag');
      move(region(NEARBY), false);

      expect(map().props.provider).toBeUndefined();
      expect(reports.onDragEnd.mock.calls).toEqual([[NEARBY]]);
      expect(reports.onUnavailable).not.toHaveBeenCalled();
    });
  }

  test('a map that never gets ready is taken down after ten seconds', async () => {
    nativeMap.starts.mockReturnValueOnce(false);
    await open();
    wait(9_999);
    expect(reports.onUnavailable).not.toHaveBeenCalled();

    wait(1);
    expect(screen.queryByTestId('native-map')).toBeNull();
    expect(reports.onUnavailable).toHaveBeenCalledTimes(1);
  });

  test('the camera and the padding wait until the map is ready and has a size', async () => {
    const layOut = (height) =>
      fireEvent(map(), 'layout', { nativeEvent: { layout: { width: 390, height } } });
    nativeMap.starts.mockReturnValueOnce(false);
    const change = await open();
    await change({ camera: closeUp(FAR) });
    expect(map().props.mapPadding).toBeUndefined();

    layOut(0);
    fireEvent(map(), 'mapReady');
    move(region(HOME), false);
    expect(nativeMap.animateToRegion).not.toHaveBeenCalled();

    layOut(400);
    expect(nativeMap.animateToRegion.mock.calls).toEqual([[region(FAR), 0]]);
    expect(map()).toHaveProp('mapPadding', { top: 24, bottom: 24, left: 0, right: 0 });
  });
});

describe('moving', () => {
  test('a drag reports once that it began, and then where it came to rest', async () => {
    await open();
    move(region(NEARBY), true, ['regionChangeStart', 'regionChange', 'regionChange']);
    expect(reports.onDragStart).toHaveBeenCalledTimes(1);
    expect(reports.onDragEnd).not.toHaveBeenCalled();

    move(region(FAR), true, ['regionChangeComplete']);
    expect(reports.onDragEnd.mock.calls).toEqual([[FAR]]);
  });

  test("the map's own animation reports nothing", async () => {
    const change = await open();
    await change({ camera: closeUp(FAR) });
    move(region(NEARBY), false, ['regionChangeStart', 'regionChange']);
    move(region(FAR), false, ['regionChangeComplete']);

    expect(nativeMap.animateToRegion).toHaveBeenLastCalledWith(region(FAR), 400);
    expect(reports.onDragStart).not.toHaveBeenCalled();
    expect(reports.onDragEnd).not.toHaveBeenCalled();
  });

  test('a zoom about the centre is not a drag', async () => {
    await open();
    move(region({ ...HOME, lat: HOME.lat - 0.0001 }, 0.2), true);

    expect(reports.onDragStart).not.toHaveBeenCalled();
  });

  test('the same camera leaves the map where the customer put it', async () => {
    const change = await open();
    nativeMap.animateToRegion.mockClear();
    move(region(NEARBY), true);
    await change({ zones: ZONES });

    expect(nativeMap.animateToRegion).not.toHaveBeenCalled();
  });

  test('a new camera overrules a coasting drag, and the next drag counts again', async () => {
    const change = await open();
    move(region(NEARBY), true, ['regionChangeStart', 'regionChange']);
    await change({ camera: closeUp(FAR) });
    move(region(NEARBY), true, ['regionChange']);
    move(region(FAR), false);
    expect(nativeMap.animateToRegion).toHaveBeenLastCalledWith(region(FAR), 400);
    expect(reports.onDragStart).toHaveBeenCalledTimes(1);

    move(region(HOME), true);
    expect(reports.onDragEnd.mock.calls).toEqual([[HOME]]);
  });

  test('a map that strays by itself is put back once, at the zoom it had, in silence', async () => {
    await open();
    move(region(HOME, 0.02), true);
    nativeMap.animateToRegion.mockClear();
    move(region(NEARBY, 0.02), false);
    move(region(NEARBY, 0.02), false);

    expect(nativeMap.animateToRegion.mock.calls).toEqual([[region(HOME, 0.02), 400]]);
    expect(reports.onDragEnd).not.toHaveBeenCalled();
  });

  test("a tap moves the pin there, but a marker's press that bubbles up does not", async () => {
    const press = (action, point) =>
      fireEvent(map(), 'press', { nativeEvent: { action, coordinate: coordinate(point) } });
    await open();
    press('marker-press', FAR);
    press('press', NEARBY);

    expect(reports.onDragEnd.mock.calls).toEqual([[NEARBY]]);
    expect(nativeMap.animateCamera.mock.calls).toEqual([
      [{ center: coordinate(NEARBY) }, { duration: 400 }],
    ]);
  });

  test('a frame shows its points with room around them', async () => {
    const change = await open();
    await change({ camera: { frame: [HOME, FAR] } });

    expect(nativeMap.animateToRegion.mock.lastCall[0]).toEqual({
      latitude: expect.closeTo(55.78, 6),
      longitude: expect.closeTo(37.65, 6),
      latitudeDelta: expect.closeTo(0.06, 6),
      longitudeDelta: expect.closeTo(0.15, 6),
    });
  });
});

describe('markers and zones', () => {
  test('a marker glides to its new point without being remounted', async () => {
    const change = await open({ markers: courierAt(HOME) });
    const mounted = courier();
    await change({ markers: courierAt(FAR) });
    wait(500);
    expect(courier().props.coordinate.latitude).toBeCloseTo(55.78, 2);

    wait(600);
    expect(courier()).toHaveProp('coordinate', coordinate(FAR));
    expect(courier() === mounted).toBe(true);
  });

  test('with reduced motion, the marker and the camera jump', async () => {
    jest.spyOn(AccessibilityInfo, 'isReduceMotionEnabled').mockResolvedValue(true);
    const change = await open({ markers: courierAt(HOME) });
    await change({ markers: courierAt(FAR), camera: closeUp(FAR) });
    wait(20);

    expect(courier()).toHaveProp('coordinate', coordinate(FAR));
    expect(nativeMap.animateToRegion).toHaveBeenLastCalledWith(region(FAR), 0);
  });

  test("a marker's view is tracked only until it is drawn", async () => {
    await open({ markers: courierAt(HOME) });
    expect(courier()).toHaveProp('tracksViewChanges', true);

    wait(1500);
    expect(courier()).toHaveProp('tracksViewChanges', false);
  });

  test('zones that load late are outlined, and never put in before a mounted marker', async () => {
    const change = await open({ markers: courierAt(HOME) });
    const mounted = courier();
    await change({ zones: ZONES });

    const outline = [HOME, NEARBY, FAR, HOME].map(coordinate);
    expect(screen.getByTestId('native-line')).toHaveProp('coordinates', outline);
    expect(courier() === mounted).toBe(false);
  });
});
